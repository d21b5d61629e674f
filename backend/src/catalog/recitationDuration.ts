/** The longest recording that the server accepts, and therefore the longest plan item. */
export const MAX_ITEM_DURATION_SEC = 300;

// A child's unhurried pace, with a breath after each line. See docs/content.md.
const SECONDS_PER_LETTER = 0.4;
const SECONDS_PER_LINE = 1.5;

/** Estimates the whole seconds that a child needs to recite `text`. */
export function estimateDurationSec(text: string): number {
  let durationSec = 0;
  for (const line of text.split('\n')) {
    const letterCount = line.match(/\p{Letter}/gu)?.length ?? 0;
    if (letterCount > 0)
      durationSec += Math.round(letterCount * SECONDS_PER_LETTER + SECONDS_PER_LINE);
  }
  return durationSec;
}
