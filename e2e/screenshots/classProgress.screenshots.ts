import { readSharedFile } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, goBack } from '../support/locators';
import { openClassHome } from '../support/review';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { populateReviewClass } from './reviewClass';

test('grid, missed words and term report', async ({
  school,
  openApp,
  runDevAction,
  callApi,
}, testInfo) => {
  await populateReviewClass(school, runDevAction, callApi);
  const page = await openApp(school.teacher);
  await openClassHome(page);

  await getButton(page, /Zor kelimeler/).click();
  await expect(page.getByRole('heading', { name: 'En çok atlanan kelimeler' })).toBeVisible();
  await captureScreen(page, 'missed-words');
  await goBack(page);

  await getButton(page, /Dönem raporu/).click();
  const { content } = await readSharedFile(getButton(page, /Bütün raporlar/));
  await captureScreen(page, 'term-report');
  await goBack(page);

  await getButton(page, /Ezber çizelgesi/).click();
  await expect(getButton(page, 'Zeynep Demir')).toBeVisible();
  await captureScreen(page, 'progress-grid');
  await getButton(page, /^Eymen Koç, Tahiyyât/).click();
  await expect(getButton(page, 'Kaydet')).toBeVisible();
  await captureScreen(page, 'progress-grid-grade');
  await getButton(page, 'Kapat').click();

  await getButton(page, 'Zeynep Demir').click();
  await getButton(page, /Dönem raporu/).click();
  await expect(getButton(page, 'PDF olarak paylaş')).toBeVisible();
  await captureScreen(page, 'term-report-student');

  const document = await page.context().newPage();
  await document.setContent(content.toString());
  await document.pdf({ path: testInfo.outputPath('term-report.pdf'), preferCSSPageSize: true });
});

test('class progress states', async ({ school, openApp }) => {
  const page = await openApp(school.teacher);
  await openClassHome(page);

  for (const [name, label] of [
    ['progress-grid', /Ezber çizelgesi/],
    ['term-report', /Dönem raporu/],
    ['missed-words', /Zor kelimeler/],
  ] as const) {
    await captureQueryStates(page, name, {
      pathPattern: new RegExp(`/${name}$`),
      openScreen: () => getButton(page, label).click(),
    });
    await captureScreen(page, `${name}-empty`);
    await goBack(page);
  }
});
