import type { Page } from '@playwright/test';

import { readSharedFile } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import {
  createStudentSlip,
  getWrongPin,
  NEW_PASSWORD,
  parseSlips,
  registerWithSlip,
  startRegistration,
  submitAccount,
  submitPin,
  submitSlipName,
} from './support/registration';

async function openClassPins(page: Page) {
  await page.getByRole('tab', { name: "PIN'ler" }).click();
  await getButton(page, /5\/A Öğrenci/).click();
}

test('acceptance 1: a student PIN opens the home of its class and then shows as used', async ({
  school,
  openApp,
  runDevAction,
}) => {
  const slip = await createStudentSlip(runDevAction, school);
  const page = await openApp();

  await registerWithSlip(page, slip, 'irem');

  await expect(page.getByRole('tab', { name: 'Vitrin', selected: true })).toBeVisible();
  await expect(getButton(page, /Tahiyyât/).first()).toBeVisible();
  const adminPage = await openApp(school.admin);
  await openClassPins(adminPage);
  await getButton(adminPage, /İrem Işık Öğrenci: Kayıtlı/).click();
  await expect(adminPage.getByRole('dialog').getByText('Kullanıldı')).toBeVisible();
});

test('acceptance 2: a PIN older than 14 days shows "PIN expired" and creates no account', async ({
  school,
  openApp,
  runDevAction,
  callApi,
}) => {
  const { pin, studentId } = await createStudentSlip(runDevAction, school, { ageDays: 15 });
  const page = await openApp(undefined, { locale: 'en-GB' });

  await getField(page, 'School code').fill(school.institutionCode);
  await getButton(page, 'Register with a PIN').click();
  await getButton(page, 'Continue').click();
  await getField(page, 'Registration PIN').fill(pin);
  await getButton(page, 'Continue').click();

  await expect(page.getByText('PIN expired', { exact: true })).toBeVisible();
  expect(await callApi(school.admin, 'GET', `/students/${studentId}/pins`)).toMatchObject({
    isRegistered: false,
  });
});

test('five wrong PINs lock the phone, also after a relaunch', async ({
  school,
  openApp,
  runDevAction,
}) => {
  const { pin } = await createStudentSlip(runDevAction, school);
  const page = await openApp();
  await startRegistration(page, school.institutionCode);
  for (let offset = 1; offset <= 5; offset++) {
    await submitPin(page, getWrongPin(pin, offset));
    await expect(page.getByText('PIN hatalı', { exact: true })).toBeVisible();
  }

  await page.reload();
  await startRegistration(page, school.institutionCode);
  await submitPin(page, pin);

  await expect(page.getByText('Bu telefonda 15 dakika sonra yeniden denenebilir')).toBeVisible();
});

test('a school with many failures asks for the name on the slip first', async ({
  school,
  openApp,
  runDevAction,
}) => {
  const { institutionId } = school;
  const { pin } = await createStudentSlip(runDevAction, school, { displayName: 'İrem Işık' });
  await runDevAction('insertPinFailures', { institutionId, failureCount: 10_000 });
  const page = await openApp();

  await startRegistration(page, school.institutionCode);
  await submitSlipName(page, 'irem isik');
  await submitPin(page, pin);
  await submitAccount(page, 'irem');

  await expect(page.getByRole('tab', { name: 'Vitrin' })).toBeVisible();
});

test("a class's sheet has slips for those who have not registered, with names as text", async ({
  school,
  openApp,
  runDevAction,
}) => {
  const { institutionId, institutionCode, classId } = school;
  const displayName = '<img src=x> Ali & "Veli"';
  await runDevAction('insertRosterStudent', { institutionId, classId, displayName });
  const page = await openApp(school.admin);
  await openClassPins(page);

  await getButton(page, 'PIN kâğıtlarını oluştur').click();
  await getButton(page, "PIN'leri oluştur").click();
  const { content } = await readSharedFile(getButton(page, 'Yazdır ya da paylaş'));

  const slip = { displayName, institutionCode, pin: expect.stringMatching(/^\d{6}$/) };
  expect(await parseSlips(page, content)).toEqual([
    { ...slip, role: 'student' },
    { ...slip, role: 'parent' },
  ]);
});

test("a teacher's reset PIN replaces a forgotten password", async ({
  school,
  openApp,
  callApi,
}) => {
  const { teacher, student } = school;
  const { pin } = await callApi<{ pin: string }>(
    teacher,
    'POST',
    `/users/${student.userId}/reset-pins`,
  );
  const page = await openApp();

  await getField(page, 'Okul kodu').fill(school.institutionCode);
  await getField(page, 'Kullanıcı adı').fill(student.username);
  await getButton(page, 'Şifremi unuttum').click();
  await getButton(page, 'Devam et').click();
  await getField(page, "Sıfırlama PIN'i").fill(pin);
  await getField(page, 'Yeni şifre').fill(NEW_PASSWORD);
  await getButton(page, 'Şifreyi yenile').click();

  await expect(page.getByRole('tab', { name: 'Vitrin' })).toBeVisible();
});

test('a signed-in parent adds another child', async ({ school, openApp, runDevAction }) => {
  const { pin } = await createStudentSlip(runDevAction, school, {
    role: 'parent',
    displayName: 'Yusuf Demir',
  });
  const page = await openApp(school.parent);

  await getButton(page, 'Çocuk ekle').click();
  await getField(page, "Kayıt PIN'i").fill(pin);
  await getButton(page, 'Çocuğumu ekle').click();

  await expect(page.getByRole('radio', { name: /Yusuf/ })).toBeChecked();
});
