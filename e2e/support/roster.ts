import type { Page } from '@playwright/test';

import { pickFile } from './device';
import { getField } from './locators';

export const ROSTER_HEADER = 'Öğrenci No;Adı Soyadı;Sınıfı';

/** On the import screen, picks a CSV file that consists of `lines`. */
export function pickRosterFile(page: Page, lines: string[]): Promise<void> {
  return pickFile(page.getByRole('button', { name: 'Dosya seç' }), {
    name: 'sinif-listesi.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

/** Fills in the open K12 connection sheet for a host of the fake K12 system. */
export async function fillK12Connection(page: Page, host: string): Promise<void> {
  await getField(page, 'OneRoster adresi').fill(`https://${host}/ims/oneroster/v1p1`);
  await getField(page, 'Token adresi').fill(`https://${host}/token`);
  await getField(page, 'İstemci kimliği').fill('rahle');
  await getField(page, 'Gizli anahtar').fill('client-secret');
}
