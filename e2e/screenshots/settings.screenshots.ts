import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton, getField, goBack } from '../support/locators';
import { insertClassmate } from '../support/schoolData';
import {
  addAccount,
  enterLockPin,
  getLockPrompt,
  leaveAndReturn,
  openSettings,
  queueRecordingOffline,
} from '../support/settings';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

test("a student's settings", async ({ school, openApp }) => {
  const page = await openApp(school.student);
  await openSettings(page);
  await captureScreen(page, 'settings', { height: 1300 });

  await captureQueryStates(page, 'notification-settings', {
    pathPattern: /^\/me\/profile$/,
    openScreen: () => getButton(page, /Hangi bildirimler/).click(),
  });
  await captureScreen(page, 'notification-settings');
  await goBack(page);

  await captureQueryStates(page, 'password-resets', {
    pathPattern: /^\/me\/password-resets$/,
    openScreen: () => getButton(page, /Şifre sıfırlamaları/).click(),
  });
  await captureScreen(page, 'password-resets-empty');
  await goBack(page);

  for (const [name, rowName] of [
    ['profile-student', /^Profil/],
    ['privacy-student', /Kim neyi görür/],
    ['about', /Hakkında/],
  ] as const) {
    await getButton(page, rowName).click();
    await captureScreen(page, name);
    await goBack(page);
  }
});

test('password and deletion', async ({ school, openApp }) => {
  const page = await openApp(school.student);
  await captureQueryStates(page, 'deletion', {
    pathPattern: /^\/me\/profile$/,
    openScreen: () => openSettings(page, /Hesabı sil/),
  });
  await expect(getButton(page, 'Devam et')).toBeVisible();
  await captureScreen(page, 'deletion-summary');
  await getButton(page, 'Devam et').click();
  await getField(page, 'Şifre').fill('incorrect');
  await captureScreen(page, 'deletion-confirmation', {
    trigger: getButton(page, 'Hesabı kalıcı olarak sil'),
  });
  await getButton(page, 'Sil').click();
  await expect(page.getByText('Şifre hatalı')).toBeVisible();
  await captureScreen(page, 'deletion-password');
  await goBack(page);

  await getButton(page, /Şifre değiştir/).click();
  await getField(page, 'Şimdiki şifre').fill(school.student.password);
  await getField(page, 'Yeni şifre').fill('yeni şifrem 42');
  await captureScreen(page, 'change-password', { trigger: getButton(page, 'Şifreyi değiştir') });
});

test("adults' settings", async ({ school, openApp, callApi, request }) => {
  const issueResetPin = () =>
    callApi<{ pin: string }>(school.admin, 'POST', `/users/${school.parent.userId}/reset-pins`);
  const { pin } = await issueResetPin();
  await request.post(`${API_URL}/auth/reset-password`, { data: { ...school.parent, pin } });
  await issueResetPin();
  const page = await openApp(school.parent);
  await openSettings(page, /Şifre sıfırlamaları/);
  await expect(page.getByText('PIN kullanılmadı')).toBeVisible();
  await captureScreen(page, 'password-resets');
  await goBack(page);
  await captureQueryStates(page, 'profile', {
    pathPattern: /^\/me\/profile$/,
    openScreen: () => getButton(page, /^Profil/).click(),
  });
  await expect(page.getByRole('heading', { name: 'Çocuklarım' })).toBeVisible();
  await captureScreen(page, 'profile-parent');
  await getButton(page, 'Adı düzenle').click();
  await captureScreen(page, 'profile-name');

  const adminPage = await openApp(school.admin);
  await openSettings(adminPage, /Hesabı sil/);
  await expect(adminPage.getByText('tek yöneticisi')).toBeVisible();
  await captureScreen(adminPage, 'deletion-last-admin');
});

test('app lock and accounts', async ({ school, openApp, runDevAction }) => {
  const displayName = 'Muhammed Abdurrahman Küçükosmanoğlu';
  const sibling = await insertClassmate(runDevAction, school, displayName);
  const page = await openApp(school.parent);
  await addAccount(page, sibling);
  await getButton(page, 'Hesap değiştir').click();
  await captureScreen(page, 'account-switcher');
  await getButton(page, /Ayşe Demir/).click();
  await captureScreen(page, 'account-password');
  await getButton(page, 'Kapat').click();

  await openSettings(page, /Uygulama kilidi/);
  await page.getByRole('switch').click();
  await enterLockPin(page, '1453');
  await captureScreen(page, 'lock-new-pin');
  await enterLockPin(page, '1453');
  await expect(page.getByRole('switch')).toBeChecked();
  await expect(page.getByText("Kilit PIN'i kaydedildi")).toBeHidden();
  await captureScreen(page, 'lock-settings');
  await leaveAndReturn(page);
  await enterLockPin(page, '1111');
  await captureScreen(page, 'lock');
  await getButton(page, "PIN'i unuttum").click();
  await captureScreen(page, 'lock-password');

  await getButton(page, 'Hesap değiştir').click();
  await captureScreen(page, 'sign-in-accounts');
  await getButton(page, /Muhammed/).click();
  await expect(getLockPrompt(page)).toBeVisible();
  await getButton(page, '1').click();
  await captureScreen(page, 'account-pin');
});

test('sign-out', async ({ school, openApp }) => {
  const page = await openApp(school.student);
  await queueRecordingOffline(page);
  await openSettings(page, /Çıkış yap/);
  await captureScreen(page, 'sign-out-unsent');
});
