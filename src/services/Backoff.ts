const INITIAL_DELAY_MS = 1_000;

/** A retry timer whose delay doubles with each consecutive failure. */
export class Backoff {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly maxDelayMs: number) {}

  scheduleRetry(retry: () => void): void {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, this.maxDelayMs);
    this.failureCount += 1;
    clearTimeout(this.timer);
    // The jitter keeps a whole school from retrying at the same instant after a server restart.
    this.timer = setTimeout(retry, delayMs * (0.5 + Math.random() / 2));
  }

  /** Cancels the scheduled retry and returns to the initial delay. */
  reset(): void {
    this.failureCount = 0;
    clearTimeout(this.timer);
  }
}
