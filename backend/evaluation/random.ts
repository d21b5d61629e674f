import { createHash } from 'node:crypto';

/** Returns numbers in [0, 1). */
export type Random = () => number;

/** A linear congruential generator, so that every run makes the same trials. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function drawIndex(random: Random, length: number): number {
  return Math.floor(random() * length);
}

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[drawIndex(random, items.length)]!;
}
