import { useEffect, useState } from 'react';

import { MS_PER_SECOND } from '@/constants/time';
import { rejectAfterTimeout } from '@/helpers/async/rejectAfterTimeout';
import { calculateDistanceMeters } from '@/helpers/checkIn/distance';
import { useEvent } from '@/providers/contexts';
import type { PermissionStatus } from '@/types/device';

import { useSelfCheckIn } from './useSelfCheckIn';
import { useIsScreenActive } from '../device/useDeviceState';
import { useServices } from '../device/useServices';

/** Indoors, a phone can search for a fix indefinitely. On Android, the time includes a system dialog. */
const POSITION_TIMEOUT_MS = 20 * MS_PER_SECOND;

export type GeofenceAttempt =
  { status: 'idle' | 'locating' | 'noFix' | 'promptDenied' } | { status: 'tooFar'; distanceMeters: number };

interface GeofenceCheckIn {
  attempt: GeofenceAttempt;
  isLocationDenied: boolean;
  checkInByLocation: () => void;
}

export function useGeofenceCheckIn(): GeofenceCheckIn {
  const event = useEvent();
  const { location, playHaptic, crashReporter } = useServices();
  const submitCheckIn = useSelfCheckIn();
  const isActive = useIsScreenActive();
  const [permission, setPermission] = useState<PermissionStatus>();
  const [attempt, setAttempt] = useState<GeofenceAttempt>({ status: 'idle' });

  // The user may have changed the permission in system settings.
  useEffect(() => {
    if (isActive) location.getPermission().then(setPermission, crashReporter.reportError);
  }, [crashReporter, isActive, location]);

  async function runAttempt(): Promise<GeofenceAttempt> {
    const promptResult = await location.requestPermission();
    setPermission(promptResult);
    if (promptResult !== 'granted') return { status: 'promptDenied' };

    const position = await rejectAfterTimeout(location.getPosition(), POSITION_TIMEOUT_MS);
    const distanceMeters = calculateDistanceMeters(position, {
      latitude: event.venueLat,
      longitude: event.venueLng,
    });
    if (distanceMeters > event.geofenceMeters) {
      playHaptic('warning');
      return { status: 'tooFar', distanceMeters };
    }
    await submitCheckIn({ method: 'geofence', ...position });
    return { status: 'idle' };
  }

  function checkInByLocation(): void {
    setAttempt({ status: 'locating' });
    runAttempt().then(setAttempt, () => setAttempt({ status: 'noFix' }));
  }

  // Android reports a permission that was denied only once as undetermined.
  const wasPromptDenied = attempt.status === 'promptDenied' && permission !== 'granted';
  return { attempt, isLocationDenied: permission === 'denied' || wasPromptDenied, checkInByLocation };
}
