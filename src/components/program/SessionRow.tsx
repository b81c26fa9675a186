import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionStar } from '@/hooks/schedule/useSessionStar';
import { t } from '@/i18n';
import type { Session } from '@/types/api';

import { AgendaCard } from './AgendaCard';
import { SessionPills } from './SessionPills';
import { STREAM_TONES } from './streamTones';
import { IconButton } from '../ui/IconButton';

export function SessionRow({ session, subtitle }: { session: Session; subtitle: string }): ReactNode {
  return (
    <AgendaCard
      timeRange={session}
      title={session.title}
      subtitle={subtitle}
      maxSubtitleLines={2}
      tone={STREAM_TONES[session.stream]}
      isCancelled={session.status === 'cancelled'}
      pills={<SessionPills session={session} />}
      control={<StarButton session={session} />}
      onPress={() => router.push(`/sessions/${session.id}`)}
    />
  );
}

function StarButton({ session }: { session: Session }): ReactNode {
  const { isStarred, toggleStar } = useSessionStar(session);
  if (session.status === 'cancelled' && !isStarred) return null;
  return (
    <IconButton
      icon={isStarred ? 'starFilled' : 'star'}
      color={isStarred ? 'primary' : 'secondary'}
      label={t(isStarred ? 'program.unstar' : 'program.star', { title: session.title })}
      onPress={toggleStar}
    />
  );
}
