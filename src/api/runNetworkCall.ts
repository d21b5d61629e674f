import { ApiError } from './ApiError';

interface NetworkCallOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Aborts `call` after `timeoutMs` or when `signal` aborts. Every failure that is not already an
 * `ApiError` becomes `networkUnavailable`.
 */
export async function runNetworkCall<Result>(
  call: (signal: AbortSignal) => Promise<Result>,
  { timeoutMs, signal }: NetworkCallOptions,
): Promise<Result> {
  const controller = new AbortController();
  const abortCall = () => controller.abort();
  const timer = setTimeout(abortCall, timeoutMs);
  signal?.addEventListener('abort', abortCall);
  if (signal?.aborted) abortCall();

  try {
    return await call(controller.signal);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('networkUnavailable', 'No response from the server', { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortCall);
  }
}
