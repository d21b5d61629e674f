import type { Browser, Page } from '@playwright/test';

const WORKSHEET_HTML = `<meta charset="utf-8">
  <body style="font: 22px sans-serif; margin: 48px">
    <h1>Med Harfleri</h1>
    <p>Elif, vav ve ya harfleri, kendilerinden önceki harfi bir elif miktarı uzatır.</p>
    <ol><li>İhlâs suresindeki med harflerini bulun.</li><li>Her birini üç kez okuyun.</li></ol>
    <h1 style="break-before: page">Alıştırmalar</h1>
  </body>`;

/** A two-page PDF, in the form that `pickFile` and a multipart request take. */
export async function createWorksheetPdf(
  browser: Browser,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const page = await browser.newPage();
  await page.setContent(WORKSHEET_HTML);
  const buffer = await page.pdf({ format: 'A4' });
  await page.close();
  return { name: 'med-harfleri.pdf', mimeType: 'application/pdf', buffer };
}

export function openLibrary(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Kütüphane' }).click();
}
