import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { useAppScope } from '@/providers/contexts';

export function useIsOnline(): boolean {
  return useStore(useAppScope().deviceStore, (state) => state.isOnline);
}

/** Returns the current time, and re-renders the caller at the start of each minute. */
export function useNow(): Date {
  return useStore(useAppScope().deviceStore, (state) => state.now);
}

/** Returns true while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isForeground = useStore(useAppScope().deviceStore, (state) => state.isForeground);
  return useIsFocused() && isForeground;
}
