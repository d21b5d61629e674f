import type { Page } from '@playwright/test';

import { expect, test, type Person } from '../support/fixtures';
import { getButton, getTab, getVisibleText, goBack } from '../support/locators';
import { openClassHome } from '../support/review';
import { createRecord } from '../support/schoolData';
import { signIn } from '../support/signIn';
import { captureCachedOffline, captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { seedClassroom } from './seedClassroom';

async function captureWithText(page: Page, name: string, text: string, height?: number) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name, { height });
}

test('teacher home and students', async ({ school, openApp, runDevAction }) => {
  const page = await openApp(await seedClassroom(school, runDevAction));
  await captureWithText(page, 'teacher-home', 'Sınıflarım');
  await getButton(page, /Sınıfı değiştir/).click();
  await captureWithText(page, 'teacher-class-picker', 'Sınıf seçin');
  await getButton(page, 'Kapat').click();

  await getButton(page, /7 öğrenci/).click();
  await captureWithText(page, 'class-home', 'Takip ve ayarlar', 1000);
  await captureCachedOffline(page, 'class-home');
  await getButton(page, /^Öğrenciler Özet/).click();
  await captureWithText(page, 'student-list', 'Elif Şahin');
  await getButton(page, 'Toplu puan ver').click();
  await page.getByRole('checkbox', { name: 'Elif Şahin' }).click();
  await page.getByRole('checkbox', { name: 'Eymen Koç' }).click();
  await captureScreen(page, 'student-list-selection');
  await getButton(page, 'Devam et (2)').click();
  await captureWithText(page, 'deposit-sheet', 'Cömertlik');
});

test('student summary', async ({ school, openApp, runDevAction, callApi }) => {
  const teacher = await seedClassroom(school, runDevAction);
  const { studentId } = school.student;
  await createRecord(callApi, school.teacher, '/deposits', {
    studentIds: [studentId],
    virtue: 'patience',
    points: 3,
  });
  await createRecord(callApi, teacher, '/deposits', {
    studentIds: [studentId],
    virtue: 'kindness',
    points: 5,
    note: 'Yeni arkadaşına yardım etti',
  });
  await createRecord(callApi, school.parent, '/costudy', {
    studentId,
    planItemId: school.planItemId,
    minutes: 20,
  });
  await createRecord(callApi, school.student, '/goals', { title: 'Her akşam 10 dakika tekrar' });

  const page = await openApp(teacher);
  await getButton(page, 'Öğrenci ara').click();
  await page.getByLabel('Ad ya da numara ara').fill('zey');
  await getButton(page, /Zeynep Demir .*puan/).click();
  await getButton(page, /^Rehber arkadaş ata/).click();
  await captureWithText(page, 'mentor-sheet', 'Yusuf Arslan');
  await page.getByRole('radio', { name: 'Elif Şahin' }).click();
  await expect(page.getByText('rehber arkadaş oldu')).toBeVisible();
  await expect(page.getByText('rehber arkadaş oldu')).toBeHidden();
  await captureWithText(page, 'student-summary', 'Rehber arkadaşı · 5/A', 2300);
});

test('radar', async ({ school, openApp, runDevAction }) => {
  const page = await openApp(await seedClassroom(school, runDevAction));
  await getButton(page, 'Radar').click();
  await captureWithText(page, 'radar', 'İlgilendim', 1500);
  await getButton(page, 'İlgilendim').first().click();
  await page.getByRole('tab', { name: 'İlgilenildi' }).click();
  await captureWithText(page, 'radar-handled', 'Ahmet Yıldız ilgilendi');
});

