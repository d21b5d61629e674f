import { z } from 'zod';

/** The `search` parameter of every list. An empty one matches all rows. */
export const searchTextSchema = z.string().trim().max(100).default('');

/** One line of text with single spaces, as the roster readers produce it. */
export function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.normalize().replaceAll(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength);
}
