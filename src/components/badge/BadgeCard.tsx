import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatJobRole } from '@/helpers/registration/jobRoleText';
import { formatFullName } from '@/helpers/text/names';
import { appendZoneLabel, formatRelativeToDay } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Registration } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

/** A longer name is set in smaller type, so that the QR code stays in view on a small phone. */
const MAX_TITLE_LENGTH = 24;
const MAX_QR_SIZE = 304;
const HORIZONTAL_MARGINS = 80;
const MAX_HEIGHT_FRACTION = 0.38;
// A badge token needs a symbol of 29 modules, and scanners need 4 blank modules around it.
const QUIET_ZONE_RATIO = 4 / 29;

export function BadgeCard({ registration }: { registration: Registration }): ReactNode {
  const event = useEvent();
  const now = useNow();
  const { width, height } = useWindowDimensions();
  const qrSize = Math.floor(Math.min(MAX_QR_SIZE, width - HORIZONTAL_MARGINS, height * MAX_HEIGHT_FRACTION));
  const { badgeCode, badgeToken, checkedInAt, company } = registration;
  const name = formatFullName(registration);

  return (
    <View className="w-full max-w-sm items-center overflow-hidden rounded-3xl bg-card">
      <View className="my-4 h-2.5 w-14 rounded-full bg-border" />
      <AppText
        variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        numberOfLines={4}
        className="px-4 text-center"
      >
        {name}
      </AppText>
      <AppText color="secondary" numberOfLines={2} className="px-4 text-center">
        {company}
      </AppText>
      <View accessible role="img" aria-label={t('badge.qrCode')} className="my-2 overflow-hidden rounded-xl">
        <QRCode
          value={badgeToken}
          size={qrSize}
          quietZone={qrSize * QUIET_ZONE_RATIO}
          color="black"
          backgroundColor="white"
        />
      </View>
      <AppText
        variant="heading"
        aria-label={t('badge.code', { code: Array.from(badgeCode).join(' ') })}
        className="text-center tracking-[4px]"
      >
        {`${badgeCode.slice(0, 4)} ${badgeCode.slice(4)}`}
      </AppText>
      <View className="pb-4 pt-2">
        {checkedInAt && (
          <Pill
            tone="success"
            icon="checkCircle"
            label={t('badge.checkedIn', {
              time: appendZoneLabel(formatRelativeToDay(event, checkedInAt, now), event, checkedInAt),
            })}
          />
        )}
      </View>
      <View className="w-full bg-primary-background p-3.5">
        <AppText color="primary" className="text-center font-bold uppercase tracking-[2px]">
          {formatJobRole(registration)}
        </AppText>
      </View>
    </View>
  );
}
