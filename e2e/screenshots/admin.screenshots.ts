import { expect, test } from '../support/fixtures';
import { getButton, getTab, goBack } from '../support/locators';
import { createRecord } from '../support/schoolData';
import { signIn } from '../support/signIn';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ school, runDevAction, callApi }) => {
  const { institutionId, classId, admin } = school;
  const k12Url = 'https://k12.example';
  await callApi(admin, 'PUT', '/k12/connection', {
    data: { baseUrl: k12Url, tokenUrl: k12Url, clientId: 'rahle', clientSecret: 'client-secret' },
  });
  await callApi(admin, 'POST', '/k12/sync');
  await createRecord(callApi, admin, '/admin/staff', {
    role: 'teacher',
    displayName: 'Hatice Kübra Abdurrahmanoğlu',
    classIds: [classId],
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
    displayName: 'Muhammed Abdurrahman Karahisarlıoğlu',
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
  await captureQueryStates(page, 'institution', {
    pathPattern: /^\/admin\/institution/,
    openScreen: () => signIn(page, school.admin),
  });
  await expect(getButton(page, /Tüm sınıflar/)).toBeVisible();
  await captureScreen(page, 'institution', { height: 1300 });

  await captureQueryStates(page, 'admin-classes', {
    pathPattern: /^\/admin\/classes$/,
    openScreen: () => getButton(page, /Tüm sınıflar/).click(),
  });
  await expect(page.getByText('5 sınıf', { exact: true })).toBeVisible();
  await captureScreen(page, 'admin-classes');
  await captureQueryStates(page, 'admin-class', {
    pathPattern: /^\/admin\/classes\//,
    openScreen: () => getButton(page, /Hafızlık Grubu/).click(),
  });
  await expect(getButton(page, 'Sınıfı sil')).toBeVisible();
  await captureScreen(page, 'admin-class-empty');
  await goBack(page);
  await getButton(page, /5\/A/).click();
  await expect(getButton(page, /Muhammed/)).toBeVisible();
  await captureScreen(page, 'admin-class');
  await getButton(page, 'Sınıfı düzenle').click();
  await captureScreen(page, 'admin-class-sheet');
});

test('students', async ({ openApp, school }) => {
  const page = await openApp(school.admin);
  await captureQueryStates(page, 'admin-students', {
    pathPattern: /^\/admin\/students$/,
    openScreen: () => getButton(page, /Arayın, ekleyin/).click(),
  });
  await getTab(page, 'Pasif').click();
  await expect(page.getByText('Pasif öğrenci yok')).toBeVisible();
  await captureScreen(page, 'admin-students-empty');
  await getTab(page, 'Aktif').click();
  await page.getByRole('searchbox').fill('ka');
  await expect(getButton(page, /Muhammed/)).toBeVisible();
  await captureScreen(page, 'admin-students');

  await captureQueryStates(page, 'admin-student', {
    pathPattern: /^\/admin\/students\//,
    openScreen: () => getButton(page, /Muhammed/).click(),
  });
  await expect(getButton(page, /Pasife al/)).toBeVisible();
  await captureScreen(page, 'admin-student');
  await getButton(page, /Bilgileri düzenle/).click();
  await captureScreen(page, 'admin-student-sheet');
  await getButton(page, 'Kapat').click();
  await getButton(page, /Pasife al/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Pasife al' }).click();
  await expect(getButton(page, 'Yeniden aktif yap')).toBeVisible();
  await captureScreen(page, 'admin-student-inactive');
});

test('teachers', async ({ openApp, school }) => {
  const page = await openApp(school.admin);
  await captureQueryStates(page, 'teachers', {
    pathPattern: /^\/admin\/staff$/,
    openScreen: () => page.getByRole('tab', { name: 'Öğretmenler' }).click(),
  });
  await expect(getButton(page, 'Öğretmen ekle')).toBeVisible();
  await captureScreen(page, 'teachers');
  await getButton(page, 'Öğretmen ekle').click();
  await captureScreen(page, 'teacher-sheet');
  await getButton(page, 'Kapat').click();

  await captureQueryStates(page, 'staff-member', {
    pathPattern: /^\/admin\/staff\//,
    openScreen: () => getButton(page, /Şule Işık/).click(),
  });
  await expect(getButton(page, /Okuldan çıkar/)).toBeVisible();
  await captureScreen(page, 'staff-member');
  await captureScreen(page, 'staff-member-removal', { trigger: getButton(page, /Okuldan çıkar/) });
});
