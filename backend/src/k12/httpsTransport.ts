import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { request, type Agent } from 'node:https';
import { setTimeout as delay } from 'node:timers/promises';
import { K12Error } from './k12Client.js';

const MAX_RATE_LIMIT_RETRY_COUNT = 3;
const DEFAULT_RETRY_AFTER_SEC = 2;
const MAX_RETRY_AFTER_SEC = 60;

export interface HttpsRequest {
  url: URL;
  headers: Record<string, string>;
  /** Makes the request a POST. */
  body?: string;
}

export interface HttpsResponse {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

export type SendRequest = (request: HttpsRequest) => Promise<HttpsResponse>;

interface TransportOptions {
  agent: Agent | undefined;
  signal: AbortSignal;
  /** How long the server may stay silent within one request. */
  idleTimeoutMs: number;
  maxResponseBytes: number;
  maxTotalBytes: number;
}

/**
 * Creates the sender for one sync. It follows no redirect, waits as a 429 response asks, and
 * fails only with K12Error.
 */
export function createHttpsTransport(options: TransportOptions): SendRequest {
  const { agent, idleTimeoutMs, maxResponseBytes, maxTotalBytes } = options;
  const idleController = new AbortController();
  const signal = AbortSignal.any([options.signal, idleController.signal]);
  let totalBytes = 0;

  async function readBody(response: IncomingMessage): Promise<string> {
    const chunks: Buffer[] = [];
    let responseBytes = 0;
    for await (const chunk of response as AsyncIterable<Buffer>) {
      responseBytes += chunk.length;
      totalBytes += chunk.length;
      if (responseBytes > maxResponseBytes || totalBytes > maxTotalBytes) {
        throw new K12Error(
          'k12RosterTooLarge',
          `Exceeded maxResponseBytes ${maxResponseBytes} or maxTotalBytes ${maxTotalBytes}`,
        );
      }
      chunks.push(chunk);
    }
    return new TextDecoder().decode(Buffer.concat(chunks));
  }

  async function sendOnce({ url, headers, body }: HttpsRequest): Promise<HttpsResponse> {
    const method = body === undefined ? 'GET' : 'POST';
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(url, { method, headers, agent, signal, timeout: idleTimeoutMs }, resolve)
        .on('timeout', () => idleController.abort())
        .on('error', reject)
        .end(body);
    });
    return {
      status: response.statusCode ?? 0,
      headers: response.headers,
      body: await readBody(response),
    };
  }

  async function sendWithRetries(httpsRequest: HttpsRequest): Promise<HttpsResponse> {
    for (let retryCount = 0; ; retryCount++) {
      const response = await sendOnce(httpsRequest);
      if (response.status !== 429) return response;
      const retryAfter = response.headers['retry-after'] ?? '';
      const delaySec = /^\d+$/.test(retryAfter)
        ? Number(retryAfter)
        : DEFAULT_RETRY_AFTER_SEC * 2 ** retryCount;
      if (retryCount === MAX_RATE_LIMIT_RETRY_COUNT || delaySec > MAX_RETRY_AFTER_SEC) {
        throw new K12Error('k12RateLimited', `${httpsRequest.url.pathname} returned status 429`);
      }
      await delay(delaySec * 1000, undefined, { signal });
    }
  }

  return async (httpsRequest) => {
    try {
      return await sendWithRetries(httpsRequest);
    } catch (error) {
      if (error instanceof K12Error) throw error;
      const code = signal.aborted ? 'k12Timeout' : 'k12Unreachable';
      throw new K12Error(code, `The request to ${httpsRequest.url.host} did not complete`, {
        cause: error,
      });
    }
  };
}
