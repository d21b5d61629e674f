import { UNDO_PERIOD_MS } from '../../src/services/queues/inClassGradeQueue';
import { openSurahList } from '../support/classSettings';
import { readSharedFile } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, goBack } from '../support/locators';
import { setOffline } from '../support/network';
import { openProgressGrid, scrollGridToEnd, serveLargeGrid } from '../support/progressGrid';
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

test('one-tap grades', async ({ school, openApp, runDevAction, callApi }) => {
  await populateReviewClass(school, runDevAction, callApi);
  const page = await openApp(school.teacher);
  await openProgressGrid(page);
  await page.getByRole('radio', { name: '95' }).click();
  await captureScreen(page, 'progress-grid-preset');

  await setOffline(page, true);
  // The undo period is shorter than a capture, so the page's timer for it is extended.
  await page.evaluate(`{
    const { setTimeout: startTimer } = window;
    window.setTimeout = (callback, delayMs) => {
      if (delayMs !== ${UNDO_PERIOD_MS}) return startTimer(callback, delayMs);
      window.endUndoPeriod = callback;
    };
  }`);
  await getButton(page, /^Muhammed Mustafa Karahisarlıoğlu, Kureyş/).click();
  await captureScreen(page, 'progress-grid-undo');
  await page.evaluate('endUndoPeriod()');
  await captureScreen(page, 'progress-grid-undo-dialog', {
    trigger: getButton(page, /95 gönderilecek/),
  });
  await getButton(page, 'Vazgeç').click();

  await page.route('**/in-class-recitations', (route) =>
    route.fulfill({ status: 404, json: { code: 'notFound', message: 'Simulated refusal' } }),
  );
  await setOffline(page, false);
  await expect(getButton(page, 'Yeniden gönder')).toBeVisible();
  await captureScreen(page, 'progress-grid-refused');
});

test('a large grid', async ({ school, openApp }) => {
  const page = await openApp(school.teacher);
  await serveLargeGrid(page);
  await openProgressGrid(page);
  await scrollGridToEnd(page);
  await captureScreen(page, 'progress-grid-many-items');
});

test('a long option list', async ({ school, openApp }) => {
  const page = await openApp(school.teacher);
  await openSurahList(page);
  await captureScreen(page, 'select-sheet');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'select-sheet-no-results');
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
