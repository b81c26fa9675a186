import type { ReactNode } from 'react';

import { findOverlappingItems } from '@/helpers/schedule/clashes';
import { getItemKey } from '@/helpers/schedule/scheduleItems';
import type { TimeRange } from '@/helpers/time/timeRange';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

interface ClashBannerProps {
  timeRange: TimeRange;
  /** The id of the session or meeting slot that occupies `timeRange`; it does not clash with itself. */
  ownKey: string;
}

export function ClashBanner({ timeRange, ownKey }: ClashBannerProps): ReactNode {
  const otherItems = useScheduleItems().data.filter((item) => getItemKey(item) !== ownKey);
  const titles = findOverlappingItems(otherItems, timeRange).map(({ title }) => title);
  if (titles.length === 0) return null;
  return (
    <Banner icon="warning" tone="danger" message={t('program.clashesWith', { titles: titles.join('; ') })} />
  );
}
