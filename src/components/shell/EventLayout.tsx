import { Redirect, Stack } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { useEvents, useSelectedEventId } from '@/hooks/events/useEvents';
import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { EventContext } from '@/providers/contexts';

import { Skeleton } from '../ui/Skeleton';
import { TopInset } from '../ui/TopInset';

export function EventLayout(): ReactNode {
  const stackOptions = useStackOptions();
  const eventId = useSelectedEventId();
  const { loadState } = useEvents();

  if (eventId && loadState.status === 'loading') {
    return (
      <View className="p-4">
        <TopInset />
        <Skeleton />
      </View>
    );
  }
  if (!use(EventContext)) return <Redirect href="/events" />;
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
