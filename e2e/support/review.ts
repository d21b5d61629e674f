import type { Locator, Page } from '@playwright/test';

import { getButton, getTab } from './locators';

export function getQueueTab(page: Page): Locator {
  return getTab(page, /^Okumalar/);
}

/** A row of the queue or of the graded list. */
export function getQueueRow(page: Page, studentName: string): Locator {
  return getButton(page, new RegExp(`${studentName} .+ · `));
}

export async function openClassHome(page: Page, className = '5/A'): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`${className}.*öğrenci`, 'i') }).click();
}
