import { readSharedFile } from '../support/device';
import { expect, test, type School } from '../support/fixtures';
import { getButton, goBack } from '../support/locators';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

test('PINs of a school', async ({ school, openApp, runDevAction }, testInfo) => {
  const { institutionId, classId } = school;
  await runDevAction('insertSamplePins', { institutionId, classId });
  const page = await openApp(school.admin);

  await captureQueryStates(page, 'pins', {
    pathPattern: /^\/pins\//,
    openScreen: () => page.getByRole('tab', { name: "PIN'ler" }).click(),
  });
  await expect(getButton(page, /5\/A Öğrenci/)).toBeVisible();
  await captureScreen(page, 'pins', { height: 1100 });

  await getButton(page, 'Gör ve yenile').click();
  await captureScreen(page, 'pins-locked');
  await getButton(page, 'Kapat').click();

  await getButton(page, 'Tüm okula PIN oluştur').click();
  await page.getByRole('radio', { name: /Kaydolmayan herkese/ }).click();
  await captureScreen(page, 'pins-generate');
  await captureScreen(page, 'pins-replace-confirmation', {
    trigger: getButton(page, "PIN'leri oluştur"),
  });
  await getButton(page, "PIN'leri değiştir").click();
  const { content } = await readSharedFile(getButton(page, 'Yazdır ya da paylaş'));
  await captureScreen(page, 'pins-exported');

  const sheetPage = await page.context().newPage();
  await sheetPage.setContent(content.toString());
  await sheetPage.pdf({ path: testInfo.outputPath('pin-sheet.pdf'), preferCSSPageSize: true });
});

test('PINs of a class and of the staff', async ({ school, openApp, runDevAction }) => {
  const { institutionId, classId } = school;
  await runDevAction('insertSamplePins', { institutionId, classId });
  const page = await openApp(school.admin);
  await page.getByRole('tab', { name: "PIN'ler" }).click();

  await captureQueryStates(page, 'pins-staff', {
    pathPattern: /^\/pins\/holders$/,
    openScreen: () => getButton(page, /Öğretmenler ve yöneticiler/).click(),
  });
  await expect(getButton(page, /Fatma Şahin/)).toBeVisible();
  await captureScreen(page, 'pins-staff');
  await goBack(page);

  await getButton(page, /6\/A Bu sınıfta/).click();
  await expect(page.getByRole('heading', { name: 'Bu sınıfta öğrenci yok' })).toBeVisible();
  await captureScreen(page, 'pins-class-empty');
  await goBack(page);

  await captureQueryStates(page, 'pins-class', {
    pathPattern: /^\/pins\/holders$/,
    openScreen: () => getButton(page, /5\/A Öğrenci/).click(),
  });
  const studentRow = getButton(page, /Elif Kaya/);
  await expect(studentRow).toBeVisible();
  await captureScreen(page, 'pins-class');

  await captureQueryStates(page, 'pins-person', {
    pathPattern: /^\/students\/.+\/pins$/,
    openScreen: () => studentRow.click(),
  });
  await expect(getButton(page, "Veli PIN'i oluştur")).toBeVisible();
  await captureScreen(page, 'pins-person');
  await getButton(page, "Veli PIN'i oluştur").click();
  await expect(getButton(page, 'Not aldım, kapat')).toBeVisible();
  await captureScreen(page, 'pins-person-issued');
});

test('PINs of an empty school', async ({ openApp, runDevAction }) => {
  const { admin } = await runDevAction<Pick<School, 'admin'>>('createEmptySchool');
  const page = await openApp(admin);

  await page.getByRole('tab', { name: "PIN'ler" }).click();
  await expect(page.getByText('Önce sınıflarınızı ekleyin')).toBeVisible();
  await captureScreen(page, 'pins-empty');
});

test('reset PIN', async ({ school, openApp }) => {
  const page = await openApp(school.admin);
  await page.getByRole('tab', { name: 'Öğretmenler' }).click();
  await getButton(page, /Ahmet Yıldız/).click();

  await getButton(page, /Şifre sıfırlama PIN'i/).click();
  await captureScreen(page, 'reset-pin');

  await getButton(page, "Sıfırlama PIN'i oluştur").click();
  await expect(getButton(page, 'Not aldım, kapat')).toBeVisible();
  await captureScreen(page, 'reset-pin-issued');
});
