import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { signIn } from '../support/signIn';
import { captureScreen } from './captureScreen';

test('a rendering error', async ({ school, openApp }) => {
  const page = await openApp();
  // The home screen throws while it renders a response that lacks every field.
  await page.route(`${API_URL}/showcase`, (route) => route.fulfill({ json: {} }));
  await signIn(page, school.student);

  await expect(getButton(page, 'Yeniden başlat')).toBeVisible();
  await captureScreen(page, 'recovery');
});
