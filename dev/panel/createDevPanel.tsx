import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactNode, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useAuthState } from '@/hooks/auth/useAuthState';

import { type LocationPreset, LocationSection } from './LocationSection';
import { PushSection } from './PushSection';
import { RemindersSection } from './RemindersSection';
import type { DevServices } from '../createDevServices';

// Tailwind compiles only the classes that src/ uses. The handle fits in the 16-point page margin.
const styles = StyleSheet.create({
  handle: { position: 'absolute', right: 0, top: '45%', width: 16, height: 56, opacity: 0.5 },
});

/** Returns a wrapper for the app that adds the panel and the handle that opens it. */
export function createDevPanel(services: DevServices): ComponentType<PropsWithChildren> {
  const isAutomated = Platform.OS === 'web' && navigator.webdriver;
  if (isAutomated && localStorage.getItem('cuspid.dev.showsPanel') === null) return Fragment;

  return function DevPanelProvider({ children }): ReactNode {
    return (
      <SafeAreaProvider>
        <BottomSheetModalProvider>
          {children}
          <DevPanel services={services} />
        </BottomSheetModalProvider>
      </SafeAreaProvider>
    );
  };
}

function DevPanel({ services }: { services: DevServices }): ReactNode {
  const authState = useAuthState();
  const [isOpen, setIsOpen] = useState(false);
  const [locationPreset, setLocationPreset] = useState<LocationPreset>('device');
  if (authState.status !== 'signedIn') return null;

  const { scope } = authState;
  const closePanel = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View className="flex-1 items-center justify-center rounded-xl bg-content">
          <Icon name="settings" size={12} color="background" />
        </View>
      </Pressable>
      <Sheet title="Dev panel" isOpen={isOpen} onClose={closePanel}>
        <PushSection push={services.push} scope={scope} onEmit={closePanel} />
        <LocationSection
          location={services.location}
          scope={scope}
          preset={locationPreset}
          onChange={setLocationPreset}
        />
        <RemindersSection notifications={services.notifications} onTap={closePanel} />
      </Sheet>
    </>
  );
}
