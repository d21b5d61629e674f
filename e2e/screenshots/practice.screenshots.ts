import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import {
  attachIhlasAudio,
  IHLAS_AUDIO_PATH,
  SAMPLE_WAVEFORM,
  submitIhlasAudio,
} from '../support/ihlasAudio';
import { getButton, getTab, goBack } from '../support/locators';
import { setOffline, suspendRequests } from '../support/network';
import {
  createMicrophoneFile,
  openPractice,
  openRecite,
  recordAndSend,
  refuseNextUpload,
  waitForRecordedSeconds,
} from '../support/recite';
import { buildMissedWords, createRecord, setAnalyzerBehavior } from '../support/schoolData';
import { leaveAndReturn } from '../support/settings';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

const ANALYSIS = {
  score: 84,
  errors: [
    { type: 'missedWord', note: 'wordNotHeard', wordIndex: 13 },
    { type: 'style', note: 'longHesitation', wordIndex: 9 },
  ],
  strengths: ['tempoEven'],
  waveform: SAMPLE_WAVEFORM,
};

test('plan', async ({ school, openApp, runDevAction, callApi }) => {
  const { student, teacher, planItemIds } = school;
  const attempts = [
    { planItemId: planItemIds[0], score: 88, teacherGrade: 92, daysAgo: 1 },
    { planItemId: planItemIds[2], score: 81, teacherGrade: 85, daysAgo: 5 },
    { planItemId: planItemIds[3], score: 62, daysAgo: 0 },
    { planItemId: planItemIds[4], score: 48, teacherGrade: 50, daysAgo: 2 },
  ];
  for (const { planItemId, score, teacherGrade, daysAgo } of attempts) {
    const id = await runDevAction('createRecitationDaysAgo', {
      student,
      planItemId,
      analysis: { score },
      daysAgo,
    });
    if (teacherGrade)
      await callApi(teacher, 'PATCH', `/recitations/${id}/grade`, { data: { teacherGrade } });
  }
  const session = {
    id: randomUUID(),
    planItemId: school.planItemId,
    startedAt: new Date(),
    durationSec: 60,
  };
  await callApi(student, 'POST', '/practice-sessions', { data: session });
  const page = await openApp(student);

  await captureQueryStates(page, 'plan', {
    pathPattern: /^\/plan$/,
    openScreen: () => getTab(page, 'Ezber').click(),
  });
  await expect(page.getByText('Güzel gidiyorsun!')).toBeVisible();
  await captureScreen(page, 'plan');
  await captureQueryStates(page, 'recitation-history', {
    pathPattern: /^\/recitations$/,
    openScreen: () => getButton(page, 'Okumalarım').click(),
  });
  await expect(getButton(page, /Kureyş/)).toBeVisible();
  await captureScreen(page, 'recitation-history');
});

test('empty plan', async ({ school, openApp }) => {
  const page = await openApp(school.student);
  await page.route('**/plan', async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), entries: [] } });
  });

  await getTab(page, 'Ezber').click();
  await expect(page.getByText('Henüz ezber yok')).toBeVisible();
  await captureScreen(page, 'plan-empty');
  await getButton(page, 'Okumalarım').click();
  await expect(page.getByText('Henüz okuma yok')).toBeVisible();
  await captureScreen(page, 'recitation-history-empty');
});

