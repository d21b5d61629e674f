import type { Page } from '@playwright/test';

import { expect, test, type RunDevAction, type School } from './support/fixtures';
import { IHLAS_WORD_TIMINGS, submitIhlasAudio } from './support/ihlasAudio';
import { getButton, getField, getTab, goBack } from './support/locators';
import { addLongPassage, YASIN_PART_ONE } from './support/longPassages';
import { setOffline, suspendRequests } from './support/network';
import { openRecite, recordAndSend } from './support/recite';
import { getQueueRow, getQueueTab } from './support/review';
import { buildMissedWords, insertClassmate, setAnalyzerBehavior } from './support/schoolData';

async function openReview(page: Page, studentName = 'Zeynep Demir'): Promise<void> {
  await getQueueTab(page).click();
  await getQueueRow(page, studentName).click();
}

async function submitClassmateRecitation(
  runDevAction: RunDevAction,
  school: School,
): Promise<string> {
  const student = await insertClassmate(runDevAction, school, 'Ali Kaya');
  return submitIhlasAudio(runDevAction, { ...school, student }, { score: 91 });
}

test("acceptance 3: the teacher's 75 passes an AI score of 65 and pays 25 points", async ({
  school,
  openApp,
  runDevAction,
  callApi,
}) => {
  const recitationId = await submitIhlasAudio(runDevAction, school, { score: 65 });
  const studentPage = await openApp(school.student);
  await expect(studentPage.getByText('0 puan · Tohum', { exact: true })).toBeVisible();
  const page = await openApp(school.teacher);

  await openReview(page);
  await expect(page.getByText('Asistan: 65')).toBeVisible();
  await getField(page, 'Not').fill('75');
  await getButton(page, 'Kaydet ve bitir').click();

  await expect(studentPage.getByText('25 puan · Tohum')).toBeVisible();
  await getTab(studentPage, 'Ezber').click();
  await expect(getButton(studentPage, /İhlâs Suresi.*Geçti/)).toBeVisible();
  expect(await callApi(school.parent, 'GET', `/recitations/${recitationId}`)).toMatchObject({
    teacherGrade: 75,
    passed: true,
  });
});

test("acceptance 6: a recitation whose analysis fails appears in the teacher's queue", async ({
  school,
  openApp,
  runDevAction,
  callApi,
}) => {
  await setAnalyzerBehavior(runDevAction, school, 'error');
  const page = await openApp(school.teacher);
  const studentPage = await openApp(school.student);

  await openRecite(studentPage);
  await recordAndSend(studentPage);

  await expect(getQueueTab(page)).toHaveAccessibleName('Okumalar, 1 yeni');
  await openReview(page);
  await expect(page.getByText('İnceleme sırasında bir hata oldu')).toBeVisible();
  expect(await callApi(school.student, 'GET', '/recitations')).toMatchObject({
    items: [{ status: 'analysisFailed', aiScore: null }],
  });
});

test('save and next plays the preloaded recitation and then finishes the queue', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await submitIhlasAudio(runDevAction, school, { score: 60 });
  const nextId = await submitClassmateRecitation(runDevAction, school);
  const page = await openApp(school.teacher);
  const nextAudioResponse = page.waitForResponse((response) =>
    response.url().endsWith(`${nextId}/audio`),
  );
  await openReview(page);
  await expect(page.getByRole('status', { name: 'Sıra: 1/2' })).toBeVisible();
  await nextAudioResponse;
  await suspendRequests(page, new RegExp(`${nextId}(/audio)?$`));

  await page.getByRole('radio', { name: '85' }).click();
  await getButton(page, 'Kaydet ve sıradakine geç').click();

  await expect(getButton(page, 'Duraklat')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ali Kaya' })).toBeVisible();
  await expect(page.getByRole('status', { name: 'Sıra: 2/2' })).toBeVisible();

  await getButton(page, 'Onayla ve bitir').click();
  await expect(page.getByText('2 okumaya not verdiniz')).toBeVisible();
  await getButton(page, 'Okumalara dön').click();
  await expect(page.getByRole('heading', { name: 'Bekleyen okuma yok' })).toBeVisible();
});

