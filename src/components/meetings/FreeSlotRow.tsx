import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { MeetingSlot } from '@/helpers/meetings/slots';
import { formatTimeRange } from '@/helpers/time/formatTime';
import { useSlotDeletion } from '@/hooks/meetings/useSlotDeletion';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function FreeSlotRow({ slot }: { slot: MeetingSlot }): ReactNode {
  const palette = usePalette();
  const time = formatTimeRange(useEvent(), slot);
  const { deleteSlot, isDeleting } = useSlotDeletion(slot);
  return (
    <ListRow
      leading={<Icon name="clock" size={20} color="primary" />}
      title={time}
      control={
        isDeleting ? (
          <View className="size-11 items-center justify-center">
            <ActivityIndicator aria-label={t('common.loading')} color={palette.secondary} />
          </View>
        ) : (
          <IconButton
            icon="delete"
            color="secondary"
            size={22}
            label={t('meetings.team.delete', { time })}
            onPress={deleteSlot}
          />
        )
      }
    />
  );
}
