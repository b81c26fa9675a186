import { type ReactNode, useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { DARK_PALETTE } from '@/tokens/colors';

import { SvgBackdrop } from '../ui/SvgBackdrop';

const MAX_WIDTH_FRACTION = 0.62;
const MAX_HEIGHT_FRACTION = 0.28;
const CORNER_PATH = 'M1 22V10a9 9 0 0 1 9-9h12';
const CORNER_ANGLES = [0, 90, 180, 270];

function useViewfinderSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width * MAX_WIDTH_FRACTION, height * MAX_HEIGHT_FRACTION);
}

export function Viewfinder(): ReactNode {
  const size = useViewfinderSize();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" strokeLinecap="round">
          {CORNER_ANGLES.map((angle) => (
            <Path
              key={angle}
              d={CORNER_PATH}
              transform={`rotate(${angle} 50 50)`}
              stroke={DARK_PALETTE.onDark}
              strokeWidth={2}
            />
          ))}
          <Path d="M11 50h78" stroke={DARK_PALETTE.primary} strokeWidth={1.2} />
        </G>
      </Svg>
    </View>
  );
}

/** Darkens the camera preview around the viewfinder, so that white controls are legible in a bright hall. */
export function Vignette(): ReactNode {
  const gradientId = useId();
  const radius = useViewfinderSize();
  return (
    <SvgBackdrop>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx="50%" cy="37%" r={radius}>
          <Stop offset="0.35" stopColor={DARK_PALETTE.background} stopOpacity={0.25} />
          <Stop offset="0.75" stopColor={DARK_PALETTE.background} stopOpacity={0.58} />
          <Stop offset="1" stopColor={DARK_PALETTE.background} stopOpacity={0.66} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </SvgBackdrop>
  );
}
