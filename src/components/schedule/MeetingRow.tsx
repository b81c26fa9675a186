import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Meeting } from '@/helpers/meetings/slots';
import { t } from '@/i18n';
import type { ScheduleItem } from '@/types/api';

import { ScheduleCard } from './ScheduleCard';
import { CancelMeetingSheet } from '../meetings/CancelMeetingSheet';
import { MeetingPill } from '../meetings/MeetingPill';

interface MeetingRowProps {
  meeting: ScheduleItem & Meeting;
  isClashing: boolean;
}

export function MeetingRow({ meeting, isClashing }: MeetingRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ScheduleCard
        item={meeting}
        isClashing={isClashing}
        tone="secondary"
        pills={<MeetingPill />}
        onPress={() => router.push(`/meetings/${meeting.id}`)}
        removeAction={{ label: t('common.cancel'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && <CancelMeetingSheet meeting={meeting} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
