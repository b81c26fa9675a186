export type Unsubscribe = () => void;

/** `undetermined`: the system prompt can still be shown. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Coordinates {
  latitude: number;
  longitude: number;
}
