import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { setOffline } from '../support/network';
import { submitSignInForm } from '../support/signIn';
import { captureScreen } from './captureScreen';

test('sign-in', async ({ openApp, school, request }) => {
  const page = await openApp();
  const submitButton = getButton(page, 'Giriş yap');
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'sign-in');

  await captureScreen(page, 'sign-in-invalid', { trigger: submitButton });

  await setOffline(page, true);
  await submitSignInForm(page, school.student);
  await expect(page.getByText('Sunucuya ulaşılamıyor')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await setOffline(page, false);
  const loginResponse = page.waitForResponse(`${API_URL}/auth/login`);
  await page.getByRole('button', { name: 'Tekrar dene' }).click();
  const { refreshToken } = await (await loginResponse).json();
  await expect(page.getByRole('tab', { name: 'Vitrin' })).toBeVisible();
  await captureScreen(page, 'sign-in-first-home');

  await request.post(`${API_URL}/auth/logout`, { data: { refreshToken } });
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'sign-in-session-expired');
});
