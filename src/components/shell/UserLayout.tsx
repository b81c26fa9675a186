import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuthState } from '@/hooks/auth/useAuthState';
import { useSelectedEvent } from '@/hooks/events/useEvents';
import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { EventContext, UserScopeContext } from '@/providers/contexts';

import { BackgroundTasks } from './BackgroundTasks';
import { PersistentNotices, TransientNotices } from './NoticeLayer';
import { SheetHost } from '../ui/SheetHost';

export function UserLayout(): ReactNode {
  const authState = useAuthState();
  if (authState.status !== 'signedIn') return null;
  return (
    <UserScopeContext value={authState.scope}>
      <QueryClientProvider client={authState.scope.queryClient}>
        <UserStack />
        <BackgroundTasks />
      </QueryClientProvider>
    </UserScopeContext>
  );
}

function UserStack(): ReactNode {
  const stackOptions = useStackOptions();
  const event = useSelectedEvent();
  // A sheet's content renders in `SheetHost`, so every context that it reads is above that.
  return (
    <EventContext value={event ?? null}>
      <SheetHost>
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="(event)" options={{ headerShown: false }} />
        </Stack>
        <PersistentNotices />
      </SheetHost>
      <TransientNotices />
    </EventContext>
  );
}
