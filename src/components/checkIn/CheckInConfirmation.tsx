import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatFullName } from '@/helpers/text/names';
import { formatDayHeading, formatTime } from '@/helpers/time/formatTime';
import type { OwnCheckIn } from '@/hooks/checkIn/useSelfCheckIn';
import { useNow } from '@/hooks/device/useDeviceState';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Registration } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ScrollFrame } from '../ui/ScrollFrame';

interface CheckInConfirmationProps {
  checkIn: OwnCheckIn;
  registration: Registration;
}

export function CheckInConfirmation({
  checkIn: { checkedInAt, isPending },
  registration,
}: CheckInConfirmationProps): ReactNode {
  const event = useEvent();
  const now = useNow();
  const title = t(isPending ? 'common.pending' : 'checkIn.confirmed');
  const tone = isPending ? 'warning' : 'success';
  useAnnouncement(title);

  return (
    <ScrollFrame
      footer={
        <Button icon="badge" label={t('checkIn.showBadge')} onPress={() => router.dismissTo('/badge')} />
      }
    >
      <Card>
        <View className="items-center gap-1 px-4 py-8">
          <IconTile icon={isPending ? 'clock' : 'checkCircle'} tone={tone} size="large" />
          <AppText role="heading" variant="heading" color={tone} className="mt-3 text-center">
            {title}
          </AppText>
          <AppText variant="display" maxFontSizeMultiplier={1.3}>
            {formatTime(event, checkedInAt)}
          </AppText>
          <AppText variant="detail" color="secondary" className="text-center">
            {formatDayHeading(event, checkedInAt, now)}
          </AppText>
        </View>
        {isPending && (
          <View className="px-3 pb-3">
            <Banner icon="offline" tone="warning" message={t('checkIn.pendingMessage')} />
          </View>
        )}
        <ListRow
          title={formatFullName(registration)}
          subtitle={registration.company}
          leading={<IconTile icon="person" />}
        />
        <ListRow title={event.name} subtitle={event.venueName} leading={<IconTile icon="location" />} />
      </Card>
    </ScrollFrame>
  );
}
