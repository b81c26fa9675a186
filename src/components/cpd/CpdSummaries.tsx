import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { type CpdCycle, REQUIRED_HOURS } from '@/helpers/cpd/cpdCycles';
import { listCategoryTotals, sumCategoryHours, sumHours } from '@/helpers/cpd/cpdHours';
import type { CpdCategory, CpdRecord } from '@/helpers/cpd/cpdRecords';
import { parseDate } from '@/helpers/time/eventTime';
import { t } from '@/i18n';
import { BRAND_GRADIENT, CITY_GRADIENTS, type Gradient } from '@/tokens/colors';
import type { Event } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { GradientBackdrop } from '../ui/GradientBackdrop';

/** The gradients are the same in both colour schemes, so these colours are too. */
const CATEGORY_CLASSES: Record<CpdCategory, string> = {
  scientific: 'bg-white',
  nonScientific: 'bg-teal-300',
  uncategorised: 'bg-amber-300',
};

export function EventSummary({ event, records }: { event: Event; records: CpdRecord[] }): ReactNode {
  return <HoursCard title={event.name} gradient={CITY_GRADIENTS[event.city]} records={records} />;
}

export function CycleSummary({ cycle, records }: { cycle: CpdCycle; records: CpdRecord[] }): ReactNode {
  const title = t('cpd.cycle', {
    startDate: parseDate(cycle.startDate).format('D MMM YYYY'),
    endDate: parseDate(cycle.endDate).format('D MMM YYYY'),
  });
  return (
    <View className="gap-2">
      <HoursCard title={title} gradient={BRAND_GRADIENT} records={records} />
      <Card className="gap-3 p-4">
        <RequirementBar
          label={t('cpd.allHours')}
          hours={sumHours(records)}
          requiredHours={REQUIRED_HOURS.total}
        />
        <RequirementBar
          label={t('cpd.category.scientific')}
          hours={sumCategoryHours(records, 'scientific')}
          requiredHours={REQUIRED_HOURS.scientific}
        />
      </Card>
    </View>
  );
}

interface HoursCardProps {
  title: string;
  gradient: Gradient;
  records: CpdRecord[];
}

function HoursCard({ title, gradient, records }: HoursCardProps): ReactNode {
  const totalHours = sumHours(records);
  const totals = listCategoryTotals(records);
  return (
    <View className="gap-2 overflow-hidden rounded-xl p-4">
      <GradientBackdrop gradient={gradient} ringPosition="bottom" />
      <View>
        <AppText role="heading" variant="label" color="onDark">
          {title}
        </AppText>
        <AppText variant="display" color="onDark">
          {totalHours}
          <AppText color="onDark" className="tracking-normal">
            {` ${t('cpd.hoursEarned', { count: totalHours })}`}
          </AppText>
        </AppText>
      </View>
      <View className="flex-row gap-1">
        {totals.map(({ category, hours }) => (
          <View
            key={category}
            className={twJoin('h-2 min-w-2 shrink rounded-full', CATEGORY_CLASSES[category])}
            style={{ width: `${(hours / totalHours) * 100}%` }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-1">
        {totals.map(({ category, hours }) => (
          <View key={category} className="flex-row items-center gap-1.5">
            <View className={twJoin('size-2 rounded-full', CATEGORY_CLASSES[category])} />
            <AppText variant="label" color="onDark">
              {t(`cpd.categoryHours.${category}`, { hours })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

interface RequirementBarProps {
  label: string;
  hours: number;
  requiredHours: number;
}

function RequirementBar({ label, hours, requiredHours }: RequirementBarProps): ReactNode {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">{label}</AppText>
        <AppText variant="detail" color="secondary">
          {t('cpd.progress', { hours, requiredHours })}
        </AppText>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-control">
        <View
          className="h-2 rounded-full bg-primary"
          style={{ width: `${Math.min(hours / requiredHours, 1) * 100}%` }}
        />
      </View>
    </View>
  );
}
