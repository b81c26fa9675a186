import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH } from '@/constants/logo';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO_PATH} fill="white" fillRule="evenodd" />
    </Svg>
  );
}
