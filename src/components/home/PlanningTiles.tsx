import type { ReactNode } from 'react';

import { getLocalDate } from '@/helpers/time/eventTime';
import { useContent } from '@/hooks/content/useContent';
import { useNow } from '@/hooks/device/useDeviceState';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { HomeTile } from './HomeTile';

/** Returns "3 today", or null when no item starts today. */
function useTodayLabel(items: Pick<Session, 'startsAt' | 'status'>[]): string | null {
  const event = useEvent();
  const today = getLocalDate(event, useNow());
  const count = items.filter(
    ({ startsAt, status }) => status === 'scheduled' && getLocalDate(event, startsAt) === today,
  ).length;
  return count > 0 ? t('home.todayCount', { count }) : null;
}

export function ProgramTile(): ReactNode {
  const sessions = useContent('sessions').data;
  const totalLabel =
    sessions.length > 0 ? t('home.sessionCount', { count: sessions.length }) : t('home.browse');
  const subtitle = useTodayLabel(sessions) ?? totalLabel;
  return (
    <HomeTile title={t('program.title')} subtitle={subtitle} icon="program" tone="primary" href="/program" />
  );
}

export function ScheduleTile(): ReactNode {
  const items = useScheduleItems().data;
  const subtitle = useTodayLabel(items) ?? t('home.plannedCount', { count: items.length });
  return (
    <HomeTile title={t('schedule.title')} subtitle={subtitle} icon="star" tone="primary" href="/schedule" />
  );
}
