import type { FileChooser, Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Presses `trigger` and answers the document picker with `file`, a path or in-memory content. */
export async function pickFile(
  trigger: Locator,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(file);
}

/** Presses `trigger` and returns the file that the app shares. A printed document is HTML. */
export async function readSharedFile(
  trigger: Locator,
): Promise<{ fileName: string; content: Buffer }> {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Shows the latest local notification as "title: body". Clicking it taps the notification. */
export function getSystemBanner(page: Page): Locator {
  return page.locator('#system-banner');
}
