import { readSharedFile } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { NEW_PASSWORD, parseSlips, registerWithSlip } from './support/registration';
import { pickRosterFile, ROSTER_HEADER } from './support/roster';

const HOME_TAB_BY_ROLE = { teacher: 'Okumalar', student: 'Vitrin', parent: 'Çocuğum' };

test('a setup code leads through file import and PIN slips to a teacher, a student and a parent', async ({
  openApp,
  runDevAction,
}) => {
  const { setupCode } = await runDevAction<{ setupCode: string }>('createSetupCode');
  const page = await openApp();

  await test.step('create the institution', async () => {
    await getButton(page, 'Yeni okul kur').click();
    await getField(page, 'Kurulum kodu').fill(setupCode);
    await getField(page, 'Okulun adı').fill('Çınaraltı Ortaokulu');
    await getButton(page, 'Devam et').click();
    await getField(page, 'Adınız ve soyadınız').fill('Mehmet Aksoy');
    await getField(page, 'Kullanıcı adı').fill('mehmet');
    await getField(page, 'Şifre').fill(NEW_PASSWORD);
    await getButton(page, 'Okulu kur').click();
  });

  await test.step('import the class lists', async () => {
    await getButton(page, 'Dosyadan aktar').click();
    await pickRosterFile(page, [ROSTER_HEADER, '101;İREM IŞIK;5/A', '202;OĞUZ ÜNAL;6/B']);
    await getButton(page, 'Listeyi aktar').click();
    await getButton(page, 'Tamam').click();
  });

  await test.step('add a teacher', async () => {
    await page.getByRole('tab', { name: 'Öğretmenler' }).click();
    await getButton(page, 'Öğretmen ekle').click();
    await getField(page, 'Adı soyadı').fill('Ahmet Yıldız');
    await getButton(page, 'Ekle').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  const slips = await test.step('generate and export the PINs', async () => {
    await page.getByRole('tab', { name: "PIN'ler" }).click();
    await getButton(page, 'Tüm okula PIN oluştur').click();
    await getButton(page, "PIN'leri oluştur").click();
    const { content } = await readSharedFile(getButton(page, 'Yazdır ya da paylaş'));
    await getButton(page, 'Kaydettim, kapat').click();
    return parseSlips(page, content);
  });

  for (const [role, homeTab] of Object.entries(HOME_TAB_BY_ROLE)) {
    const phone = await openApp();
    await registerWithSlip(
      phone,
      slips.find((slip) => slip.role === role)!,
      role,
    );
    await expect(phone.getByRole('tab', { name: homeTab })).toBeVisible();
  }
  await expect(getButton(page, /5\/A.*Tamamlandı/)).toBeVisible();
});
