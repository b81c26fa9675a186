import { useStore } from 'zustand';

import { useAppScope } from '@/providers/contexts';

import { useServices } from './useServices';

export function useNeedsExactAlarmSetup(): boolean {
  return useStore(useAppScope().deviceStore, (state) => state.needsExactAlarmSetup);
}

/** Returns a function that opens the system's switch for exact alarms, or null when the phone needs none. */
export function useExactAlarmSettings(): (() => void) | null {
  const { exactAlarms, crashReporter } = useServices();
  return exactAlarms ? () => void exactAlarms.openSettings().catch(crashReporter.reportError) : null;
}
