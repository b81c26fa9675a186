import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Attendee } from '@/helpers/kiosk/verdict';
import { formatRoleAndCompany } from '@/helpers/registration/jobRoleText';
import { formatRelativeToDay } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

interface AttendeeRowProps {
  attendee: Attendee;
  admittedAt: string | undefined;
  onCheckIn: () => void;
}

export function AttendeeRow({ attendee, admittedAt, onCheckIn }: AttendeeRowProps): ReactNode {
  const event = useEvent();
  const now = useNow();
  const isLargeText = useIsLargeText();

  // A check-in cannot be undone, so only this button does it, not the whole row.
  const button = !admittedAt && (
    <Touchable
      aria-label={t('kiosk.search.checkInPerson', { name: attendee.name, company: attendee.company })}
      onPress={onCheckIn}
      className="min-h-11 items-center justify-center rounded-xl bg-primary-background px-3"
    >
      <AppText variant="label" color="primary" className="font-semibold">
        {t('checkIn.checkIn')}
      </AppText>
    </Touchable>
  );

  return (
    <ListRow
      title={attendee.name}
      subtitle={formatRoleAndCompany(attendee)}
      trailing={!isLargeText && button}
    >
      {isLargeText && button}
      {admittedAt && (
        <View className="mt-1.5 flex-row">
          <Pill
            tone="success"
            icon="checkCircle"
            label={t('badge.checkedIn', { time: formatRelativeToDay(event, admittedAt, now) })}
          />
        </View>
      )}
    </ListRow>
  );
}
