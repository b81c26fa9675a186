import { useNavigation } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';

import { usePalette } from '@/hooks/ui/usePalette';

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
  background?: 'background' | 'card';
}

/** Configures the header that the stack or tab navigator draws for this screen. */
export function ScreenHeader({ title = '', trailing, background = 'background' }: ScreenHeaderProps): null {
  const navigation = useNavigation();
  const backgroundColor = usePalette()[background];

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: title,
      headerStyle: { backgroundColor },
      headerRight: trailing ? () => trailing : undefined,
    });
  }, [backgroundColor, navigation, title, trailing]);

  return null;
}
