import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/tokens/colors';

import { AppText } from './AppText';
import type { Action } from './Button';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface RoundActionProps extends Action {
  icon: IconName;
  tone?: Tone;
}

/** One of the equal-width actions in a row below a detail screen's title. */
export function RoundAction({ icon, tone, label, onPress }: RoundActionProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} className="flex-1 items-center gap-1.5">
      <IconTile icon={icon} tone={tone} size="medium" />
      <AppText variant="label" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
