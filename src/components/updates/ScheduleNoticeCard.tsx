import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import type { ScheduleChange } from '@/helpers/updates/scheduleChanges';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { ScheduleNotice } from '@/hooks/updates/useScheduleNotice';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

const BORDER_CLASSES = { warning: 'border-warning', danger: 'border-danger', success: 'border-success' };

const APPEARANCES: Record<ScheduleChange['kind'], { icon: IconName; tone: keyof typeof BORDER_CLASSES }> = {
  moved: { icon: 'history', tone: 'warning' },
  cancelled: { icon: 'cancel', tone: 'danger' },
  deleted: { icon: 'cancel', tone: 'danger' },
  reinstated: { icon: 'calendarAdd', tone: 'success' },
  booked: { icon: 'meeting', tone: 'success' },
};

export function ScheduleNoticeCard({ notice }: { notice: ScheduleNotice }): ReactNode {
  const { change, heading, time, previousDetails, remainingCount } = notice;
  const { title, location } = change.item;
  const { icon, tone } = APPEARANCES[change.kind];
  const isLargeText = useIsLargeText();
  const summary = [heading, title, time, location, previousDetails].filter(Boolean).join('. ');
  useAnnouncement(summary);

  return (
    <Animated.View entering={FadeInDown}>
      <View className={twJoin('rounded-xl border bg-card shadow-lg', BORDER_CLASSES[tone])}>
        <Touchable aria-label={summary} onPress={notice.openNotice} className="flex-row gap-3 p-3">
          {!isLargeText && <IconTile icon={icon} tone={tone} />}
          <View className="flex-1 gap-0.5">
            <AppText variant="label" color={tone} className="pr-8 font-semibold">
              {heading}
            </AppText>
            <AppText variant="strong" numberOfLines={isLargeText ? 1 : 2}>
              {title}
            </AppText>
            <AppText variant="detail">{time}</AppText>
            {location !== '' && (
              <AppText variant="detail" numberOfLines={2}>
                {location}
              </AppText>
            )}
            {previousDetails && !isLargeText && (
              <AppText variant="detail" color="secondary" numberOfLines={2}>
                {previousDetails}
              </AppText>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="close"
          size={20}
          color="secondary"
          label={t('updates.dismiss')}
          onPress={notice.dismissNotice}
          className="absolute right-0 top-0"
        />
        {remainingCount > 0 && (
          <View className="flex-row items-center border-t border-border pl-3">
            <AppText variant="label" color="secondary" className="flex-1">
              {t('updates.moreChanges', { count: remainingCount })}
            </AppText>
            <Touchable onPress={notice.dismissAllNotices} className="min-h-11 justify-center px-3">
              <AppText variant="label" color="primary" className="font-semibold">
                {t('updates.dismissAll')}
              </AppText>
            </Touchable>
          </View>
        )}
      </View>
    </Animated.View>
  );
}
