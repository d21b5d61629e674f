import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getCelebration } from './support/celebrations';
import { expect, test, type School } from './support/fixtures';

function buildDeposit({ student }: School) {
  return { id: randomUUID(), studentIds: [student.studentId], virtue: 'kindness', points: 5 };
}

async function saveSheet(page: Page): Promise<void> {
  const saveButton = page.getByRole('button', { name: 'Kaydet', exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

test('acceptance 7: opening the mood prompt again edits the entry and adds no point', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.student);
  const sheet = page.getByRole('dialog');
  await page.getByRole('radio', { name: 'Üzgün' }).click();
  await expect(sheet).toContainText('yalnızca öğretmenlerin görür');
  await sheet.getByRole('textbox').fill('Biraz yorgunum');
  await saveSheet(page);
  await expect(page.getByText('1 puan · Tohum')).toBeVisible();

  await page.getByRole('radio', { name: 'Üzgün', checked: true }).click();
  await expect(sheet.getByRole('textbox')).toHaveValue('Biraz yorgunum');
  await sheet.getByRole('radio', { name: 'Harika' }).click();
  await saveSheet(page);

  await expect(page.getByRole('radio', { name: 'Harika' })).toBeChecked();
  await page.getByText('1 puan · Tohum').click();
  await expect(page.getByText('Günlük ruh hâli')).toHaveCount(1);
});

test('a student creates, edits, completes and deletes a goal', async ({ school, openApp }) => {
  const page = await openApp(school.student);
  const titleField = page.getByRole('textbox', { name: 'Hedefin' });
  await page.getByRole('tab', { name: 'Gelişim' }).click();

  await page.getByRole('button', { name: 'Hedef ekle' }).click();
  await titleField.fill('Kitap okumak');
  await page.getByRole('button', { name: /Hedef tarihi/ }).click();
  await page.getByTestId('date-picker').fill('2099-01-31');
  await saveSheet(page);

  await page.getByRole('button', { name: /Kitap okumak 31 Ocak 2099/ }).click();
  await titleField.fill('Kardeşime kitap okumak');
  await saveSheet(page);

  await page.getByRole('checkbox', { name: 'Kardeşime kitap okumak' }).click();
  await expect(page.getByText('Aferin, hedefini tamamladın!')).toBeVisible();

  await page.getByRole('button', { name: /Kardeşime kitap okumak Tamamlandı/ }).click();
  await page.getByRole('button', { name: 'Hedefi sil' }).click();
  await page.getByRole('button', { name: 'Sil', exact: true }).click();
  await expect(page.getByText('Kendine bir hedef koy')).toBeVisible();
});

test('a new badge is celebrated once, on one phone only', async ({ school, openApp, callApi }) => {
  const options = { keepCelebrations: true, reducedMotion: 'no-preference' } as const;
  const page = await openApp(school.student, options);
  await expect(page.getByText('0 puan · Tohum')).toBeVisible();

  await callApi(school.teacher, 'POST', '/deposits', { data: buildDeposit(school) });
  await expect(getCelebration(page)).toContainText('İlk iyilik');
  const acknowledgement = page.waitForResponse('**/celebrations');
  await page.getByRole('button', { name: 'Devam et' }).click();
  await acknowledgement;

  const secondPhone = await openApp(school.student, options);
  await expect(secondPhone.getByRole('button', { name: 'İlk iyilik', exact: true })).toBeVisible();
  await expect(secondPhone.getByTestId('celebration')).toBeHidden();
  await expect(page.getByTestId('celebration')).toBeHidden();
});

test('a celebration waits until the student has left the recorder', async ({
  school,
  openApp,
  callApi,
}) => {
  const page = await openApp(school.student, { keepCelebrations: true });
  await page.getByRole('button', { name: /Tahiyyât/ }).click();
  await expect(page.getByRole('tab', { name: /Ezbere oku/ })).toBeVisible();

  await callApi(school.teacher, 'POST', '/deposits', { data: buildDeposit(school) });
  await expect(page.getByText('5 puan · Tohum')).toBeAttached();
  await expect(page.getByTestId('celebration')).toBeHidden();

  await page.getByRole('button', { name: 'Geri', exact: true }).click();
  await expect(getCelebration(page)).toContainText('İlk iyilik');
});