test('a tapped word plays from its start and stops before the end of the recording', async ({
  school,
  openApp,
  runDevAction,
}) => {
  const wordIndex = 4;
  await submitIhlasAudio(runDevAction, school, {
    score: 98,
    errors: [{ type: 'tajweed', wordIndex, note: 'shortGunne' }],
  });
  const page = await openApp(school.teacher);
  await openReview(page);
  await expect(getButton(page, 'Dinle')).toBeEnabled();
  const playback = await page.evaluateHandle(() => {
    const range = { startSeconds: 0, endSeconds: 0 };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      range.startSeconds = this.currentTime;
      this.onpause = () => (range.endSeconds = this.currentTime);
      return play.call(this);
    };
    return range;
  });

  await getButton(page, /Tecvid notu/).click();

  const { startMs, endMs } = IHLAS_WORD_TIMINGS[wordIndex]!;
  await expect
    .poll(async () => (await playback.jsonValue()).endSeconds)
    .toBeGreaterThan(endMs / 1000);
  const { startSeconds, endSeconds } = await playback.jsonValue();
  expect(startSeconds).toBeCloseTo(startMs / 1000, 0);
  expect(endSeconds).toBeLessThan(IHLAS_WORD_TIMINGS.at(-1)!.endMs / 1000);
});

test('a long passage scrolls to follow playback', async ({
  school,
  openApp,
  runDevAction,
  callApi,
}) => {
  const { planItemId, wordTimings } = await addLongPassage(callApi, school, YASIN_PART_ONE);
  const errors = buildMissedWords([wordTimings.length - 1]);
  await submitIhlasAudio(
    runDevAction,
    { ...school, planItemId },
    { score: 90, errors, wordTimings },
  );
  const page = await openApp(school.teacher);
  await openReview(page);
  const lastWord = getButton(page, /Eksik kelime/);
  await expect(lastWord).toBeAttached();
  await expect(lastWord).not.toBeInViewport();

  await getButton(page, 'Dinle').click();

  await expect(lastWord).toBeInViewport();
});

test('the playback speed is remembered after a relaunch', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await submitIhlasAudio(runDevAction, school, { score: 84 });
  const page = await openApp(school.teacher);
  await openReview(page);
  await getButton(page, /1×/).click();

  await page.reload();
  await openReview(page);

  await expect(getButton(page, /1,5×/)).toBeVisible();
});

test('a comment survives going back by mistake and saving offline', async ({
  school,
  openApp,
  runDevAction,
  callApi,
}) => {
  const teacherComment = 'Medlere dikkat edelim.';
  const recitationId = await submitIhlasAudio(runDevAction, school, { score: 84 });
  const page = await openApp(school.teacher, { viewport: { width: 320, height: 568 } });
  await openReview(page);
  await getButton(page, 'Yorum ekleyin').click();
  await getField(page, 'Yorum').fill(teacherComment);

  await goBack(page);
  await getButton(page, 'Düzenlemeye dön').click();
  await setOffline(page, true);
  await getButton(page, /^Onayla ve/).click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Sunucuya ulaşılamıyor' }).last(),
  ).toBeVisible();
  await setOffline(page, false);
  await getButton(page, /^Onayla ve/).click();

  await expect(page.getByRole('heading', { name: 'Hepsini dinlediniz' })).toBeVisible();
  expect(await callApi(school.student, 'GET', `/recitations/${recitationId}`)).toMatchObject({
    teacherComment,
  });
});

test('a score accepted from the filtered queue can be corrected', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await submitIhlasAudio(runDevAction, school, { score: 40 });
  await submitClassmateRecitation(runDevAction, school);
  const page = await openApp(school.teacher);
  await getQueueTab(page).click();
  await getButton(page, 'Asistan').click();
  await page.getByRole('radio', { name: 'Asistan geçirdi' }).click();

  await getButton(page, 'Onayla: Ali Kaya, 91').click();
  await expect(page.getByRole('heading', { name: 'Bu filtreye uyan okuma yok' })).toBeVisible();

  await page.getByRole('tab', { name: 'Not verdiklerim' }).click();
  await getQueueRow(page, 'Ali Kaya').click();
  await page.getByRole('tab', { name: 'Tekrar' }).click();
  await getButton(page, 'Notu güncelle').click();
  await expect(getQueueRow(page, 'Ali Kaya')).toHaveAccessibleName(/^91 .* Tekrar$/);
});
