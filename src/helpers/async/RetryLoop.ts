import { calculateRetryDelay } from './calculateRetryDelay';

/** Runs `task` on request, one run at a time, and repeats a failed run with exponential backoff. */
export class RetryLoop {
  private state: 'idle' | 'running' | 'backingOff' | 'stopped' = 'idle';
  private isRunRequested = false;
  private skipsNextBackoff = false;
  private failureCount = 0;
  private backoffTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Runs `task` now, or after the run or backoff in progress. */
  requestRun(): void {
    this.isRunRequested = true;
    if (this.state === 'idle') this.startRun();
  }

  /** Like `requestRun`, but ends a backoff. For events after which a failed run is likely to succeed. */
  requestImmediateRun(): void {
    this.failureCount = 0;
    this.skipsNextBackoff = this.state === 'running';
    if (this.state === 'backingOff') this.startRun();
    else this.requestRun();
  }

  stopLoop(): void {
    clearTimeout(this.backoffTimer);
    this.state = 'stopped';
  }

  private startRun(): void {
    clearTimeout(this.backoffTimer);
    this.state = 'running';
    this.isRunRequested = false;
    this.skipsNextBackoff = false;
    this.task().then(
      () => this.handleSuccess(),
      (error) => this.handleFailure(error),
    );
  }

  private handleSuccess(): void {
    if (this.state === 'stopped') return;
    this.state = 'idle';
    this.failureCount = 0;
    if (this.isRunRequested) this.startRun();
  }

  private handleFailure(error: unknown): void {
    if (this.state === 'stopped') return;
    this.onError(error);
    if (this.skipsNextBackoff) {
      this.startRun();
      return;
    }
    this.state = 'backingOff';
    this.failureCount += 1;
    this.backoffTimer = setTimeout(() => this.startRun(), calculateRetryDelay(this.failureCount));
  }
}
