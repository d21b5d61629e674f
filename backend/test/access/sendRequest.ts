import { io } from 'socket.io-client';
import type { SampleRequest } from '../../dev/sampleRequests/sampleRequest.js';
import { ApiError } from '../../src/errors/apiError.js';
import type { Operation } from './operations.js';

export interface Reply {
  status: number;
  text: string;
}

export function isSuccess({ status }: Reply): boolean {
  return status < 300;
}

function toFieldText(value: unknown): string {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

function listTextFields(fields: object | undefined): [string, string][] {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, toFieldText(value)]);
}

function encodeBody({ body, file }: SampleRequest): FormData | Blob | undefined {
  if (!file) {
    return body === undefined
      ? body
      : new Blob([JSON.stringify(body)], { type: 'application/json' });
  }
  const form = new FormData();
  for (const [name, text] of listTextFields(body)) form.set(name, text);
  form.set('file', new Blob([file.bytes]), file.name);
  return form;
}

export function buildHttpRequest(
  serverUrl: string,
  operation: Operation,
  request: SampleRequest,
): Request {
  const path = operation.path.replaceAll(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(toFieldText(request.params[name] ?? null)),
  );
  return new Request(`${serverUrl}${path}?${new URLSearchParams(listTextFields(request.query))}`, {
    method: operation.method,
    headers: request.caller ? { Authorization: `Bearer ${request.caller.accessToken}` } : {},
    body: encodeBody(request),
  });
}

async function fetchReply(httpRequest: Request): Promise<Reply> {
  const response = await fetch(httpRequest);
  return { status: response.status, text: await response.text() };
}

/** The reply has the HTTP status of the acknowledgement's error code. */
async function emitEvent(
  serverUrl: string,
  eventName: string,
  { caller, body }: SampleRequest,
): Promise<Reply> {
  const auth = { token: caller?.accessToken };
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth,
    reconnection: false,
    forceNew: true,
  });
  const acknowledgement = await new Promise<{ error?: { code } }>((resolve, reject) => {
    socket.once('connect_error', ({ message }) => resolve({ error: { code: message } }));
    socket.emitWithAck(eventName, body).then(resolve, reject);
  }).finally(() => socket.close());

  const { error } = acknowledgement;
  return {
    status: error ? new ApiError(error.code).status : 200,
    text: JSON.stringify(acknowledgement),
  };
}

export function sendRequest(
  serverUrl: string,
  operation: Operation,
  request: SampleRequest,
): Promise<Reply> {
  return operation.method === 'EMIT'
    ? emitEvent(serverUrl, operation.id, request)
    : fetchReply(buildHttpRequest(serverUrl, operation, request));
}

/** Sends `httpRequest` with its encoded body replaced by the result of `corruptBody`. */
export async function sendCorruptedRequest(
  httpRequest: Request,
  corruptBody: (body: Buffer) => Buffer,
): Promise<Reply> {
  const { url, method, headers } = httpRequest;
  const body = corruptBody(Buffer.from(await httpRequest.arrayBuffer()));
  return fetchReply(new Request(url, { method, headers, body }));
}
