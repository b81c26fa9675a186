import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { isBookable } from '@/helpers/meetings/slots';
import { useNow } from '@/hooks/device/useDeviceState';
import { useSlots } from '@/hooks/meetings/useSlots';
import { t } from '@/i18n';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function MeetingsHomeRow({ exhibitorId }: { exhibitorId: string }): ReactNode {
  const now = useNow();
  const { data: slots } = useSlots(exhibitorId);
  const bookedCount = slots.filter(({ attendee }) => attendee).length;
  const freeCount = slots.filter((slot) => isBookable(slot, now)).length;
  return (
    <ListRow
      title={t('meetings.title')}
      subtitle={
        bookedCount + freeCount > 0
          ? t('meetings.team.summary', { bookedCount, freeCount })
          : t('meetings.team.homeEmpty')
      }
      leading={<IconTile icon="meeting" tone="warning" />}
      onPress={() => router.push('/meetings')}
    />
  );
}
