import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function CodeEntryButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-white/20 bg-black/50 px-5 py-2"
    >
      <Icon name="keyboard" size={18} color="onDark" />
      <AppText variant="label" color="onDark" className="shrink">
        {t('scanner.enterCode')}
      </AppText>
    </Touchable>
  );
}
