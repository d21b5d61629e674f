import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Muhammed Abdurrahman Karahisarlıoğlu';

test.beforeEach(async ({ school, runDevAction, callApi }) => {
  const { institutionId, classId, admin } = school;
  const k12Url = 'https://k12.example';
  await callApi(admin, 'PUT', '/k12/connection', {
    data: { baseUrl: k12Url, tokenUrl: k12Url, clientId: 'rahle', clientSecret: 'client-secret' },
  });
  await callApi(admin, 'POST', '/k12/sync');
  await callApi(admin, 'POST', '/admin/staff', {
    data: {
      id: randomUUID(),
      role: 'teacher',
      displayName: 'Hatice Kübra Abdurrahmanoğlu',
      classIds: [classId],
    },
  });
  await runDevAction('insertTeacher', {
    institutionId,
    classIds: [],
    displayName: 'Şule Işık',
    username: 'sule.isik',
  });
  await runDevAction('insertClass', { institutionId, name: 'Hafızlık Grubu', grade: 6 });
  await runDevAction('insertRosterStudent', {
    institutionId,
    classId,
    displayName: 'Eymen Koç',
    studentNumber: '102',
  });
  const { studentId } = await runDevAction<{ studentId: string }>('insertStudent', {
    institutionId,
    classId,
    displayName: LONG_NAME,
    username: 'muhammed',
    studentNumber: '104',
  });
  await runDevAction('insertParent', {
    institutionId,
    studentIds: [studentId],
    displayName: 'Fatma Karahisarlıoğlu',
    username: 'fatma.k',
  });
});

test('institution and classes', async ({ openApp, school }) => {
  const page = await openApp();
  const getButton = (name: string) => page.getByRole('button', { name });
  await captureQueryStates(page, 'institution', {
    pathPattern: /^\/admin\/institution/,
    openScreen: () => signIn(page, school.admin),
  });
  await expect(getButton('Tüm sınıflar')).toBeVisible();
  await captureScreen(page, 'institution', { height: 1300 });

  await getButton('Tüm sınıflar').click();
  await expect(page.getByText('5 sınıf', { exact: true })).toBeVisible();
  await captureScreen(page, 'admin-classes');
  await getButton('Hafızlık Grubu').click();
  await expect(getButton('Sınıfı sil')).toBeVisible();
  await captureScreen(page, 'admin-class-empty');
  await getButton('Geri').click();
  await getButton('5/A').click();
  await expect(getButton(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'admin-class');
  await getButton('Sınıfı düzenle').click();
  await captureScreen(page, 'admin-class-sheet');
});

test('students', async ({ openApp, school }) => {
  const page = await openApp(school.admin);
  const getButton = (name: string) => page.getByRole('button', { name });
  await captureQueryStates(page, 'admin-students', {
    pathPattern: /^\/admin\/students$/,
    openScreen: () => getButton('Arayın, ekleyin').click(),
  });
  await page.getByRole('searchbox').fill('ka');
  await expect(getButton(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'admin-students');

  await getButton(LONG_NAME).click();
  await expect(getButton('Pasife al')).toBeVisible();
  await captureScreen(page, 'admin-student');
  await getButton('Bilgileri düzenle').click();
  await captureScreen(page, 'admin-student-sheet');
  await getButton('Kapat').click();
  await getButton('Pasife al').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Pasife al' }).click();
  await expect(getButton('Yeniden aktif yap')).toBeVisible();
  await captureScreen(page, 'admin-student-inactive');
});

test('teachers', async ({ openApp, school }) => {
  const page = await openApp(school.admin);
  const getButton = (name: string) => page.getByRole('button', { name });
  await captureQueryStates(page, 'teachers', {
    pathPattern: /^\/admin\/staff$/,
    openScreen: () => page.getByRole('tab', { name: 'Öğretmenler' }).click(),
  });
  await expect(getButton('Öğretmen ekle')).toBeVisible();
  await captureScreen(page, 'teachers');
  await getButton('Öğretmen ekle').click();
  await captureScreen(page, 'teacher-sheet');
  await getButton('Kapat').click();

  await getButton('Şule Işık').click();
  await expect(getButton('Okuldan çıkar')).toBeVisible();
  await captureScreen(page, 'staff-member');
  await getButton('Okuldan çıkar').click();
  await captureScreen(page, 'staff-member-removal');
});
