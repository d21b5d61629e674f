import type { Page } from '@playwright/test';

import type { RunDevAction, School } from './fixtures';
import { getButton, getField } from './locators';

interface Slip {
  role: string;
  displayName: string;
  institutionCode: string;
  pin: string;
}

export const NEW_PASSWORD = 'yeni-şifre-2027';

/** Adds an unregistered student to the school's class, with their own or a parent's PIN. */
export async function createStudentSlip(
  runDevAction: RunDevAction,
  { institutionId, institutionCode, classId }: School,
  { role = 'student', displayName = 'İrem Işık', ageDays = 0 } = {},
): Promise<Slip & { studentId: string }> {
  const studentId = await runDevAction<string>('insertRosterStudent', {
    institutionId,
    classId,
    displayName,
  });
  const pin = await runDevAction<string>('insertPin', {
    institutionId,
    type: role,
    studentId,
    ageDays,
  });
  return { role, displayName, institutionCode, pin, studentId };
}

/** Six digits that differ from `pin`, and differ for each `offset`. */
export function getWrongPin(pin: string, offset = 1): string {
  return String((Number(pin) + offset) % 1_000_000).padStart(6, '0');
}

/** Goes from the sign-in screen to the step after the school code. */
export async function startRegistration(page: Page, institutionCode: string): Promise<void> {
  await getField(page, 'Okul kodu').fill(institutionCode);
  await getButton(page, 'PIN ile kayıt ol').click();
  await getButton(page, 'Devam et').click();
}

export async function submitSlipName(page: Page, slipName: string): Promise<void> {
  await getField(page, 'Kâğıttaki ad soyad').fill(slipName);
  await getButton(page, 'Devam et').click();
}

export async function submitPin(page: Page, pin: string): Promise<void> {
  await getField(page, "Kayıt PIN'i").fill(pin);
  const response = page.waitForResponse(/\/auth\/check-pin$/);
  await getButton(page, 'Devam et').click();
  await response;
}

export async function submitAccount(page: Page, username: string): Promise<void> {
  await getField(page, 'Kullanıcı adı').fill(username);
  await getField(page, 'Şifre').fill(NEW_PASSWORD);
  await getButton(page, 'Kayıt ol').click();
}

export async function registerWithSlip(page: Page, slip: Slip, username: string): Promise<void> {
  await startRegistration(page, slip.institutionCode);
  await submitPin(page, slip.pin);
  if (slip.role === 'parent') await getField(page, 'Adınız ve soyadınız').fill('Hatice Işık');
  await submitAccount(page, username);
}

/** Reads the slips of an exported PIN sheet with the browser's HTML parser. */
export function parseSlips(page: Page, html: Buffer): Promise<Slip[]> {
  return page.evaluate((text) => {
    const sheet = new DOMParser().parseFromString(text, 'text/html');
    return Array.from(sheet.querySelectorAll('article'), (slip) => ({
      role: slip.dataset.role!,
      displayName: slip.querySelector('h2')!.textContent,
      institutionCode: slip.querySelector('.code b')!.textContent,
      pin: slip.querySelector('.pin b')!.textContent,
    }));
  }, html.toString());
}
