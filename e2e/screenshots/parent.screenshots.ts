import { expect, test, type Person, type School } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createRecord } from '../support/schoolData';
import { signIn } from '../support/signIn';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

const DAILY_CO_STUDY_LIMIT = 3;

test('parent home', async ({ openApp, runDevAction }) => {
  const school = await runDevAction<School>('createSchool', { moodVisibleToParents: true });
  const { institutionId } = school;
  await runDevAction('writeJourneyHistory', school);
  const classId = await runDevAction('insertClass', { institutionId, name: '2/B', grade: 2 });
  const sibling = { institutionId, classId, displayName: 'Yusuf Demir' };
  const studentIds = [school.student.studentId, await runDevAction('insertRosterStudent', sibling)];
  const page = await openApp(
    await runDevAction<Person>('insertParent', { institutionId, studentIds }),
  );
  await expect(page.getByText('Son gelişmeler')).toBeVisible();
  await captureScreen(page, 'parent-home');
  await captureScreen(page, 'parent-home-full', { height: 1700 });

  await page.getByRole('button', { name: 'Birlikte çalıştık' }).click();
  await expect(page.getByRole('button', { name: 'Kaydet' })).toBeVisible();
  await captureScreen(page, 'co-study-sheet');
  await page.getByRole('button', { name: 'Kapat' }).click();

  await captureQueryStates(page, 'timeline', {
    pathPattern: /timeline$/,
    openScreen: () => page.getByRole('button', { name: 'Tümü' }).click(),
  });
  await expect(page.getByText('Birincilik')).toBeVisible();
  await captureScreen(page, 'timeline');
});

test('co-study limit', async ({ school, openApp, runDevAction, callApi }) => {
  const { institutionId, planItemId, student } = school;
  const otherParent = await runDevAction<Person>('insertParent', {
    institutionId,
    studentIds: [student.studentId],
    displayName: 'Muhammed Abdurrahman Karaosmanoğlu',
  });
  for (const parent of [school.parent, otherParent, school.parent]) {
    const data = { studentId: student.studentId, planItemId, minutes: 20 };
    await createRecord(callApi, parent, '/costudy', data);
  }
  const page = await openApp(otherParent);

  await page.getByRole('button', { name: 'Birlikte çalıştık' }).click();
  await expect(page.getByText('Günlük sınıra ulaştınız')).toBeVisible();
  await captureScreen(page, 'co-study-limit');

  await captureQueryStates(page, 'co-study-history', {
    pathPattern: /co-studies$/,
    openScreen: () => page.getByRole('button', { name: 'Kayıtları gör' }).click(),
  });
  await expect(getButton(page, /kaydını geri al/)).toBeVisible();
  await captureScreen(page, 'co-study-history');
});

const EMPTIED_LISTS = [
  {
    name: 'timeline',
    entryCount: 1,
    buttonNames: ['Tümü'],
    title: 'Bütün gelişmeler',
    emptyTitle: 'Henüz bir gelişme yok',
  },
  {
    name: 'co-study-history',
    entryCount: DAILY_CO_STUDY_LIMIT,
    buttonNames: ['Birlikte çalıştık', 'Kayıtları gör'],
    title: 'Birlikte çalışmalar',
    emptyTitle: 'Henüz kayıt yok',
  },
];

// The home links to these lists only while they have entries.
for (const { name, entryCount, buttonNames, title, emptyTitle } of EMPTIED_LISTS) {
  test(`${name} after voiding every entry`, async ({ school, openApp, callApi }) => {
    const data = { studentId: school.student.studentId, planItemId: school.planItemId };
    for (let index = 0; index < entryCount; index += 1) {
      await createRecord(callApi, school.parent, '/costudy', { ...data, minutes: 20 });
    }
    const page = await openApp(school.parent);
    for (const buttonName of buttonNames) await getButton(page, buttonName).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();

    const voidButtons = getButton(page, /kaydını geri al/);
    await captureScreen(page, `${name}-void`, { trigger: voidButtons.first() });
    await getButton(page, 'Vazgeç').click();
    for (let remainingCount = entryCount; remainingCount > 0; remainingCount -= 1) {
      await expect(voidButtons).toHaveCount(remainingCount);
      await voidButtons.first().click();
      await getButton(page, 'Geri al').click();
    }
    await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });
}

test('parent home states', async ({ school, openApp }) => {
  const page = await openApp();
  await captureQueryStates(page, 'parent-home', {
    pathPattern: /^\/parent-home$/,
    openScreen: () => signIn(page, school.parent),
  });
  await expect(page.getByText('Henüz bir gelişme yok')).toBeVisible();
  await captureScreen(page, 'parent-home-empty');
});

test('parent without a child', async ({ school, openApp, runDevAction }) => {
  const { institutionId } = school;
  const page = await openApp(
    await runDevAction<Person>('insertParent', { institutionId, studentIds: [] }),
  );
  await expect(page.getByText('Hesabınıza bağlı çocuk yok')).toBeVisible();
  await captureScreen(page, 'parent-home-no-child');
});
