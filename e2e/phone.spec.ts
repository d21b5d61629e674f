import { expect, test } from './support/fixtures';
import { attachIhlasAudio } from './support/ihlasAudio';
import { getButton, getField, goBack } from './support/locators';
import { openLibrary } from './support/materials';
import { setOffline } from './support/network';
import { openPractice } from './support/recite';
import { insertClassmate, setAnalyzerBehavior } from './support/schoolData';
import {
  addAccount,
  enableLock,
  enterLockPin,
  getLockPrompt,
  leaveAndReturn,
  listStorageKeys,
  openSettings,
  queueRecordingOffline,
  selectAccount,
} from './support/settings';
import { signIn } from './support/signIn';

test.beforeEach(async ({ school, runDevAction }) => {
  await setAnalyzerBehavior(runDevAction, school, { score: 60 });
});

test('the lock is asked at launch, and covers an open sheet and dialog on return', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.parent);
  await enableLock(page, '1453');

  await page.reload();
  await expect(getLockPrompt(page)).toBeVisible();
  await expect(page.getByText('Zeynep')).toHaveCount(0);
  await enterLockPin(page, '1453');
  await openSettings(page, /^Profil/);
  await getButton(page, 'Adı düzenle').click();
  await getField(page, 'Ad soyad').fill('Ayşe Kaya');
  await getButton(page, 'Kapat').click();
  await expect(getButton(page, 'Düzenlemeye dön')).toBeVisible();
  await leaveAndReturn(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await enterLockPin(page, '1453');
  await getButton(page, 'Düzenlemeye dön').click();
  await getButton(page, 'Kaydet').click();
  await expect(page.getByText('Ayşe Kaya').last()).toBeVisible();
});

test('five wrong PINs across a relaunch leave only the password, which removes the lock', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.student);
  await enableLock(page, '1453');
  await leaveAndReturn(page);

  for (const pin of ['1111', '2222', '3333']) await enterLockPin(page, pin);
  await expect(page.getByText('2 deneme kaldı')).toBeVisible();
  await page.reload();
  for (const pin of ['4444', '5555']) await enterLockPin(page, pin);
  await getField(page, 'Şifre').fill(school.student.password);
  await getButton(page, 'Hesabı aç').click();

  await openSettings(page);
  await expect(getButton(page, /Uygulama kilidi/)).toContainText('Kapalı');
});

test('a recording queued offline uploads under its child after a switch to a sibling', async ({
  school,
  openApp,
  runDevAction,
  callApi,
}) => {
  const sibling = await insertClassmate(runDevAction, school, 'Yusuf Demir');
  const page = await openApp(sibling);
  await enableLock(page, '1071');
  await addAccount(page, school.student);
  await queueRecordingOffline(page);

  await selectAccount(page, sibling.displayName);
  await enterLockPin(page, '1071');
  await expect(page.getByRole('heading', { name: 'Yusuf', exact: true })).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(() => callApi(school.student, 'GET', '/recitations'))
    .toMatchObject({ items: [{ planItemId: school.planItemId }] });
  expect(await callApi(sibling, 'GET', '/recitations')).toMatchObject({ items: [] });
});

test('an account without a lock asks for its password, also from the sign-in screen', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.parent);
  await addAccount(page, school.student);
  await openSettings(page, /Çıkış yap/);
  await page.getByRole('dialog').getByRole('button', { name: 'Çıkış yap' }).click();

  await getButton(page, /Ayşe Demir/).click();
  await page.getByRole('dialog').getByRole('textbox').fill(school.parent.password);
  await getButton(page, 'Hesabı aç').click();

  await expect(getButton(page, 'Birlikte çalıştık')).toBeVisible();
  expect(await listStorageKeys(page, school.student.userId)).toEqual([]);
});

test('sign-out warns about an unsent recording and keeps it for the next sign-in', async ({
  school,
  openApp,
  callApi,
}) => {
  const page = await openApp(school.student);
  await queueRecordingOffline(page);

  await openSettings(page, /Çıkış yap/);
  await expect(page.getByRole('dialog')).toContainText('1 okuma');
  await getButton(page, 'Sakla ve çıkış yap').click();
  await expect(getField(page, 'Şifre')).toBeVisible();
  await setOffline(page, false);
  await signIn(page, school.student);

  await expect
    .poll(() => callApi(school.student, 'GET', '/recitations'))
    .toMatchObject({ items: [{ planItemId: school.planItemId }] });
});

test('an offline launch shows the home, a viewed material, the plan and its audio', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await attachIhlasAudio(runDevAction, school);
  const page = await openApp(school.student);
  async function visitScreens(): Promise<void> {
    await expect(page.getByText('0 puan · Tohum')).toBeVisible();
    await openLibrary(page);
    await getButton(page, /İhlâs Suresi Bize Ne Anlatır/).click();
    await expect(page.getByText('İhlâs suresi bu inancın özetidir.')).toBeVisible();
    await goBack(page);
    await openPractice(page);
    await getButton(page, '1. ayet').click();
    await expect(getButton(page, 'Duraklat')).toBeVisible();
  }
  await visitScreens();
  await page.waitForFunction(`Object.values(localStorage).join().includes('wordTimings')`);

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('Çevrimdışı')).toBeVisible();
  await visitScreens();
});
