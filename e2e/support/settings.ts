import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';
import { getButton, goBack } from './locators';
import { setOffline } from './network';
import { openRecite, recordAndSend } from './recite';
import { signIn, type Credentials } from './signIn';

export function getLockPrompt(page: Page): Locator {
  return page.getByRole('heading', { name: "Kilit PIN'i" });
}

/** From a home screen, opens Settings and optionally one of its rows. */
export async function openSettings(page: Page, rowName?: string | RegExp): Promise<void> {
  await getButton(page, 'Ayarlar').click();
  if (rowName) await getButton(page, rowName).click();
}

export async function enterLockPin(page: Page, pin: string): Promise<void> {
  await expect(page.getByRole('img', { name: '4 haneden 0 tanesi girildi' })).toBeVisible();
  for (const digit of pin) await getButton(page, digit).click();
}

/** Starts and ends on a home screen. */
export async function enableLock(page: Page, pin: string): Promise<void> {
  await openSettings(page, /Uygulama kilidi/);
  await page.getByRole('switch').click();
  await enterLockPin(page, pin);
  await enterLockPin(page, pin);
  await expect(page.getByRole('switch')).toBeChecked();
  await goBack(page, 2);
}

/** From a home screen, signs another account in and opens its home. */
export async function addAccount(page: Page, credentials: Credentials): Promise<void> {
  await getButton(page, 'Hesap değiştir').click();
  await getButton(page, 'Hesap ekle').click();
  await signIn(page, credentials);
}

/** From a home screen, opens the PIN or password prompt of a stored account. */
export async function selectAccount(page: Page, displayName: string): Promise<void> {
  await getButton(page, 'Hesap değiştir').click();
  await page.getByRole('dialog').getByRole('button', { name: displayName }).click();
}

/** react-native-web derives `AppState` from the document's visibility. */
export async function leaveAndReturn(page: Page): Promise<void> {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: '${visibilityState}', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    `);
  }
}

export async function listStorageKeys(page: Page, userId: string): Promise<string[]> {
  const keys = await page.evaluate<string[]>('Object.keys(localStorage)');
  return keys.filter((key) => key.includes(userId));
}

/** Ends on the home screen, still offline. */
export async function queueRecordingOffline(page: Page): Promise<void> {
  await openRecite(page);
  await setOffline(page, true);
  await recordAndSend(page);
  await page.waitForFunction(`Object.keys(localStorage).join().includes('.recordings.')`);
  await page.reload();
}
