import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { sumHours, sumPlannedHours } from '@/helpers/cpd/cpdHours';
import { useContent } from '@/hooks/content/useContent';
import { useAttendance } from '@/hooks/cpd/useCpdRecords';
import { useNow } from '@/hooks/device/useDeviceState';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function CpdHomeRow(): ReactNode {
  const attendance = useAttendance();
  const { data: sessions } = useContent('sessions');
  const { data: scheduleItems } = useScheduleItems();
  const earnedHours = sumHours(attendance);
  const plannedHours = sumPlannedHours(sessions, scheduleItems, attendance, useNow());
  return (
    <ListRow
      title={t('cpd.title')}
      subtitle={
        earnedHours + plannedHours > 0
          ? t('cpd.homeSummary', { count: earnedHours, plannedHours })
          : t('cpd.homeEmpty')
      }
      leading={<IconTile icon="cpd" />}
      onPress={() => router.push('/cpd')}
    />
  );
}
