import { useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';

import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { DARK_PALETTE } from '@/tokens/colors';

import { LightStatusBar } from '../ui/LightStatusBar';

// iOS 26 draws each header button on glass in the app's colour scheme, and white icons need dark glass.
const DARK_BAR_PROPS = { headerConfig: { experimental_userInterfaceStyle: 'dark' } } as const;

interface ScannerHeaderProps {
  title: string | ReactElement;
  trailing: ReactNode;
}

/** Makes the stack's header transparent, with white content, while it is mounted. */
export function ScannerHeader({ title, trailing }: ScannerHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { headerStyle, headerTintColor } = useStackOptions();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTransparent: true,
      headerStyle: { backgroundColor: 'transparent' },
      headerTintColor: DARK_PALETTE.onDark,
      headerTitle: typeof title === 'string' ? title : () => title,
      headerRight: trailing ? () => trailing : undefined,
      unstable_nativeProps: DARK_BAR_PROPS,
    });
    return () =>
      navigation.setOptions({
        headerTransparent: false,
        headerStyle,
        headerTintColor,
        headerRight: undefined,
        unstable_nativeProps: undefined,
      });
  }, [headerStyle, headerTintColor, navigation, title, trailing]);

  return <LightStatusBar />;
}
