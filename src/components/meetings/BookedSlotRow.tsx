import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { MeetingSlot } from '@/helpers/meetings/slots';
import { formatRoleAndCompany } from '@/helpers/registration/jobRoleText';
import { formatTimeRange } from '@/helpers/time/formatTime';
import { hasEnded } from '@/helpers/time/timeRange';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Schemas } from '@/types/api';

import { CancelMeetingSheet } from './CancelMeetingSheet';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { RowGroup } from '../ui/RowGroup';

interface BookedSlotRowProps {
  slot: MeetingSlot;
  attendee: Schemas['MeetingAttendee'];
}

export function BookedSlotRow({ slot, attendee }: BookedSlotRowProps): ReactNode {
  const event = useEvent();
  const isPast = hasEnded(slot, useNow());
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="pb-2">
      <RowGroup>
        <ListRow
          leading={<Avatar name={attendee.name} />}
          title={attendee.name}
          subtitle={formatRoleAndCompany(attendee)}
          control={
            !isPast && (
              <IconButton
                icon="cancel"
                color="secondary"
                size={22}
                label={t('meetings.cancel.actionFor', { name: attendee.name })}
                onPress={() => setIsConfirming(true)}
              />
            )
          }
        >
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            <Pill tone={isPast ? 'secondary' : 'primary'} icon="clock" label={formatTimeRange(event, slot)} />
            {!slot.isOwnSlot && <Pill label={t('meetings.team.teammate')} />}
          </View>
        </ListRow>
      </RowGroup>
      {isConfirming && (
        <CancelMeetingSheet
          meeting={{ ...slot, title: attendee.name }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