test('practice', async ({ school, openApp, runDevAction }) => {
  await attachIhlasAudio(runDevAction, school);
  const { microphonePath } = await createMicrophoneFile(runDevAction, IHLAS_AUDIO_PATH);
  const page = await openApp(school.student, { microphonePath });

  await captureQueryStates(page, 'practice', {
    pathPattern: /^\/plan-items\/[^/]+$/,
    openScreen: () => openPractice(page),
  });
  await getButton(page, '2. ayet').click();
  await captureScreen(page, 'practice-listen');
  await page.getByRole('checkbox', { name: 'Döngü' }).click();
  await page.getByRole('radio', { name: '10 kez' }).click();
  await captureScreen(page, 'practice-loop-sheet');
  await getButton(page, 'Döngüyü başlat').click();
  await getButton(page, 'Hız: 1×').click();
  await getButton(page, /^Gizle/).click();
  await expect(page.getByText(/Sıra sende/)).toBeVisible();
  await captureScreen(page, 'practice-loop');

  await getTab(page, '2 Tekrar et').click();
  await captureScreen(page, 'practice-repeat');
  await getButton(page, /^Gizle/).click();
  await getButton(page, 'Kayda başla').click();
  await waitForRecordedSeconds(page, 3);
  await captureScreen(page, 'practice-repeat-recording');
  await getButton(page, 'Kaydı bitir').click();
  await getButton(page, 'Kaydını dinle').click();
  await captureScreen(page, 'practice-repeat-recorded');
  await getTab(page, '3 Ezbere oku').click();
  await captureScreen(page, 'practice-recite-step');

  await goBack(page);
  await openPractice(page, 'Rabbenâ Âtinâ');
  await expect(page.getByText('Anlamı')).toBeVisible();
  await captureScreen(page, 'practice-prayer-without-audio', { height: 1050 });
});

test('recite', async ({ school, openApp, runDevAction }) => {
  await setAnalyzerBehavior(runDevAction, school, 'stall');
  const { microphonePath } = await createMicrophoneFile(runDevAction, IHLAS_AUDIO_PATH);
  const page = await openApp(school.student, { microphonePath });
  await openRecite(page);

  await expect(getButton(page, 'Kaydı başlat')).toBeVisible();
  await captureScreen(page, 'recite-ready');
  await recordAndSend(page, 1);
  await captureScreen(page, 'recite-too-short');
  await captureScreen(page, 'recite-discard', { trigger: getButton(page, 'Sil') });
  await getButton(page, 'Kaydı sil').click();
  await getButton(page, 'Kaydı başlat').click();
  await waitForRecordedSeconds(page, 3);
  await captureScreen(page, 'recite-recording');
  await getButton(page, 'Kaydı bitir').click();
  await expect(getButton(page, 'Dinle')).toBeEnabled();
  await captureScreen(page, 'recite-recorded');
  await getButton(page, 'Sil').click();
  await getButton(page, 'Kaydı sil').click();
  await getButton(page, 'Kaydı başlat').click();
  await waitForRecordedSeconds(page, 4);
  await leaveAndReturn(page);
  await expect(getButton(page, 'Dinle')).toBeEnabled();
  await captureScreen(page, 'recite-interrupted');
  await getButton(page, 'Kapat').click();
  await captureScreen(page, 'practice-draft');
  await getButton(page, 'Kaydımı aç').click();

  await setOffline(page, true);
  await getButton(page, 'Gönder').click();
  await expect(getButton(page, 'Kaydı dinle')).toBeEnabled();
  await captureScreen(page, 'feedback-queued');
  await refuseNextUpload(page);
  await setOffline(page, false);
  await expect(getButton(page, 'Yeniden gönder')).toBeVisible();
  await captureScreen(page, 'feedback-refused');
  await page.reload();
  await getTab(page, 'Ezber').click();
  await captureScreen(page, 'plan-refused');

  const resumeUpload = await suspendRequests(page, /^\/recitations$/);
  await getButton(page, 'Kaydı aç').click();
  await getButton(page, 'Yeniden gönder').click();
  await captureScreen(page, 'feedback-uploading');
  await resumeUpload();
  await expect(page.getByText('Asistan seni dinliyor')).toBeVisible();
  await captureScreen(page, 'feedback-analyzing');
});

