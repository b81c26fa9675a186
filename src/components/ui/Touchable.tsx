import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** The base of every tappable element: a button role and pressed feedback. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return <Pressable role="button" className={twMerge('active:opacity-60', className)} {...props} />;
}
