import { getCelebration } from '../support/celebrations';
import { expect, test, type School } from '../support/fixtures';
import { getButton, getTab, goBack } from '../support/locators';
import { createRecord, insertClassmate } from '../support/schoolData';
import { signIn } from '../support/signIn';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

const getFutureDate = (dayCount: number) =>
  new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);

test('showcase', async ({ school, openApp, runDevAction }) => {
  await runDevAction('writeJourneyHistory', school);
  const page = await openApp(school.student);
  await expect(page.getByText('Bugün nasılsın?')).toBeVisible();
  await captureScreen(page, 'showcase');

  await getButton(page, /puan · Filiz/).click();
  await expect(page.getByText('Ezber geçildi').first()).toBeVisible();
  await captureScreen(page, 'point-history');
  await goBack(page);

  await getButton(page, /Güzel ahlak kumbaram/).click();
  await expect(page.getByText('Yeni arkadaşına yardım etti')).toBeVisible();
  await captureScreen(page, 'kumbara');
  await goBack(page);

  await getButton(page, 'Tümü').click();
  await expect(page.getByText('rozet kazandın')).toBeVisible();
  await captureScreen(page, 'awards', { height: 1300 });
  await goBack(page);

  await page.getByRole('radio', { name: 'Harika' }).click();
  await page.getByRole('textbox').fill('Bugün Tahiyyât duasını geçtim!');
  await captureScreen(page, 'mood-sheet');
  await getButton(page, 'Kaydet').click();
  await expect(page.getByText('Bugünkü ruh hâlin', { exact: true })).toBeVisible();
  await expect(page.getByText('Paylaştığın için teşekkürler')).toBeHidden();
  await captureScreen(page, 'showcase-answered', { height: 1050 });
});

test('development room', async ({ school, openApp, runDevAction, callApi }) => {
  const { student, teacher } = school;
  const setMentor = (mentee: School['student'], mentor: School['student']) =>
    callApi(teacher, 'PUT', `/students/${mentee.studentId}/mentor`, {
      data: { mentorStudentId: mentor.studentId },
    });
  const addGoal = (title: string, targetDate?: string) =>
    createRecord(callApi, student, '/goals', { title, targetDate });
  await setMentor(student, await insertClassmate(runDevAction, school, 'Elif Kaya'));
  await setMentor(
    await insertClassmate(runDevAction, school, 'Muhammed Abdurrahman Karaosmanoğlu'),
    student,
  );
  await addGoal('Her akşam 10 dakika tekrar', getFutureDate(21));
  const doneGoal = await addGoal('Kardeşime kitap okumak');
  await callApi(student, 'PATCH', `/goals/${doneGoal.id}`, { data: { done: true } });
  await runDevAction('writeJourneyHistory', school);
  await callApi(student, 'POST', '/moods', { data: { mood: 'great' } });

  const page = await openApp(student);
  await page.getByRole('tab', { name: 'Gelişim' }).click();
  await expect(page.getByText('Haftada 60 dakika')).toBeVisible();
  await captureScreen(page, 'development-room');

  await getTab(page, 'Ay').click();
  await getButton(page, /Notları göster/).click();
  await captureScreen(page, 'development-room-month', { height: 1300 });

  await getButton(page, /Her akşam/).click();
  await expect(getButton(page, 'Hedefi sil')).toBeVisible();
  await captureScreen(page, 'goal-edit');
  await getButton(page, 'Kapat').click();

  await getButton(page, 'Hedef ekle').click();
  await captureScreen(page, 'goal-new-invalid', { trigger: getButton(page, 'Kaydet') });
});

test('celebration', async ({ school, openApp, runDevAction }) => {
  await runDevAction('createRecitation', { ...school, analysis: { score: 90 } });
  const page = await openApp(school.student, {
    keepCelebrations: true,
    reducedMotion: 'no-preference',
  });
  await expect(getCelebration(page)).toBeVisible();
  await captureScreen(page, 'celebration');
});

test('showcase states', async ({ school, openApp }) => {
  const page = await openApp();
  await captureQueryStates(page, 'showcase', {
    pathPattern: /^\/showcase$/,
    openScreen: () => signIn(page, school.student),
  });
  await expect(page.getByText('Bugün nasılsın?')).toBeVisible();
  await captureScreen(page, 'showcase-empty');
});

const INNER_SCREENS = [
  {
    name: 'development-room',
    pathPattern: /room$/,
    role: 'tab',
    label: /Gelişim/,
    emptyText: 'Kendine bir hedef koy',
  },
  {
    name: 'kumbara',
    pathPattern: /(kumbara|deposits)$/,
    role: 'button',
    label: /kumbaram/,
    emptyText: 'Kumbara henüz boş',
  },
  {
    name: 'point-history',
    pathPattern: /(rank|points)$/,
    role: 'button',
    label: /Tohum/,
    emptyText: 'İlk puanın seni bekliyor',
  },
  {
    name: 'awards',
    pathPattern: /awards$/,
    role: 'button',
    label: /Tümü/,
    emptyText: 'Henüz madalya yok',
  },
] as const;

for (const { name, pathPattern, role, label, emptyText } of INNER_SCREENS) {
  test(`${name} states`, async ({ school, openApp }) => {
    const page = await openApp(school.student);
    const openScreen = () => page.getByRole(role, { name: label }).click();
    await captureQueryStates(page, name, { pathPattern, openScreen });
    await expect(page.getByText(emptyText)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });
}
