import type { Unsubscribe } from '@/types/device';

/** Reports the route paths of `cuspid://` links. */
export interface LinkService {
  /** Resolves with null when no link launched the app. */
  getLaunchPath(): Promise<string | null>;
  /** Reports the links that arrive while the app is running. */
  onLinkOpen(listener: (path: string) => void): Unsubscribe;
}
