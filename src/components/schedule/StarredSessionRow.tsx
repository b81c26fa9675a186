import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/hooks/content/useContent';
import { useRemoveStar } from '@/hooks/schedule/useRemoveStar';
import { t } from '@/i18n';
import type { ScheduleItem } from '@/types/api';

import { ScheduleCard } from './ScheduleCard';
import { SessionStatusPill } from './SessionStatusPill';
import { STREAM_TONES } from '../program/streamTones';

interface StarredSessionRowProps {
  item: ScheduleItem;
  sessionId: string;
  isClashing: boolean;
}

export function StarredSessionRow({ item, sessionId, isClashing }: StarredSessionRowProps): ReactNode {
  const removeStar = useRemoveStar();
  const session = useContent('sessions').data.find(({ id }) => id === sessionId);
  return (
    <ScheduleCard
      item={item}
      isClashing={isClashing}
      tone={session ? STREAM_TONES[session.stream] : 'secondary'}
      pills={session && <SessionStatusPill session={session} isClashing={isClashing} />}
      onPress={() => router.push(`/sessions/${sessionId}`)}
      removeAction={{ label: t('schedule.remove'), onPress: () => removeStar(sessionId, item) }}
    />
  );
}
