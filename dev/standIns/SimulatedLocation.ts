import type { LocationService } from '@/services/locationService';
import type { Coordinates, PermissionStatus } from '@/types/device';

/** A position, a denied permission, or null for the device's own location. */
export type LocationOverride = Coordinates | 'denied' | null;

export class SimulatedLocation implements LocationService {
  private locationOverride: LocationOverride = null;

  constructor(private readonly deviceLocation: LocationService) {}

  setOverride(locationOverride: LocationOverride): void {
    this.locationOverride = locationOverride;
  }

  readonly getPermission = async (): Promise<PermissionStatus> =>
    this.getSimulatedPermission() ?? this.deviceLocation.getPermission();

  readonly requestPermission = async (): Promise<PermissionStatus> =>
    this.getSimulatedPermission() ?? this.deviceLocation.requestPermission();

  readonly getPosition = async (): Promise<Coordinates> => {
    if (this.locationOverride === 'denied') throw new Error('Location permission is denied');
    return this.locationOverride ?? this.deviceLocation.getPosition();
  };

  private getSimulatedPermission(): PermissionStatus | null {
    if (this.locationOverride === null) return null;
    return this.locationOverride === 'denied' ? 'denied' : 'granted';
  }
}
