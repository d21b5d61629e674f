import type { Schemas } from './types';

/** `networkUnavailable` and `unknownError` originate in the client. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'networkUnavailable' | 'unknownError';

type ErrorResponse = Schemas['ErrorResponse'];

interface ApiErrorOptions {
  status?: number;
  details?: ErrorResponse['details'];
  cause?: unknown;
}

const RETRYABLE_CODES: ApiErrorCode[] = [
  'networkUnavailable',
  'rateLimited',
  'internalError',
  'serviceUnavailable',
];

/** The only error type that requests, uploads, downloads and socket calls reject with. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when there was no HTTP response. */
  readonly status: number | null;
  readonly details: ErrorResponse['details'];

  constructor(code: ApiErrorCode, message: string = code, options: ApiErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.status = options.status ?? null;
    this.details = options.details;
  }

  /** Whether the same request can succeed later, as opposed to a permanent refusal. */
  get isRetryable(): boolean {
    return RETRYABLE_CODES.includes(this.code);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

function parseErrorResponse(body: string): ErrorResponse | null {
  try {
    const parsed = JSON.parse(body) as ErrorResponse | null;
    return typeof parsed?.code === 'string' && typeof parsed.message === 'string' ? parsed : null;
  } catch {
    return null;
  }
}

/**
 * A `body` that is not an `ErrorResponse` comes from a proxy or a captive portal, so the request
 * never reached the server. Only a proxy's size limit is permanent.
 */
export function createResponseError(status: number, body: string): ApiError {
  const response = parseErrorResponse(body);
  if (response) {
    return new ApiError(response.code, response.message, { status, details: response.details });
  }
  const code = status === 413 ? 'bodyTooLarge' : 'networkUnavailable';
  return new ApiError(code, `Unexpected response body with HTTP status ${status}`, { status });
}
