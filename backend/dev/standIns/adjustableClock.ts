import type { Clock } from '../../src/context.js';

export interface AdjustableClock extends Clock {
  /** Moves the clock to `time`, from where it keeps running. */
  setTime(time: Date | string): void;
  advanceBy(durationMs: number): void;
  reset(): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
