import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LEAD_MINUTES_OPTIONS } from '@/constants/reminders';
import { useExactAlarmSettings } from '@/hooks/device/useExactAlarms';
import { useNotificationPermission, useNotificationPrompt } from '@/hooks/device/useNotificationPermission';
import { useServices } from '@/hooks/device/useServices';
import { useLeadMinutes } from '@/hooks/settings/useLeadMinutes';
import { t } from '@/i18n';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const LEAD_TIME_OPTIONS = LEAD_MINUTES_OPTIONS.map((count) => ({
  value: count,
  label: t('settings.minutes', { count }),
}));

export function ReminderSettings(): ReactNode {
  const { leadMinutes, setLeadMinutes } = useLeadMinutes();
  const { openSystemSettings } = useServices();
  const permission = useNotificationPermission();
  const promptForNotifications = useNotificationPrompt();
  const openExactAlarmSettings = useExactAlarmSettings();

  return (
    <Section title={t('settings.reminders')}>
      <RowGroup>
        <ListRow title={t('settings.leadTime')}>
          <View className="pt-2">
            <SegmentedControl options={LEAD_TIME_OPTIONS} value={leadMinutes} onChange={setLeadMinutes} />
          </View>
        </ListRow>
        <ListRow
          title={t('settings.notifications')}
          subtitle={permission && t(`settings.permission.${permission}`)}
          leading={
            permission === 'granted' ? (
              <IconTile icon="notification" />
            ) : (
              <IconTile icon="notificationOff" tone="warning" />
            )
          }
          onPress={permission === 'undetermined' ? promptForNotifications : openSystemSettings}
        />
        {openExactAlarmSettings && (
          <ListRow
            title={t('settings.exactAlarms')}
            subtitle={t('settings.exactAlarmsHint')}
            leading={<IconTile icon="clock" />}
            onPress={openExactAlarmSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}
