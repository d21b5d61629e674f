import { expect, test } from '../support/fixtures';
import { getButton, getTab, goBack } from '../support/locators';
import { setOffline } from '../support/network';
import { getQueueRow, getQueueTab } from '../support/review';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { populateReviewClass } from './reviewClass';

test('review queue and grading', async ({ school, openApp, runDevAction, callApi }) => {
  await populateReviewClass(school, runDevAction, callApi);
  const page = await openApp(school.teacher);
  await getQueueTab(page).click();
  await expect(getQueueRow(page, 'Zeynep Demir')).toBeVisible();
  await captureScreen(page, 'review-queue');

  await page.getByRole('tab', { name: 'Not verdiklerim' }).click();
  await expect(getQueueRow(page, 'Zeynep Demir').first()).toBeVisible();
  await captureScreen(page, 'review-queue-graded');
  await getQueueRow(page, 'Zeynep Demir').first().click();
  await expect(getButton(page, 'Notu güncelle')).toBeVisible();
  await captureScreen(page, 'review-graded');
  await goBack(page);
  await getTab(page, /^Bekleyen/).click();

  await getQueueRow(page, 'Zeynep Demir').click();
  await expect(getButton(page, 'Dinle')).toBeEnabled();
  await captureScreen(page, 'review');

  await getButton(page, 'Not vermeden sıradakine geç').click();
  await expect(page.getByText('Asistan: 58')).toBeVisible();
  await page.getByRole('tab', { name: 'Geçti' }).click();
  await page.getByRole('textbox', { name: 'Yorum' }).fill('Sınıfta eksiksiz okudun, aferin.');
  await captureScreen(page, 'review-override');
  await setOffline(page, true);
  await getButton(page, 'Kaydet ve sıradakine geç').click();
  await captureScreen(page, 'review-save-failed');
  await setOffline(page, false);
  await goBack(page);
  await getButton(page, 'Kaydetmeden çık').click();

  await getButton(page, 'Sınıf').click();
  await captureScreen(page, 'review-queue-filter');
  await page.getByRole('radio', { name: /5\/A/ }).click();
  await getButton(page, 'Asistan').click();
  await page.getByRole('radio', { name: 'Asistan puanı yok' }).click();
  await getQueueRow(page, 'Eymen Koç').click();
  await expect(getButton(page, 'Dinle')).toBeEnabled();
  await captureScreen(page, 'review-no-score');

  await page.getByRole('radio', { name: '50' }).click();
  await getButton(page, 'Kaydet ve bitir').click();
  await expect(getButton(page, 'Okumalara dön')).toBeVisible();
  await captureScreen(page, 'review-finished');
  await getButton(page, 'Okumalara dön').click();
  await captureScreen(page, 'review-queue-no-match');
});

test('review states', async ({ school, openApp, runDevAction }) => {
  const page = await openApp(school.teacher);
  await captureQueryStates(page, 'review-queue', {
    pathPattern: /^\/review-queue$/,
    openScreen: () => getQueueTab(page).click(),
  });
  await expect(page.getByRole('heading', { name: 'Bekleyen okuma yok' })).toBeVisible();
  await captureScreen(page, 'review-queue-empty');

  await runDevAction('createRecitation', { ...school, analysis: { score: 84 } });
  await captureQueryStates(page, 'review', {
    pathPattern: /^\/recitations\/[^/]+$/,
    openScreen: () => getQueueRow(page, 'Zeynep Demir').click(),
  });
});
