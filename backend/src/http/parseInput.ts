import { z } from 'zod';
import { ApiError } from '../errors/apiError.js';

const MAX_REASON_LENGTH = 1000;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const reason = z.prettifyError(result.error).slice(0, MAX_REASON_LENGTH);
    throw new ApiError('invalidRequest', { reason });
  }
  return result.data;
}
