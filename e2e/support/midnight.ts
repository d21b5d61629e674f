import { setTimeout } from 'node:timers/promises';

const MILLISECONDS_PER_DAY = 86_400_000;
/** Europe/Istanbul, the time zone of every test institution, has no daylight saving time. */
const UTC_OFFSET_MS = 3 * 3_600_000;
const MARGIN_MS = 1000;

/** Waits for the next day if the current one ends within `durationMs`. */
export async function waitIfMidnightIsNear(durationMs: number): Promise<void> {
  const remainingMs = MILLISECONDS_PER_DAY - ((Date.now() + UTC_OFFSET_MS) % MILLISECONDS_PER_DAY);
  if (remainingMs <= durationMs + MARGIN_MS) await setTimeout(remainingMs + MARGIN_MS);
}
