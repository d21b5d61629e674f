import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../roster/limits.js';

const MAX_ASSIGNMENT_COUNT = 1_000;

/** One line of text with single spaces, as the roster readers produce it. */
export function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.normalize().replaceAll(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength);
}

export const personNameSchema = createLineSchema(MAX_NAME_LENGTH);
export const assignedIdsSchema = z.array(z.uuid()).max(MAX_ASSIGNMENT_COUNT);
