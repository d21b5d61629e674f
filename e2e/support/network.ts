import type { Page, Route } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

type RestoreRequests = () => Promise<void>;

async function interceptRequests(
  page: Page,
  pathPattern: RegExp,
  handler: (route: Route) => unknown,
): Promise<RestoreRequests> {
  const matchesUrl = (url: URL) => url.origin === API_URL && pathPattern.test(url.pathname);
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}

function respondWithServerError(route: Route): Promise<void> {
  return route.fulfill({
    status: 500,
    json: { code: 'internalError', message: 'Simulated error' },
  });
}

/** Answers API requests whose path matches `pathPattern` with status 500 until restored. */
export function failRequests(page: Page, pathPattern: RegExp): Promise<RestoreRequests> {
  return interceptRequests(page, pathPattern, respondWithServerError);
}

/** Keeps API requests whose path matches `pathPattern` pending. Restoring sends them on. */
export async function suspendRequests(page: Page, pathPattern: RegExp): Promise<RestoreRequests> {
  const pendingRoutes: Route[] = [];
  let isSuspended = true;
  await interceptRequests(page, pathPattern, (route) =>
    isSuspended ? pendingRoutes.push(route) : route.fallback(),
  );
  return async () => {
    isSuspended = false;
    await Promise.all(pendingRoutes.map((route) => route.fallback()));
  };
}

async function serveWhileOffline(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** The app's own files stay available as on a phone, so `page.reload()` is an offline launch. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) {
    await page.route(`${PREVIEW_URL}/**`, serveWhileOffline);
    // Chromium treats a page served by a route as public and would block its requests to localhost.
    await page.context().grantPermissions(['local-network-access']);
  }
  await page.context().setOffline(isOffline);
}
