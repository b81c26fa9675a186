import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { useAuthState } from '@/hooks/auth/useAuthState';
import { useLinkDeferral } from '@/hooks/auth/useDeferredLink';
import { useStackOptions } from '@/hooks/ui/useStackOptions';

import { NavigationTheme } from './NavigationTheme';

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const { status } = useAuthState();
  const stackOptions = useStackOptions();
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'restoring';
  useLinkDeferral();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigationTheme>
      <StatusBar style="auto" />
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(user)" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="welcome" options={{ headerShown: false }} />
          <Stack.Screen name="verify" />
        </Stack.Protected>
      </Stack>
    </NavigationTheme>
  );
}
