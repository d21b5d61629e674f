import { readSharedFile } from './support/device';
import { expect, test } from './support/fixtures';
import { submitIhlasAudio } from './support/ihlasAudio';
import { getButton } from './support/locators';
import { setOffline } from './support/network';
import { openProgressGrid, scrollGridToEnd, serveLargeGrid } from './support/progressGrid';
import { openClassHome } from './support/review';
import { createRecord } from './support/schoolData';

test('the grade form of a cell records a recitation heard in class', async ({
  school,
  openApp,
  callApi,
}) => {
  const page = await openApp(school.teacher);
  await openProgressGrid(page);

  await getButton(page, 'Zeynep Demir, Kevser Suresi: Başlamadı').click();
  await page.getByRole('dialog').getByRole('radio', { name: '95' }).click();
  await getButton(page, 'Kaydet').click();

  await expect(
    getButton(page, 'Zeynep Demir, Kevser Suresi: Geçti · en iyi puanı 95'),
  ).toBeVisible();
  expect(await callApi(school.student, 'GET', '/recitations')).toMatchObject({
    items: [{ planItemTitle: 'Kevser Suresi', teacherGrade: 95, durationMs: null }],
  });
});

test('one tap records the preset grade, also offline and across a relaunch', async ({
  school,
  openApp,
  callApi,
}) => {
  const page = await openApp(school.teacher);
  await openProgressGrid(page);
  await page.getByRole('radio', { name: '95' }).click();
  await setOffline(page, true);

  await getButton(page, 'Zeynep Demir, Kevser Suresi: Başlamadı').click();
  await expect(getButton(page, 'Zeynep Demir, Kevser Suresi: 95 gönderilecek')).toBeVisible();
  await page.reload();
  await setOffline(page, false);

  await expect
    .poll(() => callApi(school.student, 'GET', '/recitations'))
    .toMatchObject({ items: [{ planItemTitle: 'Kevser Suresi', teacherGrade: 95 }] });
});

test('the last cell of a large grid is under its title and beside its name', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.teacher);
  await serveLargeGrid(page);
  await openProgressGrid(page);

  await scrollGridToEnd(page);

  const lastCell = getButton(page, /^Öğrenci 40, Ezber 120:/);
  await expect(lastCell).toBeInViewport();
  const { x, y } = (await lastCell.boundingBox())!;
  expect((await page.getByRole('group', { name: /^Ezber 120/ }).boundingBox())!.x).toBeCloseTo(
    x,
    0,
  );
  expect((await getButton(page, 'Öğrenci 40').boundingBox())!.y).toBeCloseTo(y, 0);
});

test("an item's title stays above its column when the grid scrolls sideways", async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.teacher, { viewport: { width: 320, height: 693 } });
  await openProgressGrid(page);
  const lastTitle = page.getByRole('group', { name: /^Rabbenâ Âtinâ/ });
  const lastCell = getButton(page, /^Zeynep Demir, Rabbenâ Âtinâ/);

  await lastCell.scrollIntoViewIfNeeded();

  await expect(lastTitle).toBeInViewport();
  expect((await lastTitle.boundingBox())!.x).toBeCloseTo((await lastCell.boundingBox())!.x, 0);
});

test('the word that the class misses is marked in the text', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await submitIhlasAudio(runDevAction, school, {
    score: 84,
    errors: [{ type: 'missedWord', wordIndex: 13, note: 'wordNotHeard' }],
  });
  const page = await openApp(school.teacher);
  await openClassHome(page);

  await getButton(page, /Zor kelimeler/).click();

  await expect(page.getByRole('group', { name: /Eksik kelime/ })).toHaveText('كُفُوًا');
  await expect(page.getByText('1 öğrenci · %100')).toBeVisible();
});

test.describe('the term report', () => {
  const displayName = '=1+1 <b>Işıl & Öz';

  test.beforeEach(async ({ school, runDevAction, callApi }) => {
    const { institutionId, classId, planItemIds } = school;
    const studentId = await runDevAction('insertRosterStudent', {
      institutionId,
      classId,
      displayName,
      studentNumber: '007',
    });
    await createRecord(callApi, school.teacher, '/in-class-recitations', {
      studentId,
      planItemId: planItemIds[0],
      teacherGrade: 88,
    });
  });

  test("shares one student's PDF, with the name as text", async ({ school, openApp }) => {
    const page = await openApp(school.teacher);
    await openClassHome(page);
    await getButton(page, /Dönem raporu/).click();

    const { content } = await readSharedFile(getButton(page, /Raporu paylaş: =1\+1/));

    const document = await page.context().newPage();
    await document.setContent(content.toString());
    await expect(document.getByRole('heading', { level: 1 })).toHaveText([displayName]);
    await expect(document.getByRole('row', { name: /^Tahiyyât Geçti 88 1 / })).toBeVisible();
  });

  test("shares the class's spreadsheet for the chosen dates, with names as text", async ({
    school,
    openApp,
    runDevAction,
  }) => {
    const page = await openApp(school.teacher);
    await openClassHome(page);
    await getButton(page, /Dönem raporu/).click();
    await getButton(page, /^Başlangıç/).click();
    await page.getByTestId('date-picker').fill('2024-09-09');

    const { fileName, content } = await readSharedFile(getButton(page, /Not tablosu/));

    const [rows] = await runDevAction<[unknown[][]]>('readSpreadsheet', {
      base64: content.toString('base64'),
    });
    expect(fileName).toBe('Dönem raporu - 5-A.xlsx');
    expect(rows[0]![0]).toContain('5/A · 9 Eylül 2024');
    expect(rows[3]!.slice(0, 3)).toEqual(['007', displayName, 88]);
  });
});
