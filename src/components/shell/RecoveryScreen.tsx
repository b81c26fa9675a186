import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { useAuthState } from '@/hooks/auth/useAuthState';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import { useAppScope } from '@/providers/contexts';

import { AppText } from '../ui/AppText';
import { BottomInset } from '../ui/BottomInset';
import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';
import { TopInset } from '../ui/TopInset';

/** Replaces all routes after a render error, so it uses no navigator. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { auth, services } = useAppScope();
  const authState = useAuthState();
  useAnnouncement(t('updates.recovery.title'));

  useEffect(() => {
    hideSplashScreen();
    services.crashReporter.reportError(error);
  }, [error, services]);

  return (
    <View className="flex-1 bg-background">
      <StatusBar style="auto" />
      <TopInset />
      <ScrollView contentContainerClassName="grow p-4">
        <View className="grow justify-center">
          <StatusView
            icon="warning"
            tone="warning"
            title={t('updates.recovery.title')}
            message={t('updates.recovery.message')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </View>
        {/* Sign-out clears the cache, which can be the cause, and keeps the queue. */}
        {authState.status === 'signedIn' && (
          <View className="items-center px-4">
            <AppText variant="detail" color="secondary" className="text-center">
              {t('updates.recovery.signOutHint')}
            </AppText>
            <Button
              variant="plain"
              label={t('updates.recovery.signOut')}
              onPress={() => auth.signOut(authState.scope, 'requested').then(retry)}
            />
          </View>
        )}
      </ScrollView>
      <BottomInset />
    </View>
  );
}
