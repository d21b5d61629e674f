import type { Page } from '@playwright/test';

import { expect, test, type School } from './support/fixtures';
import { getButton, goBack } from './support/locators';
import { fillK12Connection, pickRosterFile, ROSTER_HEADER } from './support/roster';

async function syncWithK12Host(page: Page, host: string): Promise<void> {
  await page.getByRole('button', { name: 'K12 eşitlemesi' }).click();
  await page.getByRole('button', { name: 'Bağlantı bilgilerini gir' }).click();
  await fillK12Connection(page, host);
  await page.getByRole('button', { name: 'Kaydet ve eşitle' }).click();
}

test('an admin fills an empty school from a file, after a preview', async ({
  openApp,
  runDevAction,
}) => {
  const { admin } = await runDevAction<Pick<School, 'admin'>>('createEmptySchool');
  const page = await openApp(admin);

  await page.getByRole('button', { name: 'Dosyadan aktar' }).click();
  await pickRosterFile(page, [
    ROSTER_HEADER,
    '103;ÇAĞRI IŞIK;5-A',
    '105;ŞEYMA İNCE;6-B',
    ';ALİ KAYA;6-B',
  ]);
  await expect(page.getByText('Öğrenci numarası boş.')).toBeVisible();
  await page.getByRole('radio', { name: 'Yeni (2)' }).click();
  await expect(page.getByText('ÇAĞRI IŞIK')).toBeVisible();
  await page.getByRole('button', { name: 'Listeyi aktar' }).click();
  await page.getByRole('button', { name: 'Tamam' }).click();

  await expect(page.getByRole('heading', { name: 'Sınıflar (2)' })).toBeVisible();
  await expect(page.getByText('Sırada: öğretmenler')).toBeVisible();
});

test('an admin confirms that a conflict is the same student', async ({ openApp, school }) => {
  const page = await openApp(school.admin);

  await page.getByRole('button', { name: 'Dosyadan aktar' }).click();
  await pickRosterFile(page, [ROSTER_HEADER, '101;Zeynep Nur Demir;6/A']);
  await page.getByRole('tab', { name: 'Aynı öğrenci' }).click();
  await page.getByRole('button', { name: 'Listeyi aktar' }).click();
  await page.getByRole('button', { name: 'Onayla' }).click();
  await page.getByRole('button', { name: 'Tamam' }).click();

  await expect(page.getByRole('button', { name: '5/A 0 öğrenci' })).toBeVisible();
  await expect(page.getByRole('button', { name: '6/A 1 öğrenci' })).toBeVisible();
});

test('a malformed file is refused with its cause and row', async ({ openApp, school }) => {
  const page = await openApp(school.admin);

  await page.getByRole('button', { name: 'Dosyadan aktar' }).click();
  await pickRosterFile(page, [ROSTER_HEADER, '103;ÇAĞRI IŞIK;05.01.2027']);

  await expect(page.getByText('Excel sınıf adını tarihe çevirmiş (“05.01.2027”)')).toBeVisible();
  await expect(page.getByText('2. satır')).toBeVisible();
});

test('a K12 sync adds classes and shows its success', async ({ openApp, school }) => {
  const page = await openApp(school.admin);

  await syncWithK12Host(page, 'k12.example');
  await expect(page.getByText('Yeni öğrenci')).toBeVisible();
  await goBack(page);

  await expect(getButton(page, /K12 eşitlemesi.*Başarılı/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sınıflar (4)' })).toBeVisible();
});

test('a K12 system that is down shows as failed and changes nothing', async ({
  openApp,
  school,
}) => {
  const page = await openApp(school.admin);

  await syncWithK12Host(page, 'down.k12.example');
  await expect(page.getByText('K12 sistemine ulaşılamadı.')).toBeVisible();
  await goBack(page);

  await expect(getButton(page, /K12 eşitlemesi.*Başarısız/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sınıflar (1)' })).toBeVisible();
});
