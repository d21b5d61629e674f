import { hash } from 'node:crypto';

/** A number in [0, 1) that depends only on `seed`, so every demo school gets the same history. */
export function drawFraction(seed: string): number {
  return hash('sha1', seed, 'buffer').readUInt32BE() / 2 ** 32;
}

export function drawItem<Items extends readonly [unknown, ...unknown[]]>(
  seed: string,
  items: Items,
): Items[number] {
  return items[Math.floor(drawFraction(seed) * items.length)] ?? items[0];
}
