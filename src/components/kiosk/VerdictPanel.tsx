import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { twJoin } from 'tailwind-merge';

import type { CheckedInVerdict, Verdict } from '@/helpers/kiosk/verdict';
import { formatRoleAndCompany } from '@/helpers/registration/jobRoleText';
import { formatRelativeToDay } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/tokens/colors';

import { ScannerPanel } from '../scanner/ScannerPanel';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** Below this window height, the full-size panel would cover the viewfinder. */
const MIN_FULL_SIZE_HEIGHT = 760;
/** The headline sizes are already large, and a scrolling panel would hide the name. */
const MAX_HEADLINE_SCALE = 1.15;

const TICK_PATH = 'M14 25l7 7 13-15';
const CROSS_PATH = 'M16 16l16 16M32 16L16 32';
const CLOCK_PATH = 'M24 13v12l8 5';

// The same in light and dark mode: staff recognise a verdict by its colour from a distance.
const APPEARANCES = {
  checkedIn: { background: LIGHT_PALETTE.success, foreground: LIGHT_PALETTE.onDark, markPath: TICK_PATH },
  notRegistered: { background: LIGHT_PALETTE.danger, foreground: LIGHT_PALETTE.onDark, markPath: CROSS_PATH },
  saveFailed: { background: LIGHT_PALETTE.danger, foreground: LIGHT_PALETTE.onDark, markPath: CROSS_PATH },
  unverified: { background: DARK_PALETTE.warning, foreground: LIGHT_PALETTE.content, markPath: CLOCK_PATH },
  checking: { background: DARK_PALETTE.border, foreground: LIGHT_PALETTE.onDark, markPath: null },
};

/** It needs no tap. `onPress` only uncovers the buttons below it sooner. */
export function VerdictPanel({ verdict, onPress }: { verdict: Verdict; onPress: () => void }): ReactNode {
  const { background, foreground, markPath } = APPEARANCES[verdict.status];
  const isFullSize = useWindowDimensions().height >= MIN_FULL_SIZE_HEIGHT;

  return (
    <ScannerPanel backgroundColor={background}>
      <Touchable
        onPress={onPress}
        className={twJoin('items-center justify-center', isFullSize ? 'min-h-80 gap-4' : 'min-h-56 gap-1.5')}
      >
        <View aria-hidden className={twJoin('justify-center', isFullSize ? 'size-24' : 'size-12')}>
          {markPath ? (
            <Svg width="100%" height="100%" viewBox="0 0 48 48">
              <Circle cx={24} cy={24} r={24} fill={foreground} />
              <Path
                d={markPath}
                fill="none"
                stroke={background}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          ) : (
            <ActivityIndicator size="large" color={foreground} />
          )}
        </View>
        <AppText
          variant="display"
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
          className="text-center"
          style={{ color: foreground }}
        >
          {t(`kiosk.verdict.${verdict.status}.title`)}
        </AppText>
        {verdict.status === 'checkedIn' ? (
          <AttendeeSummary verdict={verdict} />
        ) : (
          <AppText className="max-w-72 text-center" style={{ color: foreground }}>
            {t(`kiosk.verdict.${verdict.status}.message`)}
          </AppText>
        )}
      </Touchable>
    </ScannerPanel>
  );
}

function AttendeeSummary({
  verdict: { attendee, admittedAt, isRepeat },
}: {
  verdict: CheckedInVerdict;
}): ReactNode {
  const time = formatRelativeToDay(useEvent(), admittedAt, useNow());
  return (
    <>
      <View className="max-w-full">
        <AppText
          variant="title"
          color="onDark"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
          className="text-center font-semibold"
        >
          {attendee.name}
        </AppText>
        <AppText color="onDark" numberOfLines={1} className="text-center">
          {formatRoleAndCompany(attendee)}
        </AppText>
      </View>
      <View className={twJoin('rounded-2xl px-4 py-1.5', isRepeat ? 'bg-black/30' : 'bg-transparent')}>
        <AppText variant={isRepeat ? 'strong' : 'label'} color="onDark" className="text-center">
          {t(isRepeat ? 'kiosk.repeatScan' : 'kiosk.firstScan', { time })}
        </AppText>
      </View>
    </>
  );
}