test('challenges', async ({ school, openApp, runDevAction }) => {
  const page = await openApp(await seedClassroom(school, runDevAction));
  await getButton(page, 'Yarışma').click();
  await captureWithText(page, 'challenges', 'Okuma şenliği');
  await captureQueryStates(page, 'challenge', {
    pathPattern: /^\/challenges\//,
    openScreen: () => getButton(page, /Okuma şenliği/).click(),
  });
  await captureWithText(page, 'challenge-ended', 'Sıralama', 1000);
  await goBack(page);
  await getButton(page, /İki haftada 3 ezber/).click();
  await getButton(page, 'Yarışmayı düzenle').click();
  await captureWithText(page, 'challenge-edit', 'Ne zaman?');
  await captureCachedOffline(page, 'challenge-edit');
  await goBack(page, 2);
  await getButton(page, 'Yeni yarışma').click();
  await page.getByRole('tab', { name: 'Seçili grup' }).click();
  await captureScreen(page, 'challenge-form', {
    height: 1000,
    trigger: getButton(page, 'Oluştur'),
  });

  const studentPage = await openApp(school.student);
  await studentPage.getByRole('tab', { name: 'Gelişim' }).click();
  await captureWithText(studentPage, 'student-challenges', 'Okuma şenliği', 1200);
  await getButton(studentPage, /İki haftada 3 ezber/).click();
  await captureWithText(studentPage, 'challenge-joined', 'Sıralama');
  await goBack(studentPage);
  await getButton(studentPage, /Ara tatilde/).click();
  await captureWithText(studentPage, 'challenge-open', 'Yarışmaya katıl');
});

test('loading, error, offline and empty states', async ({ school, openApp }) => {
  const page = await openApp();
  const captureStates = (name: string, pathPattern: RegExp, buttonName: string | RegExp) =>
    captureQueryStates(page, name, {
      pathPattern,
      openScreen: () => getButton(page, buttonName).click(),
    });

  await captureQueryStates(page, 'teacher-home', {
    pathPattern: /^\/teacher\/home$/,
    openScreen: () => signIn(page, school.teacher),
  });
  await captureStates('radar', /^\/radar$/, 'Radar');
  await captureWithText(page, 'radar-empty', 'Her şey yolunda');
  await goBack(page);
  await captureStates('challenges', /\/challenges$/, 'Yarışma');
  await captureWithText(page, 'challenges-empty', 'Henüz yarışma yok');
  await goBack(page);
  await captureStates('student-list', /^\/students$/, 'Öğrenciler');
  await captureStates('student-summary', /\/summary$/, /Zeynep Demir .*puan/);
  await captureWithText(page, 'student-summary-empty', 'Henüz etkinlik yok', 1500);
});

test('a class without students', async ({ school, openApp, runDevAction }) => {
  const { institutionId } = school;
  const classIds = [await runDevAction('insertClass', { institutionId, name: '5/B', grade: 5 })];
  const page = await openApp(
    await runDevAction<Person>('insertTeacher', { institutionId, classIds }),
  );
  await getButton(page, 'Öğrenciler').click();
  await captureWithText(page, 'student-list-empty', 'Henüz öğrenci yok');
  await goBack(page);
  await openClassHome(page, '5/B');
  await getButton(page, /Ezber çizelgesi/).click();
  await captureWithText(page, 'progress-grid-no-students', 'Bu sınıfta öğrenci yok');
  await goBack(page, 2);
  await getTab(page, 'Okumalar').click();
  await getTab(page, 'Not verdiklerim').click();
  await captureWithText(page, 'review-queue-graded-empty', 'Henüz not vermediniz');
  await getTab(page, 'Mesajlar').click();
  await getButton(page, 'Yeni mesaj').click();
  await captureWithText(page, 'recipient-picker-empty', 'Yazılacak kimse yok');
});

test('a class that is no longer assigned', async ({ school, openApp, callApi }) => {
  const page = await openApp(school.teacher);
  await openClassHome(page);
  await callApi(school.admin, 'PATCH', `/admin/classes/${school.classId}`, {
    data: { teacherIds: [] },
  });
  await captureWithText(page, 'class-home-unassigned', 'Bu sınıf artık sizde değil');
});

test('a teacher without classes', async ({ school, openApp, runDevAction }) => {
  const teacher = await runDevAction<Person>('insertTeacher', {
    institutionId: school.institutionId,
    classIds: [],
  });
  await captureWithText(await openApp(teacher), 'teacher-home-empty', 'Henüz sınıfınız yok');
});
