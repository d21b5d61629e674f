import { randomUUID } from 'node:crypto';

import { expect, test, type Person, type School } from './support/fixtures';
import { getButton } from './support/locators';

function buildCoStudy({ student, planItemId }: School) {
  return { id: randomUUID(), studentId: student.studentId, planItemId, minutes: 10 };
}

test('acceptance 9: a parent sees no mood data while the class hides it', async ({
  school,
  openApp,
  callApi,
}) => {
  await callApi(school.student, 'POST', '/moods', { data: { mood: 'sad', note: 'Gizli not' } });

  const page = await openApp(school.parent);

  await expect(page.getByText('Tohum · 1 puan')).toBeVisible();
  await expect(page.getByText(/ruh hâli|üzgün|gizli not/i)).toHaveCount(0);
  await expect(page.getByRole('img', { name: /Üzgün/ })).toHaveCount(0);
  await getButton(page, 'Puanlar').click();
  await expect(page.getByText('Gösterilecek kayıt yok')).toBeVisible();
});

test('a parent sees the mood without its note where the class shares it', async ({
  openApp,
  callApi,
  runDevAction,
}) => {
  const school = await runDevAction<School>('createSchool', { moodVisibleToParents: true });
  await callApi(school.student, 'POST', '/moods', { data: { mood: 'sad', note: 'Gizli not' } });

  const page = await openApp(school.parent);

  await expect(page.getByRole('img', { name: /Üzgün/ })).toBeVisible();
  await expect(page.getByText(/Notları göster|Gizli not/)).toHaveCount(0);
});

test('acceptance 12: a fourth co-study entry is blocked with the daily limit', async ({
  school,
  openApp,
  callApi,
}) => {
  await callApi(school.parent, 'POST', '/costudy', { data: buildCoStudy(school) });
  await callApi(school.parent, 'POST', '/costudy', { data: buildCoStudy(school) });
  const page = await openApp(school.parent);
  const coStudyButton = page.getByRole('button', { name: 'Birlikte çalıştık' });
  const saveButton = getButton(page, 'Kaydet');

  await coStudyButton.click();
  await getButton(page, /Çalıştığınız ezber/).click();
  await page.getByRole('radio', { name: 'Kevser Suresi' }).click();
  await page.getByRole('radio', { name: '30' }).click();
  await saveButton.click();
  await expect(page.getByText('Ayşe Demir ile 30 dakika')).toBeVisible();
  await coStudyButton.click();

  await expect(page.getByText('günde en fazla 3 çalışma')).toBeVisible();
  await expect(saveButton).toBeHidden();
});

test('a parent voids a co-study entry', async ({ school, openApp, callApi }) => {
  await callApi(school.parent, 'POST', '/costudy', { data: buildCoStudy(school) });
  const page = await openApp(school.parent);

  await page.getByRole('button', { name: 'İhlâs Suresi kaydını geri al' }).click();
  await getButton(page, 'Geri al').click();

  await expect(page.getByText('Henüz bir gelişme yok')).toBeVisible();
});

test("a parent switches to another child and plays that child's recitation", async ({
  school,
  openApp,
  runDevAction,
}) => {
  const { institutionId, student, planItemId } = school;
  await runDevAction('createRecitation', { student, planItemId, analysis: { score: 88 } });
  const classId = await runDevAction('insertClass', { institutionId, name: '8/A', grade: 8 });
  const sibling = { institutionId, classId, displayName: 'Yusuf Demir' };
  const studentIds = [await runDevAction('insertRosterStudent', sibling), student.studentId];
  const page = await openApp(
    await runDevAction<Person>('insertParent', { institutionId, studentIds }),
  );
  await expect(page.getByRole('radio', { name: 'Yusuf · 8/A' })).toBeChecked();

  await page.getByRole('radio', { name: 'Zeynep · 5/A' }).click();
  await expect(page.getByText('Bu hafta 1 ezber geçti')).toBeVisible();
  await getButton(page, /İhlâs Suresi/).click();
  await getButton(page, /dinle/i).first().click();

  await expect(page.getByRole('button', { name: 'Duraklat' })).toBeVisible();
});
