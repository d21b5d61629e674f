import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';

import { ApiError, createResponseError } from './ApiError';
import { runNetworkCall } from './runNetworkCall';
import type { TokenManager } from './TokenManager';
import type { ApiPaths } from './types';

/** Calls JSON routes. A failure rejects with an `ApiError`; the result's `error` is never set. */
export type ApiClient = Client<ApiPaths>;

export const READ_TIMEOUT_MS = 15_000;
/** Covers the slowest write, the import of a full roster. */
const WRITE_TIMEOUT_MS = 60_000;

function sendRequest(request: Request): Promise<Response> {
  const timeoutMs = request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  return runNetworkCall(
    async (signal) => {
      const response = await fetch(request, { signal });
      // The body is read here so that the timeout also covers a response that stalls midway.
      const body = await response.text();
      const isJson = response.headers.get('Content-Type')?.includes('json');
      if (!response.ok || (body && !isJson)) throw createResponseError(response.status, body);
      return new Response(body || null, { status: response.status });
    },
    { timeoutMs, signal: request.signal },
  );
}

export function createPublicClient(baseUrl: string): ApiClient {
  return createClient<ApiPaths>({ baseUrl, fetch: sendRequest });
}

export function createUserClient(baseUrl: string, tokenManager: TokenManager): ApiClient {
  async function sendAuthorizedRequest(request: Request): Promise<Response> {
    if (request.method !== 'GET' && !onlineManager.isOnline()) {
      throw new ApiError('networkUnavailable', `${request.method} was not sent while offline`);
    }
    return tokenManager.runAuthorized((accessToken) => {
      // A body can be sent only once, and React Native's Request has no `body` property to copy.
      const attempt = request.clone();
      attempt.headers.set('Authorization', `Bearer ${accessToken}`);
      return sendRequest(attempt);
    });
  }

  return createClient<ApiPaths>({ baseUrl, fetch: sendAuthorizedRequest });
}

/** Returns the response body of a direct client call: `await getData(client.GET('/me'))`. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new ApiError('unknownError', 'Expected a response body');
  return data;
}
