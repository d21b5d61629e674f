import { Agent, request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { ErrorResponse } from '../../src/errors/apiError.js';
import type { Person } from '../fixtures/people.js';

export interface EncodedRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer | string | undefined;
}

interface Upload {
  method: string;
  path: string;
  caller: Person;
  fields?: Record<string, string>;
}

function buildHeaders(caller: Person, contentType: string): Record<string, string> {
  return { Authorization: `Bearer ${caller.accessToken}`, 'Content-Type': contentType };
}

export function encodeJson(caller: Person, path: string, body?: object): EncodedRequest {
  const headers = buildHeaders(caller, 'application/json');
  return { method: body ? 'POST' : 'GET', path, headers, body: JSON.stringify(body) };
}

export async function encodeUpload(
  { method, path, caller, fields = {} }: Upload,
  bytes: Uint8Array,
): Promise<EncodedRequest> {
  const form = new FormData();
  for (const [name, text] of Object.entries(fields)) form.set(name, text);
  form.set('file', new Blob([Buffer.from(bytes)]), 'upload');

  const encodedForm = new Response(form);
  const headers = buildHeaders(caller, encodedForm.headers.get('Content-Type') ?? '');
  return { method, path, headers, body: Buffer.from(await encodedForm.arrayBuffer()) };
}

/** The same request without Content-Length. */
export function toChunkedRequest(encoded: EncodedRequest): EncodedRequest {
  return { ...encoded, headers: { ...encoded.headers, 'Transfer-Encoding': 'chunked' } };
}

/** Opens a new connection, because a pooled one can time out while a large body is encoded. */
export async function fetchRefusal(
  serverUrl: string,
  { path, body, ...options }: EncodedRequest,
): Promise<ErrorResponse> {
  const agent = new Agent({ keepAlive: true });
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(serverUrl + path, { ...options, agent }, resolve)
        .on('error', reject)
        .end(body);
    });
    return (await json(response)) as ErrorResponse;
  } finally {
    agent.destroy();
  }
}
