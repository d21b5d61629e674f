import type { Page } from '@playwright/test';
import path from 'node:path';

import { API_URL } from './environment';
import { expect, test, type RunDevAction } from './fixtures';
import { getButton, getTab } from './locators';

/** Opens an item of the signed-in student's plan. */
export async function openPractice(page: Page, title = 'İhlâs Suresi'): Promise<void> {
  await getTab(page, 'Ezber').click();
  await page.getByRole('button', { name: title }).click();
}

export async function openRecite(page: Page, title?: string): Promise<void> {
  await openPractice(page, title);
  await page.getByRole('tab', { name: '3 Ezbere oku' }).click();
  await getButton(page, 'Okumaya başla').click();
}

/** Waits until the recorder's timer shows at least `seconds`, which must be under a minute. */
export async function waitForRecordedSeconds(page: Page, seconds: number): Promise<void> {
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).split(':')[1]);
  await expect
    .poll(readSeconds, { intervals: [200], timeout: 60_000 })
    .toBeGreaterThanOrEqual(seconds);
}

export async function recordAndSend(page: Page, seconds = 4): Promise<void> {
  await getButton(page, 'Kaydı başlat').click();
  await waitForRecordedSeconds(page, seconds);
  await getButton(page, 'Kaydı bitir').click();
  await getButton(page, 'Gönder').click();
}

/** Converts `audioPath` to WAV, the only format that Chromium's fake microphone plays. */
export async function createMicrophoneFile(runDevAction: RunDevAction, audioPath: string) {
  const outputPath = test.info().outputPath(`${path.basename(audioPath)}.wav`);
  const { durationSeconds } = await runDevAction<{ durationSeconds: number }>('convertToWav', {
    audioPath,
    outputPath,
  });
  return { microphonePath: outputPath, seconds: Math.ceil(durationSeconds) };
}

/** Answers the next upload as the server does once the daily limit is reached. */
export async function refuseNextUpload(page: Page): Promise<void> {
  const json = {
    code: 'dailyUploadLimitReached',
    message: 'Simulated refusal',
    details: { maxCount: 200 },
  };
  await page.route(`${API_URL}/recitations`, (route) => route.fulfill({ status: 409, json }), {
    times: 1,
  });
}
