import type { LocationService } from '@/services/locationService';
import type { Coordinates, PermissionStatus } from '@/types/device';

export class FakeLocation implements LocationService {
  permission: PermissionStatus = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus = 'granted';
  /** Null when the phone has no fix. */
  position: Coordinates | null = null;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async getPosition() {
    if (!this.position) throw new Error('Current location is unavailable');
    return this.position;
  }
}
