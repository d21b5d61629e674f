import { expect, test, type School } from './support/fixtures';
import { getButton, goBack } from './support/locators';

test('an admin creates a class, its teacher and a student by hand', async ({
  openApp,
  runDevAction,
}) => {
  const { admin } = await runDevAction<Pick<School, 'admin'>>('createEmptySchool');
  const page = await openApp(admin);
  const addButton = getButton(page, 'Ekle');

  await page.getByRole('button', { name: 'Elle sınıf oluştur' }).click();
  await page.getByRole('textbox', { name: 'Sınıf adı' }).fill('b');
  await page.getByRole('button', { name: 'Sınıf düzeyi' }).click();
  await page.getByRole('radio', { name: '6. sınıf' }).click();
  await addButton.click();
  await page.getByRole('button', { name: '6/B' }).click();

  await page.getByRole('button', { name: 'Atamak için dokunun' }).click();
  await page.getByRole('textbox', { name: 'Adı soyadı' }).fill('Şule Işık');
  await addButton.click();
  await expect(addButton).toBeHidden();

  await page.getByRole('button', { name: 'Öğrenci ekle' }).click();
  await page.getByRole('textbox', { name: 'Adı soyadı' }).fill('Ali Kaya');
  await page.getByRole('textbox', { name: 'Öğrenci numarası' }).fill('7');
  await addButton.click();

  await expect(page.getByRole('button', { name: 'Öğretmenler Şule Işık' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ali Kaya 6/B · No 7' })).toBeVisible();
});

test('an admin finds a student, moves her and unlinks a parent', async ({
  openApp,
  school,
  runDevAction,
}) => {
  await runDevAction('insertClass', { institutionId: school.institutionId, name: '5/B', grade: 5 });
  const page = await openApp(school.admin);

  await page.getByRole('button', { name: 'Arayın, ekleyin' }).click();
  await page.getByRole('searchbox').fill('DEMIR');
  await page.getByRole('button', { name: 'Zeynep Demir' }).click();
  await page.getByRole('button', { name: 'Bilgileri düzenle' }).click();
  await page.getByRole('button', { name: 'Sınıfı: 5/A' }).click();
  await page.getByRole('radio', { name: '5/B' }).click();
  await page.getByRole('button', { name: 'Kaydet' }).click();
  await page.getByRole('button', { name: 'Ayşe Demir: Bağlantıyı kaldır' }).click();
  await getButton(page, 'Bağlantıyı kaldır').click();

  await expect(page.getByText('Bağlı veli yok')).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('button', { name: 'Zeynep Demir 5/B' })).toBeVisible();
});

test('an admin deactivates and reactivates a student', async ({ openApp, school }) => {
  const page = await openApp(school.admin);
  await page.getByRole('button', { name: '5/A 1 öğrenci' }).click();
  await page.getByRole('button', { name: 'Zeynep Demir' }).click();

  await page.getByRole('button', { name: 'Pasife al' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Pasife al' }).click();
  await page.getByRole('button', { name: 'Yeniden aktif yap' }).click();

  await expect(page.getByText('Bu öğrenci pasif')).toBeHidden();
});

test('removing a teacher signs them out on their open phone', async ({ openApp, school }) => {
  const teacherPage = await openApp(school.teacher);
  const page = await openApp(school.admin);

  await page.getByRole('tab', { name: 'Öğretmenler' }).click();
  await page.getByRole('button', { name: 'Ahmet Yıldız 5/A' }).click();
  await page.getByRole('button', { name: 'Okuldan çıkar' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Okuldan çıkar' }).click();

  await expect(page.getByRole('heading', { name: 'Henüz öğretmen yok' })).toBeVisible();
  await expect(getButton(teacherPage, 'Giriş yap')).toBeVisible();
});
