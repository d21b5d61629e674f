import { expect, type Page } from '@playwright/test';

export interface Credentials {
  institutionCode: string;
  username: string;
  password: string;
}

/** Fills in and submits the sign-in screen without waiting for the outcome. */
export async function submitSignInForm(page: Page, credentials: Credentials): Promise<void> {
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await getField('Okul kodu').fill(credentials.institutionCode);
  await getField('Kullanıcı adı').fill(credentials.username);
  await getField('Şifre').fill(credentials.password);
  await page.getByRole('button', { name: 'Giriş yap', exact: true }).click();
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await submitSignInForm(page, credentials);
  await expect(page.getByRole('textbox', { name: 'Şifre', exact: true })).toBeHidden();
}
