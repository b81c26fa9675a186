import { MS_PER_MINUTE, MS_PER_SECOND } from '@/constants/time';

const INITIAL_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_DELAY_MS = 5 * MS_PER_MINUTE;

/** Returns the delay in milliseconds after `failureCount` consecutive failures. */
export function calculateRetryDelay(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
