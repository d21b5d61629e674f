import { expect, test } from '../support/fixtures';
import { getButton, getField, goBack } from '../support/locators';
import { setOffline } from '../support/network';
import {
  createStudentSlip,
  getWrongPin,
  NEW_PASSWORD,
  startRegistration,
  submitAccount,
  submitPin,
  submitSlipName,
} from '../support/registration';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Muhammed Abdurrahman Karamustafaoğlu';

test('registration of a student', async ({ school, openApp, runDevAction }) => {
  const { pin } = await createStudentSlip(runDevAction, school);
  const expiredSlip = await createStudentSlip(runDevAction, school, { ageDays: 15 });
  const page = await openApp();

  await getButton(page, 'PIN ile kayıt ol').click();
  await captureScreen(page, 'register-code');
  await getField(page, 'Okul kodu').fill(school.institutionCode);
  await getButton(page, 'Devam et').click();
  await getField(page, "Kayıt PIN'i").fill('4817');
  await captureScreen(page, 'register-pin');

  await submitPin(page, expiredSlip.pin);
  await captureScreen(page, 'register-pin-expired');

  await submitPin(page, pin);
  await submitAccount(page, school.student.username);
  await expect(page.getByText('Bu kullanıcı adı alınmış')).toBeVisible();
  await captureScreen(page, 'register-username-taken');

  await setOffline(page, true);
  await submitAccount(page, 'irem');
  await expect(getButton(page, 'Tekrar dene')).toBeVisible();
  await captureScreen(page, 'register-offline');
});

test('registration of a parent with the name step', async ({ school, openApp, runDevAction }) => {
  const { institutionId } = school;
  const { pin } = await createStudentSlip(runDevAction, school, {
    role: 'parent',
    displayName: LONG_NAME,
  });
  await runDevAction('insertPinFailures', { institutionId, failureCount: 10_000 });
  const page = await openApp();

  await startRegistration(page, school.institutionCode);
  await expect(getField(page, 'Kâğıttaki ad soyad')).toBeVisible();
  await captureScreen(page, 'register-name');

  await submitSlipName(page, LONG_NAME);
  await submitPin(page, pin);
  await expect(getButton(page, 'Kayıt ol')).toBeVisible();
  await captureScreen(page, 'register-parent-account');

  await goBack(page);
  for (let offset = 1; offset <= 5; offset++) {
    await submitPin(page, getWrongPin(pin, offset));
    await expect(page.getByText('PIN hatalı', { exact: true })).toBeVisible();
  }
  await captureScreen(page, 'register-device-locked');
});

test('forgotten password', async ({ school, openApp }) => {
  const page = await openApp();
  await getField(page, 'Okul kodu').fill(school.institutionCode);
  await getField(page, 'Kullanıcı adı').fill('zeynep');
  await getButton(page, 'Şifremi unuttum').click();
  await captureScreen(page, 'forgot-password');

  await getButton(page, 'Devam et').click();
  await getField(page, "Sıfırlama PIN'i").fill('481726');
  await getField(page, 'Yeni şifre').fill(NEW_PASSWORD);
  await getButton(page, 'Şifreyi yenile').click();
  await expect(page.getByText("sıfırlama PIN'i hatalı")).toBeVisible();
  await captureScreen(page, 'forgot-password-wrong-pin');
});

test('new institution', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Yeni okul kur').click();
  await getField(page, 'Kurulum kodu').fill('K7M2-QX4P-9RTA');
  await getField(page, 'Okulun adı').fill('Çınaraltı İmam Hatip Ortaokulu');
  await getButton(page, 'Devam et').click();
  await getField(page, 'Adınız ve soyadınız').fill('Mehmet Aksoy');
  await getField(page, 'Kullanıcı adı').fill('mehmet');
  await getField(page, 'Şifre').fill(NEW_PASSWORD);
  await captureScreen(page, 'create-institution-account');

  await getButton(page, 'Okulu kur').click();
  await expect(page.getByText('Kurulum kodu hatalı')).toBeVisible();
  await captureScreen(page, 'create-institution-wrong-code');
});

test('adding a child', async ({ school, openApp, runDevAction }) => {
  const { institutionId } = school;
  const { pin } = await createStudentSlip(runDevAction, school, { role: 'parent' });
  await runDevAction('insertPinFailures', { institutionId, failureCount: 10_000 });
  const page = await openApp(school.parent);

  await getButton(page, 'Çocuk ekle').click();
  await captureScreen(page, 'add-child');

  await getField(page, "Kayıt PIN'i").fill(pin);
  await getButton(page, 'Çocuğumu ekle').click();
  await expect(getField(page, 'Kâğıttaki ad soyad')).toBeVisible();
  await captureScreen(page, 'add-child-name');
});
