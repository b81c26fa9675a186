import type { ReactNode } from 'react';

import { findOverlappingItems } from '@/helpers/schedule/clashes';
import { getItemKey } from '@/helpers/schedule/scheduleItems';
import type { TimeRange } from '@/helpers/time/timeRange';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

interface ClashBannerProps {
  timeRange: TimeRange;
  /** The ids of the session or meeting slots that occupy `timeRange`; an item does not clash with itself. */
  ownKeys: string[];
}

export function ClashBanner({ timeRange, ownKeys }: ClashBannerProps): ReactNode {
  const otherItems = useScheduleItems().data.filter((item) => !ownKeys.includes(getItemKey(item)));
  const titles = findOverlappingItems(otherItems, timeRange).map(({ title }) => title);
  if (titles.length === 0) return null;
  return (
    <Banner icon="warning" tone="danger" message={t('program.clashesWith', { titles: titles.join('; ') })} />
  );
}
