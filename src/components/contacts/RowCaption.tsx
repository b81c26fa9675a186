import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The last line of a `ContactRow`. Longer text is truncated. */
export function RowCaption({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="mt-1 flex-row items-center gap-1">
      <Icon name={icon} size={14} color="secondary" />
      <AppText variant="caption" color="secondary" numberOfLines={1} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
