import { expect, test, type Person, type School } from '../support/fixtures';
import { getButton, goBack } from '../support/locators';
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

test('empty lists', async ({ school, openApp, callApi }) => {
  const { parent, student, planItemId } = school;
  for (let index = 0; index < DAILY_CO_STUDY_LIMIT; index += 1) {
    const data = { studentId: student.studentId, planItemId, minutes: 20 };
    await createRecord(callApi, parent, '/costudy', data);
  }
  const page = await openApp(parent);

  // The home links to the timeline only while it has events, so the response is replaced.
  await page.route(/\/timeline/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await getButton(page, 'Tümü').click();
  await expect(page.getByText('Henüz bir gelişme yok')).toBeVisible();
  await captureScreen(page, 'timeline-empty');
  await goBack(page);

  await getButton(page, 'Birlikte çalıştık').click();
  await getButton(page, 'Kayıtları gör').click();
  const voidButtons = getButton(page, /kaydını geri al/);
  await expect(page.getByRole('heading', { name: 'Birlikte çalışmalar' })).toBeVisible();
  await captureScreen(page, 'co-study-void', { trigger: voidButtons.first() });
  await getButton(page, 'Vazgeç').click();
  for (let entryCount = DAILY_CO_STUDY_LIMIT; entryCount > 0; entryCount -= 1) {
    await expect(voidButtons).toHaveCount(entryCount);
    await voidButtons.first().click();
    await getButton(page, 'Geri al').click();
  }
  await expect(page.getByText('Henüz kayıt yok')).toBeVisible();
  await captureScreen(page, 'co-study-history-empty');
});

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
