import type { Page } from '@playwright/test';

import { expect, test, type School } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { insertClassmate } from './support/schoolData';

async function openStudentSummary(page: Page): Promise<void> {
  await getButton(page, 'Öğrenciler').click();
  await getButton(page, /Zeynep Demir .*puan/).click();
}

test('acceptance 8: three upset moods in five days put the student on the radar', async ({
  school,
  openApp,
  runDevAction,
}) => {
  for (const daysAgo of [5, 3, 1]) {
    await runDevAction('logMoodDaysAgo', { student: school.student, daysAgo, mood: 'upset' });
  }
  const page = await openApp(school.teacher);

  await runDevAction('runScheduledJob', { institutionId: school.institutionId, name: 'runRadar' });

  await expect(getButton(page, /1 uyarı/)).toBeVisible();
  await getButton(page, 'Radar').click();
  await expect(page.getByRole('heading', { name: 'Ruh hâli düşüyor' })).toBeVisible();
  await expect(getButton(page, 'Zeynep Demir')).toBeVisible();
  await expect(getVisibleText(page, 'Zeynep son 7 gün içinde 3 gün')).toBeVisible();

  await getButton(page, 'İlgilendim').click();
  await expect(page.getByRole('heading', { name: 'Her şey yolunda' })).toBeVisible();
});

test('acceptance 10: a 5-point kindness deposit adds 5 to the piggy bank and the points', async ({
  school,
  openApp,
}) => {
  const studentPage = await openApp(school.student);
  const page = await openApp(school.teacher);

  await getButton(page, 'Öğrenciler').click();
  await getButton(page, 'Kumbaraya ekle: Zeynep Demir').click();
  await page.getByRole('radio', { name: 'Nezaket' }).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await getButton(page, '5 puan ekle').click();

  await expect(getButton(page, /Zeynep Demir .* 5 puan/)).toBeVisible();
  await expect(getButton(studentPage, /kumbaram.*\b5$/)).toBeVisible();
  await expect(getVisibleText(studentPage, /^5 puan · Tohum/)).toBeVisible();
});

test('acceptance 11: a search finds no student of another institution', async ({
  school,
  openApp,
  runDevAction,
}) => {
  const otherSchool = await runDevAction<School>('createSchool');
  for (const [{ institutionId, classId }, displayName] of [
    [school, 'İrem Işık'],
    [otherSchool, 'Oğuz Işık'],
  ] as const) {
    await runDevAction('insertRosterStudent', { institutionId, classId, displayName });
  }
  const page = await openApp(school.teacher);

  await getButton(page, 'Öğrenci ara').click();
  await page.getByLabel('Ad ya da numara ara').fill('isik');

  await expect(getButton(page, /^Kumbaraya ekle: /)).toHaveCount(1);
  await expect(getButton(page, 'Kumbaraya ekle: İrem Işık')).toBeVisible();
});

test('a teacher gives the whole class a deposit and takes one back', async ({
  school,
  openApp,
  runDevAction,
}) => {
  const { institutionId, classId } = school;
  await runDevAction('insertRosterStudent', { institutionId, classId, displayName: 'Ali Kaya' });
  const page = await openApp(school.teacher);

  await getButton(page, 'Öğrenciler').click();
  await getButton(page, 'Toplu puan ver').click();
  await page.getByRole('checkbox', { name: 'Tümünü seç' }).click();
  await getButton(page, 'Devam et (2)').click();
  await getButton(page, '3 puan ekle').click();
  await expect(getButton(page, /Ali Kaya .* 3 puan/)).toBeVisible();

  await getButton(page, /Zeynep Demir .* 3 puan/).click();
  await getButton(page, 'Geri al: Nezaket +3').click();
  await getButton(page, 'Geri al').click();
  await expect(getVisibleText(page, 'Güzel bir davranışını gördüğünüzde')).toBeVisible();
});

test('the leaderboard of a new challenge updates live for the teacher and a participant', async ({
  school,
  openApp,
  runDevAction,
  callApi,
}) => {
  const { planItemId } = school;
  const classmate = await insertClassmate(runDevAction, school, 'Ali Kaya');
  const studentPage = await openApp(school.student);
  await studentPage.getByRole('tab', { name: 'Gelişim' }).click();
  const page = await openApp(school.teacher);

  await getButton(page, 'Yarışma').click();
  await getButton(page, 'Yeni yarışma').click();
  await page.getByRole('textbox', { name: 'Yarışmanın adı' }).fill('Ezber haftası');
  await getButton(page, 'Oluştur').click();
  await getButton(page, /Ezber haftası/).click();
  await getButton(studentPage, /Ezber haftası/).click();
  await getButton(studentPage, 'Yarışmaya katıl').click();
  await expect(getVisibleText(page, 'Zeynep Demir')).toBeVisible();

  const { items } = await callApi<{ items: [{ id: string }] }>(classmate, 'GET', '/challenges');
  await callApi(classmate, 'POST', `/challenges/${items[0].id}/join`);
  await runDevAction('createRecitation', {
    student: classmate,
    planItemId,
    analysis: { score: 90 },
  });

  for (const viewerPage of [page, studentPage]) {
    await expect(viewerPage.getByRole('progressbar', { name: 'Ali Kaya' })).toHaveAttribute(
      'aria-valuenow',
      '50',
    );
  }
});

test('a teacher corrects a challenge and then deletes it', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await runDevAction('startChallengeDaysAgo', {
    teacher: school.teacher,
    classId: school.classId,
    participants: [],
    title: 'Okuma haftası',
    metric: 'recitations',
    target: 5,
    daysAgo: 1,
    durationDays: 7,
  });
  const page = await openApp(school.teacher);
  await getButton(page, 'Yarışma').click();
  await getButton(page, /Okuma haftası/).click();

  await getButton(page, 'Yarışmayı düzenle').click();
  await page.getByRole('radio', { name: '10' }).click();
  await getButton(page, 'Kaydet').click();
  await expect(getVisibleText(page, /^Hedef: 10 okuma$/)).toBeVisible();

  await getButton(page, 'Yarışmayı sil').click();
  await getButton(page, 'Sil').click();
  await expect(page.getByRole('heading', { name: 'Henüz yarışma yok' })).toBeVisible();
});

test('a student sees the mentor that the teacher assigns, until it is removed', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await insertClassmate(runDevAction, school, 'Elif Kaya');
  const studentPage = await openApp(school.student);
  await studentPage.getByRole('tab', { name: 'Gelişim' }).click();
  const page = await openApp(school.teacher);
  await openStudentSummary(page);

  await getButton(page, /^Rehber arkadaş ata/).click();
  await page.getByRole('radio', { name: 'Elif Kaya' }).click();
  await expect(getVisibleText(studentPage, 'Elif Kaya')).toBeVisible();

  await getButton(page, 'Rehber arkadaşı kaldır').click();
  await getButton(page, 'Kaldır').click();
  await expect(getVisibleText(studentPage, 'Elif Kaya')).toBeHidden();
});
