import { pickFile } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createWorksheetPdf, openLibrary } from './support/materials';
import { setOffline } from './support/network';
import { openPractice } from './support/recite';

test("a student opens the teacher's PDF, and again after an offline launch", async ({
  school,
  openApp,
  browser,
}) => {
  const teacherPage = await openApp(school.teacher);
  await openLibrary(teacherPage);
  await teacherPage.getByRole('radio', { name: 'Tecvid' }).click();
  await getButton(teacherPage, 'Materyal ekle').click();
  await teacherPage.getByRole('textbox', { name: 'Başlık' }).fill('Çalışma kâğıdı');
  await pickFile(getButton(teacherPage, /PDF ya da ses/), await createWorksheetPdf(browser));
  await getButton(teacherPage, 'Kaydet').click();
  await expect(getButton(teacherPage, /Çalışma kâğıdı, Tecvid, PDF/)).toBeVisible();

  const page = await openApp(school.student);
  async function readWorksheet() {
    await openLibrary(page);
    await getButton(page, /Çalışma kâğıdı/).click();
    const pdf = page.getByTestId('pdf-view').contentFrame();
    await expect(pdf.getByText('Med Harfleri', { exact: true })).toBeVisible();
  }
  await readWorksheet();
  await page.waitForFunction(
    `Object.values(localStorage).join().includes('/materials/{materialId}')`,
  );

  await setOffline(page, true);
  await page.reload();

  await readWorksheet();
});

test('Practice shows the material that the teacher attaches', async ({ school, openApp }) => {
  const teacherPage = await openApp(school.teacher);
  await openLibrary(teacherPage);
  await teacherPage.getByRole('searchbox').fill('IHLAS anlatir');
  await getButton(teacherPage, /İhlâs Suresi Bize Ne Anlatır/).click();
  await getButton(teacherPage, 'Plana bağla').click();
  await teacherPage.getByRole('checkbox', { name: 'İhlâs Suresi' }).click();

  const studentPage = await openApp(school.student);
  await openPractice(studentPage);
  await getButton(studentPage, /İhlâs Suresi Bize Ne Anlatır/).click();

  await expect(studentPage.getByText('İhlâs suresi bu inancın özetidir.')).toBeVisible();
});

test('a teacher edits a starter material and then deletes it', async ({ school, openApp }) => {
  const page = await openApp(school.teacher);
  await openLibrary(page);
  await getButton(page, /Fâtiha Suresini Tanıyalım/).click();
  await getButton(page, 'Düzenle').click();
  await page.getByRole('textbox', { name: 'Başlık' }).fill('Fâtiha ile Başlarken');
  await getButton(page, 'Kaydet').click();
  await expect(page.getByRole('heading', { name: 'Fâtiha ile Başlarken' })).toBeVisible();

  await getButton(page, 'Sil').click();
  await page.getByLabel('Materyal silinsin mi?').getByRole('button', { name: 'Sil' }).click();

  await expect(getButton(page, /İhlâs Suresi Bize Ne Anlatır/)).toBeVisible();
  await expect(getButton(page, /^Fâtiha/)).toBeHidden();
});
