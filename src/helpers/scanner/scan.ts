import { isShortCode } from './shortCode';

const BADGE_TOKEN_PATTERN = /^cuspid_[0-9a-f]{32}$/;

export type ScanTarget = 'badge' | 'venue';

export interface Scan {
  /** `token` is a badge's QR payload. `code` is a normalised 8-character badge or venue code. */
  kind: 'token' | 'code';
  value: string;
}

/** Returns null when `payload` is not the QR code of a `target`. */
export function parseQrPayload(payload: string, target: ScanTarget): Scan | null {
  if (target === 'venue') return isShortCode(payload) ? { kind: 'code', value: payload } : null;
  return BADGE_TOKEN_PATTERN.test(payload) ? { kind: 'token', value: payload } : null;
}
