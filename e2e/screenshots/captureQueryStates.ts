import { expect, type Page } from '@playwright/test';

import { getButton } from '../support/locators';
import { failRequests, setOffline, suspendRequests } from '../support/network';
import { captureScreen } from './captureScreen';

interface QueryScreen {
  /** Matches the path of the API request that the screen waits for. */
  pathPattern: RegExp;
  /** Navigates to the screen for the first time, so that it has no cached data. */
  openScreen: () => Promise<unknown>;
}

/** Captures `NAME-loading`, `NAME-error` and `NAME-offline`, and then lets the screen load. */
export async function captureQueryStates(
  page: Page,
  name: string,
  { pathPattern, openScreen }: QueryScreen,
): Promise<void> {
  const retryButton = getButton(page, 'Tekrar dene').first();
  const stopFailingRequests = await failRequests(page, pathPattern);
  const resumeRequests = await suspendRequests(page, pathPattern);

  await openScreen();
  await captureScreen(page, `${name}-loading`);

  await resumeRequests();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await setOffline(page, true);
  await captureScreen(page, `${name}-offline`);

  await stopFailingRequests();
  await setOffline(page, false);
  await expect(retryButton).toBeHidden();
}

/**
 * Captures `NAME-offline` of an open screen that shares the query of the screen before it. Such a
 * screen always has cached data, so it has no loading or error state.
 */
export async function captureCachedOffline(page: Page, name: string): Promise<void> {
  await setOffline(page, true);
  await captureScreen(page, `${name}-offline`);
  await setOffline(page, false);
}
