import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { setOffline } from './support/network';
import { listStorageKeys, openSettings } from './support/settings';
import { signIn, submitSignInForm } from './support/signIn';

test('language and theme survive a relaunch, and the server learns the language once online', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.admin);
  await openSettings(page);
  await setOffline(page, true);

  await page.getByRole('tab', { name: 'Koyu' }).click();
  await page.getByRole('tab', { name: 'English' }).click();
  await page.reload();
  const languageResponse = page.waitForResponse(`${API_URL}/me/language`);
  await getButton(page, 'Settings').click();
  await setOffline(page, false);

  await expect(getButton(page, /^Profile/)).toHaveCSS('background-color', 'rgb(31, 31, 31)');
  expect(await (await languageResponse).json()).toMatchObject({ language: 'en' });
});

test('a notification toggle is saved, and says so when it cannot be', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.teacher);
  const radarSwitch = page.getByRole('switch', { name: 'Radar' });
  await openSettings(page, /Hangi bildirimler/);
  await Promise.all([
    page.waitForResponse(`${API_URL}/me/notification-settings`),
    radarSwitch.click(),
  ]);
  await page.reload();
  await openSettings(page, /Hangi bildirimler/);
  await expect(radarSwitch).not.toBeChecked();

  await setOffline(page, true);
  await radarSwitch.click();

  await expect(page.getByText('Sunucuya ulaşılamıyor')).toBeVisible();
  await expect(radarSwitch).not.toBeChecked();
});

test('changing the password needs the current one and signs out the other phone', async ({
  school,
  openApp,
}) => {
  const newPassword = 'yeni şifrem 42';
  const otherPhone = await openApp(school.parent);
  const page = await openApp(school.parent);
  await openSettings(page, /Şifre değiştir/);
  await getField(page, 'Şimdiki şifre').fill('incorrect');
  await getField(page, 'Yeni şifre').fill(newPassword);
  await getField(page, 'Yeni şifre (tekrar)').fill(newPassword);
  await getButton(page, 'Şifreyi değiştir').click();
  await expect(page.getByText('Şifre hatalı')).toBeVisible();

  await getField(page, 'Şimdiki şifre').fill(school.parent.password);
  await getButton(page, 'Şifreyi değiştir').click();

  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await expect(otherPhone.getByText('için oturum sona erdi')).toBeVisible();
  await signIn(otherPhone, { ...school.parent, password: newPassword });
});

test('a deleted account leaves nothing on the phone and cannot sign in', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.student);
  await openSettings(page, /Hesabı sil/);
  await expect(page.getByText('Ses kayıtların')).toBeVisible();

  await getButton(page, 'Devam et').click();
  await getField(page, 'Şifre').fill(school.student.password);
  await getButton(page, 'Hesabı kalıcı olarak sil').click();
  await getButton(page, 'Sil').click();

  await submitSignInForm(page, school.student);
  await expect(page.getByText('kullanıcı adı ya da şifre hatalı')).toBeVisible();
  await expect(page.getByText(school.student.displayName)).toBeHidden();
  expect(await listStorageKeys(page, school.student.userId)).toEqual([]);
});
