import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getCelebration } from './support/celebrations';
import { expect, test, type School } from './support/fixtures';
import { getButton, getTab, goBack } from './support/locators';

function buildDeposit({ student }: School) {
  return { id: randomUUID(), studentIds: [student.studentId], virtue: 'kindness', points: 5 };
}

async function saveSheet(page: Page): Promise<void> {
  const saveButton = getButton(page, 'Kaydet');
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
  await getButton(page, /Hedef tarihi/).click();
  await page.getByTestId('date-picker').fill('2099-01-31');
  await saveSheet(page);

  await getButton(page, /Kitap okumak 31 Ocak 2099/).click();
  await titleField.fill('Kardeşime kitap okumak');
  await saveSheet(page);

  await page.getByRole('checkbox', { name: 'Kardeşime kitap okumak' }).click();
  await expect(page.getByText('Aferin, hedefini tamamladın!')).toBeVisible();

  await getButton(page, /Kardeşime kitap okumak Tamamlandı/).click();
  await page.getByRole('button', { name: 'Hedefi sil' }).click();
  await getButton(page, 'Sil').click();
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
  await expect(getButton(secondPhone, 'İlk iyilik')).toBeVisible();
  await expect(secondPhone.getByTestId('celebration')).toBeHidden();
  await expect(page.getByTestId('celebration')).toBeHidden();
});

test('a celebration waits until the student has left the recorder', async ({
  school,
  openApp,
  callApi,
}) => {
  const page = await openApp(school.student, { keepCelebrations: true });
  await getButton(page, /Tahiyyât/).click();
  await expect(getTab(page, /Ezbere oku/)).toBeVisible();

  await callApi(school.teacher, 'POST', '/deposits', { data: buildDeposit(school) });
  await expect(page.getByText('5 puan · Tohum')).toBeAttached();
  await expect(page.getByTestId('celebration')).toBeHidden();

  await goBack(page);
  await expect(getCelebration(page)).toContainText('İlk iyilik');
});
