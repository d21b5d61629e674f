import type { Logger } from 'pino';
import { getDatabaseError } from '../db/sqlHelpers.js';
import { ApiError } from './apiError.js';

/** SQLSTATEs for values that pass a schema but that PostgreSQL cannot store. */
const UNSTORABLE_VALUE_REASONS: Record<string, string> = {
  '22003': 'A number is out of range',
  '22008': 'A date is out of range',
  '22021': 'Text contains a NUL character',
  '22P05': 'Text contains a NUL character',
};

/** Converts anything thrown into a response for the client, and logs unexpected errors. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const reason = UNSTORABLE_VALUE_REASONS[getDatabaseError(error)?.code ?? ''];
  if (reason) return new ApiError('invalidRequest', { reason });

  logger.error({ err: error }, 'Unhandled error');
  return new ApiError('internalError');
}
