import { expect, type Page } from '@playwright/test';

import { getButton, getField } from './locators';

export interface Credentials {
  institutionCode: string;
  username: string;
  password: string;
}

/** Fills in and submits the sign-in screen without waiting for the outcome. */
export async function submitSignInForm(page: Page, credentials: Credentials): Promise<void> {
  await getField(page, 'Okul kodu').fill(credentials.institutionCode);
  await getField(page, 'Kullanıcı adı').fill(credentials.username);
  await getField(page, 'Şifre').fill(credentials.password);
  await getButton(page, 'Giriş yap').click();
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await submitSignInForm(page, credentials);
  await expect(getField(page, 'Şifre')).toBeHidden();
}
