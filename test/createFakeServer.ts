import { onlineManager } from '@tanstack/react-query';

export interface RecordedRequest {
  /** Method and path, for example `POST /auth/login`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  accessToken: string | undefined;
}

type RouteHandler = (request: RecordedRequest) => unknown;

/** Maps a route to a JSON body, or to a handler. Null and undefined answer with status 204. */
export type Routes = Record<string, RouteHandler | object | null>;

function createJsonResponse(status: number, body: unknown) {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

/** A handler that answers with the server's error format. */
export function refuseWith(status: number, code: string, details?: object) {
  return () => createJsonResponse(status, { code, message: code, details });
}

/** Replaces the global `fetch`. A test can change `routes` later. Other routes answer 404. */
export function createFakeServer(initialRoutes: Routes = {}) {
  const routes = { ...initialRoutes };
  const requests: RecordedRequest[] = [];

  globalThis.fetch = async (input) => {
    if (!onlineManager.isOnline()) throw new TypeError('Network request failed');
    const request = input as Request;
    const url = new URL(request.url);
    const bodyText = await request.text();
    const recordedRequest: RecordedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      accessToken: request.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    requests.push(recordedRequest);

    const { [recordedRequest.route]: handler = refuseWith(404, 'notFound') } = routes;
    const result = typeof handler === 'function' ? await handler(recordedRequest) : handler;
    if (result instanceof Response) return result;
    return result ? createJsonResponse(200, result) : new Response(null, { status: 204 });
  };

  return {
    routes,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
