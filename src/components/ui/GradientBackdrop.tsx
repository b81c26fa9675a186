import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Gradient } from '@/tokens/colors';

import { SvgBackdrop } from './SvgBackdrop';

const RING_RADII = [36, 72, 108, 144];

const RING_CENTERS = { top: { cx: '80%', cy: 112 }, bottom: { cx: '78%', cy: '100%' } };

interface GradientBackdropProps {
  gradient: Gradient;
  ringPosition?: keyof typeof RING_CENTERS;
}

/** Fills its parent with a gradient and the brand's rings. */
export function GradientBackdrop({
  gradient: [startColor, endColor],
  ringPosition = 'top',
}: GradientBackdropProps): ReactNode {
  const gradientId = useId();
  return (
    <SvgBackdrop>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      {RING_RADII.map((radius) => (
        <Circle
          key={radius}
          {...RING_CENTERS[ringPosition]}
          r={radius}
          fill="none"
          stroke="white"
          strokeOpacity={0.09}
          strokeWidth={14}
        />
      ))}
    </SvgBackdrop>
  );
}
