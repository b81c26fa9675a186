import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { formatTime } from '@/helpers/time/formatTime';
import type { TimeRange } from '@/helpers/time/timeRange';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { useEvent } from '@/providers/contexts';
import type { Tone } from '@/tokens/colors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';

const STRIPE_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary',
  info: 'bg-info',
  warning: 'bg-warning',
  danger: 'bg-danger',
  success: 'bg-success',
  secondary: 'bg-secondary',
};

interface AgendaCardProps extends Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  timeRange: TimeRange;
  title: string;
  subtitle: string;
  maxSubtitleLines?: number;
  /** `danger` also tints the card. */
  tone: Tone;
  isCancelled: boolean;
  pills: ReactNode;
  /** An icon button in the top right corner. */
  control?: ReactNode;
}

/** A row of the Program or My Schedule. */
export function AgendaCard({
  timeRange,
  title,
  subtitle,
  maxSubtitleLines,
  tone,
  isCancelled,
  pills,
  control,
  ...pressableProps
}: AgendaCardProps): ReactNode {
  const event = useEvent();
  const isStacked = useIsLargeText();
  return (
    <Card className={tone === 'danger' ? 'border-danger bg-danger-background' : undefined}>
      <Touchable className={twJoin('gap-2.5 p-3', !isStacked && 'flex-row')} {...pressableProps}>
        <View className="min-w-[66px]">
          <AppText variant="label" className="font-semibold">
            {formatTime(event, timeRange.startsAt)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatTime(event, timeRange.endsAt)}
          </AppText>
        </View>
        <View
          className={twJoin('min-h-1 min-w-1 rounded-full', STRIPE_CLASSES[isCancelled ? 'secondary' : tone])}
        />
        <View className={twJoin('gap-1', !isStacked && 'flex-1')}>
          <AppText
            variant="strong"
            color={isCancelled ? 'secondary' : 'content'}
            className={twJoin(control ? 'pr-7' : '', isCancelled && 'line-through')}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="secondary" numberOfLines={maxSubtitleLines}>
              {subtitle}
            </AppText>
          ) : null}
          <View className="flex-row flex-wrap gap-1.5">{pills}</View>
        </View>
      </Touchable>
      {control ? <View className="absolute right-0.5 top-0.5">{control}</View> : null}
    </Card>
  );
}
