import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countCheckedIn, countSessionAttendees } from '@/helpers/kiosk/admissions';
import { formatRosterStatus, formatSessionDetails } from '@/helpers/kiosk/kioskText';
import { useNow } from '@/hooks/device/useDeviceState';
import { useQueuedScans } from '@/hooks/kiosk/useQueuedScans';
import { useAdmissions, useRoster } from '@/hooks/kiosk/useRoster';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

export function KioskStatus({ session }: { session: Session | null }): ReactNode {
  const event = useEvent();
  const now = useNow();
  const { data: roster, loadState } = useRoster();
  const admissions = useAdmissions();
  const pendingCount = useQueuedScans('pending').length;
  const rejectedCount = useQueuedScans('rejected').length;

  return (
    <View className="max-w-full items-center">
      {session && (
        <AppText variant="detail" color="onDark" numberOfLines={1}>
          {formatSessionDetails(event, session, now)}
        </AppText>
      )}
      <View className="min-h-11 max-w-full flex-row flex-wrap content-center items-center justify-center gap-x-2">
        <AppText variant="strong" color="onDark">
          {session
            ? t('kiosk.sessionCount', { count: countSessionAttendees(admissions, session.id) })
            : t('kiosk.checkedInCount', { count: countCheckedIn(roster, admissions) })}
        </AppText>
        {pendingCount > 0 && (
          <Pill tone="warning" icon="offline" label={t('kiosk.pendingCount', { count: pendingCount })} />
        )}
        {rejectedCount > 0 && (
          <Touchable onPress={() => router.navigate('/kiosk/rejected')} className="min-h-11 justify-center">
            <Pill tone="critical" icon="error" label={t('kiosk.reviewRejected', { count: rejectedCount })} />
          </Touchable>
        )}
      </View>
      <AppText variant="caption" color="onDark" className="text-center opacity-80">
        {formatRosterStatus(event, loadState, now)}
      </AppText>
    </View>
  );
}
