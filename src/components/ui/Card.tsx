import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={twMerge('overflow-hidden rounded-xl border border-border bg-card', className)}
      {...props}
    />
  );
}
