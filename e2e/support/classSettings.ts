import type { Page } from '@playwright/test';

import { getButton } from './locators';
import { openClassHome } from './review';

export async function openClassSettings(page: Page): Promise<void> {
  await openClassHome(page);
  await getButton(page, /Sınıf ayarları/).click();
}

export async function openPlanItemSettings(page: Page): Promise<void> {
  await openClassSettings(page);
  await getButton(page, /İhlâs Suresi/).click();
}

/** `label` is the surah's number and name: `103. Asr`. */
export async function selectSurah(page: Page, label: string): Promise<void> {
  await getButton(page, /^Sure(?! ya da)/).click();
  await page.getByRole('searchbox').fill(label);
  await page.getByRole('radio', { name: label }).click();
}

/** Opens the list of surahs to add, and rests the pointer on it once the sheet has stopped moving. */
export async function openSurahList(page: Page): Promise<void> {
  await openClassSettings(page);
  await getButton(page, 'Ezber ekle').click();
  await getButton(page, /Sure ya da ayet/).click();
  await getButton(page, /^Sure(?! ya da)/).click();
  await page.getByRole('radio', { name: '2. Bakara' }).hover();
}
