/** The state of a screen's data. Cached data is `ready` even when the latest request failed. */
export interface LoadState {
  status: 'loading' | 'error' | 'ready';
  /** Epoch milliseconds of the last successful fetch; 0 before the first. */
  updatedAt: number;
  /** Never rejects. */
  refreshData: () => Promise<void>;
}
