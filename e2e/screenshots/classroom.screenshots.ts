import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { expect, test, type Person } from '../support/fixtures';
import { signIn } from '../support/signIn';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { seedClassroom } from './seedClassroom';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function captureWithText(page: Page, name: string, text: string, height?: number) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, { height });
}

test('teacher home and students', async ({ school, openApp, runDevAction }) => {
  const page = await openApp(await seedClassroom(school, runDevAction));
  await captureWithText(page, 'teacher-home', 'Sınıflarım');
  await clickButton(page, /Sınıfı değiştir/);
  await captureWithText(page, 'teacher-class-picker', 'Sınıf seçin');
  await clickButton(page, 'Kapat');

  await clickButton(page, /7 öğrenci/);
  await captureWithText(page, 'class-home', 'Takip ve ayarlar', 1000);
  await clickButton(page, /^Öğrenciler Özet/);
  await captureWithText(page, 'student-list', 'Elif Şahin');
  await clickButton(page, 'Toplu puan ver');
  await page.getByRole('checkbox', { name: 'Elif Şahin' }).click();
  await page.getByRole('checkbox', { name: 'Eymen Koç' }).click();
  await captureScreen(page, 'student-list-selection');
  await clickButton(page, 'Devam et (2)');
  await captureWithText(page, 'deposit-sheet', 'Cömertlik');
});

test('student summary', async ({ school, openApp, runDevAction, callApi }) => {
  const teacher = await seedClassroom(school, runDevAction);
  const { studentId } = school.student;
  const postWithId = (person: Person, path: string, data: object) =>
    callApi(person, 'POST', path, { data: { id: randomUUID(), ...data } });
  await postWithId(school.teacher, '/deposits', {
    studentIds: [studentId],
    virtue: 'patience',
    points: 3,
  });
  await postWithId(teacher, '/deposits', {
    studentIds: [studentId],
    virtue: 'kindness',
    points: 5,
    note: 'Yeni arkadaşına yardım etti',
  });
  await postWithId(school.parent, '/costudy', {
    studentId,
    planItemId: school.planItemId,
    minutes: 20,
  });
  await postWithId(school.student, '/goals', { title: 'Her akşam 10 dakika tekrar' });

  const page = await openApp(teacher);
  await clickButton(page, 'Öğrenci ara');
  await page.getByLabel('Ad ya da numara ara').fill('zey');
  await clickButton(page, /Zeynep Demir .*puan/);
  await clickButton(page, /^Rehber arkadaş ata/);
  await captureWithText(page, 'mentor-sheet', 'Yusuf Arslan');
  await page.getByRole('radio', { name: 'Elif Şahin' }).click();
  await expect(page.getByText('rehber arkadaş oldu')).toBeVisible();
  await expect(page.getByText('rehber arkadaş oldu')).toBeHidden();
  await captureWithText(page, 'student-summary', 'Rehber arkadaşı · 5/A', 2300);
});

test('radar', async ({ school, openApp, runDevAction }) => {
  const page = await openApp(await seedClassroom(school, runDevAction));
  await clickButton(page, 'Radar');
  await captureWithText(page, 'radar', 'İlgilendim', 1500);
  await clickButton(page, 'İlgilendim');
  await page.getByRole('tab', { name: 'İlgilenildi' }).click();
  await captureWithText(page, 'radar-handled', 'Ahmet Yıldız ilgilendi');
});

test('challenges', async ({ school, openApp, runDevAction }) => {
  const page = await openApp(await seedClassroom(school, runDevAction));
  await clickButton(page, 'Yarışma');
  await captureWithText(page, 'challenges', 'Okuma şenliği');
  await clickButton(page, /Okuma şenliği/);
  await captureWithText(page, 'challenge-ended', 'Sıralama', 1000);
  await clickButton(page, 'Geri');
  await clickButton(page, 'Yeni yarışma');
  await page.getByRole('tab', { name: 'Seçili grup' }).click();
  await clickButton(page, 'Oluştur');
  await captureWithText(page, 'challenge-form', 'En az bir öğrenci seçin', 1000);

  const studentPage = await openApp(school.student);
  await studentPage.getByRole('tab', { name: 'Gelişim' }).click();
  await captureWithText(studentPage, 'student-challenges', 'Okuma şenliği', 1200);
  await clickButton(studentPage, /İki haftada 3 ezber/);
  await captureWithText(studentPage, 'challenge-joined', 'Sıralama');
  await clickButton(studentPage, 'Geri');
  await clickButton(studentPage, /Ara tatilde/);
  await captureWithText(studentPage, 'challenge-open', 'Yarışmaya katıl');
});

test('loading, error, offline and empty states', async ({ school, openApp }) => {
  const page = await openApp();
  const captureStates = (name: string, pathPattern: RegExp, buttonName: string | RegExp) =>
    captureQueryStates(page, name, {
      pathPattern,
      openScreen: () => clickButton(page, buttonName),
    });

  await captureQueryStates(page, 'teacher-home', {
    pathPattern: /^\/teacher\/home$/,
    openScreen: () => signIn(page, school.teacher),
  });
  await captureStates('radar', /^\/radar$/, 'Radar');
  await captureWithText(page, 'radar-empty', 'Her şey yolunda');
  await clickButton(page, 'Geri');
  await captureStates('challenges', /\/challenges$/, 'Yarışma');
  await captureWithText(page, 'challenges-empty', 'Henüz yarışma yok');
  await clickButton(page, 'Geri');
  await captureStates('student-list', /^\/students$/, 'Öğrenciler');
  await captureStates('student-summary', /\/summary$/, /Zeynep Demir .*puan/);
  await captureWithText(page, 'student-summary-empty', 'Henüz etkinlik yok', 1500);
});

test('a teacher without classes', async ({ school, openApp, runDevAction }) => {
  const teacher = await runDevAction<Person>('insertTeacher', {
    institutionId: school.institutionId,
    classIds: [],
  });
  await captureWithText(await openApp(teacher), 'teacher-home-empty', 'Henüz sınıfınız yok');
});
