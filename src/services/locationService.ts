import type { Coordinates, PermissionStatus } from '@/types/device';

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when the phone cannot determine its position. */
  getPosition(): Promise<Coordinates>;
}
