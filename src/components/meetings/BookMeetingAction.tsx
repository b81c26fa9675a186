import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hasEnded } from '@/helpers/time/timeRange';
import { useNow } from '@/hooks/device/useDeviceState';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';
import type { Exhibitor } from '@/types/api';

import { RoundAction } from '../ui/RoundAction';

export function BookMeetingAction({ exhibitor }: { exhibitor: Exhibitor }): ReactNode {
  const now = useNow();
  const isOwnExhibitor = useOwnExhibitorId() === exhibitor.id;
  const isBooked = useScheduleItems().data.some(
    (item) => item.exhibitorId === exhibitor.id && !hasEnded(item, now),
  );

  if (isOwnExhibitor)
    return (
      <RoundAction icon="meeting" label={t('meetings.title')} onPress={() => router.push('/meetings')} />
    );
  return (
    <RoundAction
      icon={isBooked ? 'checkCircle' : 'meeting'}
      label={t(isBooked ? 'meetings.book.actionBooked' : 'meetings.book.action')}
      onPress={() => router.push(`/book-meeting/${exhibitor.id}`)}
    />
  );
}
