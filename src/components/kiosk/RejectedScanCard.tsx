import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { KioskScan } from '@/helpers/kiosk/admissions';
import { formatScannedAttendee } from '@/helpers/kiosk/kioskText';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatRelativeToDay } from '@/helpers/time/formatTime';
import { useContent } from '@/hooks/content/useContent';
import { useNow } from '@/hooks/device/useDeviceState';
import { useRoster } from '@/hooks/kiosk/useRoster';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { QueuedMutation } from '@/stores/queueStore';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

interface RejectedScanCardProps {
  mutation: QueuedMutation<KioskScan>;
  onResend: () => void;
  onRemove: () => void;
}

export function RejectedScanCard({
  mutation: { payload: scan, rejection },
  onResend,
  onRemove,
}: RejectedScanCardProps): ReactNode {
  const { data: roster } = useRoster();
  const session = useContent('sessions').data.find(({ id }) => id === scan.sessionId);
  const time = formatRelativeToDay(useEvent(), scan.occurredAt, useNow());

  return (
    <View className="pb-3">
      <Card className="gap-3 p-3">
        <View>
          <AppText variant="strong">{formatScannedAttendee(roster, scan)}</AppText>
          <AppText variant="detail" color="secondary" numberOfLines={2}>
            {joinDetails(time, scan.sessionId ? session?.title : t('kiosk.mainEntrance'))}
          </AppText>
        </View>
        {rejection && <Banner icon="error" tone="danger" message={rejection.message} />}
        <View className="flex-row flex-wrap gap-2">
          <Button variant="plain" label={t('kiosk.rejected.remove')} onPress={onRemove} className="grow" />
          <Button variant="tonal" label={t('kiosk.rejected.resend')} onPress={onResend} className="grow" />
        </View>
      </Card>
    </View>
  );
}
