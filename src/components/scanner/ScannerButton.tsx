import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

import { AppText } from '../ui/AppText';
import type { Action } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** A button on top of the camera preview. */
export function ScannerButton({ icon, label, onPress }: Action & { icon: IconName }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-full border border-white/20 bg-neutral-800/80 px-5 py-2"
    >
      <Icon name={icon} size={18} color="onDark" />
      <AppText variant="label" color="onDark" className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
