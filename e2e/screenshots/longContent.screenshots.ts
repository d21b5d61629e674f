import { createReadStream } from 'node:fs';

import { expect, test, type Person } from '../support/fixtures';
import { IHLAS_AUDIO_PATH, SAMPLE_WAVEFORM, submitIhlasAudio } from '../support/ihlasAudio';
import { getButton, getTab, goBack } from '../support/locators';
import { addLongPassage, AYETUL_KURSI, YASIN_PART_ONE } from '../support/longPassages';
import { openPractice } from '../support/recite';
import { getQueueRow, getQueueTab, openClassHome } from '../support/review';
import { buildMissedWords, insertClassmate, setAnalyzerBehavior } from '../support/schoolData';
import { captureScreen } from './captureScreen';

const MANY_ERRORS = [
  ...buildMissedWords([3, 4, 5, 10, 15, 16, 22, 31, 32, 33, 44, 47]),
  { type: 'missedWord', note: 'wordSoundedDifferent', wordIndex: 19 },
  { type: 'addedWord', note: 'extraWord', wordIndex: 27 },
  { type: 'tajweed', note: 'shortGunne', wordIndex: 7 },
  { type: 'tajweed', note: 'shortMeddMuttasil', wordIndex: 39 },
  { type: 'style', note: 'longHesitation', wordIndex: 36 },
  { type: 'style', note: 'tempoUneven', wordIndex: null },
];

// An e-Okul list has every name in capitals.
const LONGEST_NAME = 'MUHAMMED ABDURRAHMAN KARAHİSARLIOĞLU';
const GIVEN_NAMES = ['AYŞE NUR', 'ÇAĞRI', 'IŞIL', 'İBRAHİM ETHEM', 'ÖMER', 'ŞEYMA', 'ÜMMÜGÜLSÜM'];
const SURNAMES = ['AK', 'BÜYÜKYILDIRIM', 'ÇELİK', 'HACIOSMANOĞLU', 'İNCE', 'ÖZTÜRK'];
const CLASS_SIZE = 40;

for (const [name, passage] of Object.entries({ yasin: YASIN_PART_ONE, kursi: AYETUL_KURSI })) {
  test(passage.title, async ({ school, openApp, runDevAction, callApi }) => {
    const { planItemId, wordTimings } = await addLongPassage(callApi, school, passage);
    await setAnalyzerBehavior(runDevAction, school, { score: 100, wordTimings });
    await callApi(school.teacher, 'PUT', `/plan-items/${planItemId}/reference-audio`, {
      multipart: { file: createReadStream(IHLAS_AUDIO_PATH) },
    });
    const page = await openApp(school.student);
    await openPractice(page, passage.title);
    await expect(getButton(page, `${passage.lastVerse}. ayet`)).toBeVisible();
    await captureScreen(page, `practice-${name}`, { height: 1500 });

    const analysis = { score: 61, errors: MANY_ERRORS, wordTimings, waveform: SAMPLE_WAVEFORM };
    await submitIhlasAudio(runDevAction, { ...school, planItemId }, analysis);
    await getTab(page, '3 Ezbere oku').click();
    await getButton(page, /1\. deneme/).click();
    await expect(getButton(page, 'Kaydı dinle')).toBeEnabled();
    await captureScreen(page, `feedback-${name}`, { height: 2000 });

    const teacherPage = await openApp(school.teacher);
    await getQueueTab(teacherPage).click();
    await getQueueRow(teacherPage, 'Zeynep Demir').click();
    await expect(getButton(teacherPage, 'Dinle')).toBeEnabled();
    await captureScreen(teacherPage, `review-${name}`);
  });
}

test('a class of 40 with e-Okul names', async ({ school, openApp, runDevAction }) => {
  const { institutionId, classId } = school;
  const student = await insertClassmate(runDevAction, school, LONGEST_NAME);
  const names = SURNAMES.flatMap((surname) => GIVEN_NAMES.map((given) => `${given} ${surname}`));
  for (const displayName of names.slice(0, CLASS_SIZE - 2)) {
    await runDevAction('insertRosterStudent', { institutionId, classId, displayName });
  }

  const studentPage = await openApp(student);
  await expect(studentPage.getByText('Bugün nasılsın?')).toBeVisible();
  await captureScreen(studentPage, 'showcase-long-name');
  await submitIhlasAudio(runDevAction, { ...school, student }, { score: 84 });

  const page = await openApp(school.teacher);
  await getButton(page, 'Öğrenciler').click();
  await expect(page.getByText('AYŞE NUR AK')).toBeVisible();
  await captureScreen(page, 'student-list-large');
  await goBack(page);
  await openClassHome(page);
  await getButton(page, /Ezber çizelgesi/).click();
  await getButton(page, LONGEST_NAME).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-grid-large');
  await goBack(page, 2);
  await getQueueTab(page).click();
  await expect(getQueueRow(page, 'M. A. Karahisarlıoğlu')).toBeVisible();
  await captureScreen(page, 'review-queue-long-name');
  await getQueueRow(page, 'M. A. Karahisarlıoğlu').click();
  await expect(getButton(page, 'Dinle')).toBeEnabled();
  await captureScreen(page, 'review-long-name');
});

test('a parent of four', async ({ school, openApp, runDevAction }) => {
  const { institutionId } = school;
  const studentIds = [school.student.studentId];
  for (const [grade, displayName] of [
    [8, LONGEST_NAME],
    [3, 'IŞIL İREM DEMİR'],
    [1, 'ÜMMÜGÜLSÜM DEMİR'],
  ] as const) {
    const classId = await runDevAction('insertClass', { institutionId, name: `${grade}/A`, grade });
    studentIds.push(
      await runDevAction('insertRosterStudent', { institutionId, classId, displayName }),
    );
  }
  const page = await openApp(
    await runDevAction<Person>('insertParent', { institutionId, studentIds }),
  );
  const lastChild = page.getByRole('radio').last();
  await lastChild.click();
  await expect(lastChild).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'parent-home-four-children');
});
