import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { attachIhlasAudio, submitIhlasAudio } from './support/ihlasAudio';
import { getButton, goBack } from './support/locators';
import { setOffline } from './support/network';
import { openPractice, waitForRecordedSeconds } from './support/recite';

/** Word 7 is the second word of verse 3. */
const ANALYSIS = { score: 60, errors: [{ type: 'tajweed', note: 'shortGunne', wordIndex: 7 }] };

/** Returns a function that lists the position and rate of every playback start so far. */
async function observePlayback(page: Page) {
  const starts = await page.evaluateHandle(() => {
    const observedStarts: { startMs: number; rate: number }[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const startMs = Math.round(this.currentTime * 1000);
      observedStarts.push({ startMs, rate: this.playbackRate });
      return play.call(this);
    };
    return observedStarts;
  });
  return () => starts.jsonValue();
}

async function openFirstAttempt(page: Page): Promise<void> {
  await openPractice(page);
  await page.getByRole('tab', { name: '3 Ezbere oku' }).click();
  await getButton(page, /1\. deneme/).click();
  await expect(getButton(page, 'Kaydı dinle')).toBeEnabled();
}

test.describe('with reference audio', () => {
  test.beforeEach(({ school, runDevAction }) => attachIhlasAudio(runDevAction, school));

  test('a verse range loops the chosen number of times at the chosen speed', async ({
    school,
    openApp,
  }) => {
    const page = await openApp(school.student);
    const listPlaybackStarts = await observePlayback(page);
    await openPractice(page);

    await getButton(page, 'Hız: 1×').click();
    await page.getByRole('checkbox', { name: 'Döngü' }).click();
    await getButton(page, /^Başlangıç/).click();
    await page.getByRole('radio', { name: '2. ayet' }).click();
    await page.getByRole('radio', { name: '2 kez' }).click();
    await getButton(page, 'Döngüyü başlat').click();
    await expect(page.getByText('Sıra sende · 2/2')).toBeVisible();
    await expect(getButton(page, 'Dinle')).toBeVisible();

    expect(await listPlaybackStarts()).toMatchObject(Array(2).fill({ startMs: 2960, rate: 0.75 }));
  });

  test("a marked word plays in the student's and then in the reference voice", async ({
    school,
    openApp,
    runDevAction,
  }) => {
    await submitIhlasAudio(runDevAction, school, {
      ...ANALYSIS,
      wordTimings: [{ wordIndex: 7, startMs: 1060, endMs: 1500 }],
    });
    const page = await openApp(school.student);
    const listPlaybackStarts = await observePlayback(page);
    await openFirstAttempt(page);

    await getButton(page, /Tecvid notu/).click();

    await expect.poll(listPlaybackStarts).toMatchObject([{ startMs: 1000 }, { startMs: 5940 }]);
  });

  test('Feedback opens Practice on a loop of the weakest verse', async ({
    school,
    openApp,
    runDevAction,
  }) => {
    await submitIhlasAudio(runDevAction, school, ANALYSIS);
    const page = await openApp(school.student);
    const listPlaybackStarts = await observePlayback(page);
    await openFirstAttempt(page);

    await getButton(page, '3. ayeti çalış').click();

    await expect(page.getByRole('checkbox', { name: 'Döngü' })).toBeChecked();
    await expect.poll(async () => (await listPlaybackStarts())[0]).toMatchObject({ startMs: 5320 });
  });

  test('an item that was opened once plays after an offline relaunch', async ({
    school,
    openApp,
  }) => {
    const page = await openApp(school.student);
    await openPractice(page);
    await expect(getButton(page, '4. ayet')).toBeVisible();
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('referenceAudio'));
    await setOffline(page, true);
    await page.reload();
    const listPlaybackStarts = await observePlayback(page);

    await openPractice(page);
    await getButton(page, '4. ayet').click();

    await expect.poll(listPlaybackStarts).toMatchObject([{ startMs: 7940 }]);
  });
});

test('a Repeat attempt counts as practice and stays on the phone', async ({
  school,
  openApp,
  callApi,
}) => {
  const page = await openApp(school.student);
  await openPractice(page);

  await getButton(page, 'Tekrar etmeye geç').click();
  await getButton(page, 'Kayda başla').click();
  await waitForRecordedSeconds(page, 5);
  await getButton(page, 'Kaydı bitir').click();
  await getButton(page, 'Kaydını dinle').click();
  await goBack(page);

  await expect(getButton(page, /İhlâs/)).toContainText('Çalışıyorsun');
  expect(await callApi(school.student, 'GET', '/recitations')).toMatchObject({ items: [] });
});
