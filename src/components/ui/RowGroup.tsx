import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Card } from './Card';

/** A card of `ListRow`s. The negative margin hides the separator above the first row. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      <View className="-mt-px">{children}</View>
    </Card>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one `ListRow` of a virtualised list as its part of a `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  return (
    <View
      className={twJoin(
        'overflow-hidden border-x border-border bg-card',
        isFirst && 'rounded-t-xl border-t',
        isLast && 'rounded-b-xl border-b',
      )}
    >
      <View className={isFirst ? '-mt-px' : 'mt-0'}>{children}</View>
    </View>
  );
}