test('recite without the microphone', async ({ school, openApp }) => {
  const page = await openApp(school.student, { permissions: [] });
  await openRecite(page);

  await getButton(page, 'Kaydı başlat').click();
  await expect(getButton(page, 'Ayarları aç')).toBeVisible();
  await captureScreen(page, 'recite-permission-denied');
});

test('feedback', async ({ school, openApp, runDevAction, callApi }) => {
  const { student, teacher, planItemId } = school;
  const missedVerse = buildMissedWords([6, 7, 8, 9]);
  const otherErrors = [
    { type: 'addedWord', note: 'extraWord', wordIndex: 12 },
    { type: 'style', note: 'tempoFast', wordIndex: null },
  ];
  await attachIhlasAudio(runDevAction, school);
  await submitIhlasAudio(runDevAction, school, { failureReason: 'noSpeech' });
  await runDevAction('createRecitation', { student, planItemId, analysis: 'error' });
  await submitIhlasAudio(runDevAction, school, {
    ...ANALYSIS,
    score: 52,
    strengths: [],
    errors: [...missedVerse, ...otherErrors],
  });
  const recitationId = await submitIhlasAudio(runDevAction, school, ANALYSIS);
  const page = await openApp(student);
  await openPractice(page);
  await getTab(page, '3 Ezbere oku').click();
  await expect(getButton(page, /4\. deneme/)).toBeVisible();
  await captureScreen(page, 'practice-attempts');
  await getButton(page, 'Tümü').click();

  async function captureAttempt(attemptNumber: number, name: string, height?: number) {
    await getButton(page, new RegExp(`${attemptNumber}\\. deneme`)).click();
    await expect(getButton(page, 'Yeniden oku')).toBeVisible();
    await captureScreen(page, name, { height });
    await goBack(page);
  }

  await captureQueryStates(page, 'feedback', {
    pathPattern: /^\/recitations\/[^/]+$/,
    openScreen: () => getButton(page, /4\. deneme/).click(),
  });
  await goBack(page);
  await captureAttempt(1, 'feedback-no-speech');
  await captureAttempt(2, 'feedback-unscored');
  await captureAttempt(3, 'feedback-try-again');
  await captureAttempt(4, 'feedback');

  const teacherComment =
    'Maşallah Zeynep, çok ilerledin. Son ayeti birkaç kez daha dinlersen tam olacak.';
  await callApi(teacher, 'PATCH', `/recitations/${recitationId}/grade`, {
    data: { teacherGrade: 90, teacherComment },
  });
  await createRecord(callApi, teacher, '/in-class-recitations', {
    studentId: student.studentId,
    planItemId,
    teacherGrade: 100,
  });
  await captureAttempt(5, 'feedback-in-class');
  await captureAttempt(4, 'feedback-graded', 1350);
});

test('parent', async ({ school, openApp, runDevAction }) => {
  const errors = [
    { type: 'missedWord', note: 'wordSoundedDifferent', wordIndex: 3 },
    { type: 'tajweed', note: 'shortMeddMuttasil', wordIndex: 4 },
    { type: 'tajweed', note: 'shortGunne', wordIndex: 12 },
    { type: 'style', note: 'shortMeddMunfasil', wordIndex: 10 },
  ];
  const kureysItemId = school.planItemIds[3];
  await runDevAction('createRecitation', {
    student: school.student,
    planItemId: kureysItemId,
    analysis: { ...ANALYSIS, errors },
  });
  const page = await openApp(school.parent);

  await captureQueryStates(page, 'plan-for-parent', {
    pathPattern: /^\/plan$/,
    openScreen: () => getButton(page, 'Plan').click(),
  });
  await expect(page.getByText('Güzel ilerliyor')).toBeVisible();
  await captureScreen(page, 'plan-for-parent');
  await getButton(page, /Kureyş/).click();
  await getButton(page, /1\. deneme/).click();
  await expect(getButton(page, 'Kaydı dinle')).toBeEnabled();
  await captureScreen(page, 'feedback-for-parent', { height: 1150 });
});
