import { z } from 'zod';
import { ApiError, errorResponseSchema } from '../errors/apiError.js';

const MAX_REASON_LENGTH = 1000;

/** A maximum whose message is an error code, as in `.max(200, 'pageTooLarge')`, refuses with it. */
function toRefusal(error: z.ZodError): ApiError {
  for (const issue of error.issues) {
    const { data: code } = errorResponseSchema.shape.code.safeParse(issue.message);
    if (code && issue.code === 'too_big')
      return new ApiError(code, { limit: Number(issue.maximum) });
  }
  const reason = z.prettifyError(error).slice(0, MAX_REASON_LENGTH);
  return new ApiError('invalidRequest', { reason });
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw toRefusal(result.error);
  return result.data;
}
