import { expect, test, type School } from '../support/fixtures';
import { getButton } from '../support/locators';
import { suspendRequests } from '../support/network';
import { fillK12Connection, pickRosterFile, ROSTER_HEADER } from '../support/roster';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

const FIRST_LIST = [
  ROSTER_HEADER,
  '345;YUSUF ÇELİK;4/A',
  '101;ZEYNEP DEMİR;5/A',
  '102;EYMEN KOÇ;5/A',
  '103;İREM IŞIK;5/A',
  '104;MUHAMMED ABDURRAHMAN KARAHİSARLIOĞLU;5/B',
  '105;OĞUZ ÜNAL;5/B',
];
const NEXT_YEAR_LIST = [
  ROSTER_HEADER,
  '210;YUSUF ÇELİK;5/A',
  '211;BÜŞRA GÜNEŞ;5/A',
  ';ELİF AYDIN;5/A',
  '212;?EYMA KILIÇ;5/A',
  '101;ZEYNEP NUR DEMİR;6/A',
  '102;MİRAÇ DOĞAN;6/A',
  '103;İREM IŞIK;6/A',
  '104;MUHAMMED ABDURRAHMAN KARAHİSARLIOĞLU;6/B',
];
const SECTIONS = [
  ['conflict', 'Çakışan', 'MİRAÇ DOĞAN'],
  ['namesake', 'Aynı adlı', '5/A · No 210'],
  ['moved', 'Sınıfı değişen', 'İREM IŞIK'],
  ['classes', 'Sınıflar', '6/A · 6. sınıf'],
  ['skipped', 'Atlanan', 'ELİF AYDIN'],
  ['missing', 'Listede yok', 'EYMEN KOÇ'],
] as const;

test('file import', async ({ openApp, runDevAction }) => {
  const { admin } = await runDevAction<Pick<School, 'admin'>>('createEmptySchool');
  const page = await openApp(admin);
  await expect(getButton(page, /Dosyadan aktar/)).toBeVisible();
  await captureScreen(page, 'institution-empty');

  await getButton(page, /Dosyadan aktar/).click();
  await captureScreen(page, 'roster-import');
  const resumeRequests = await suspendRequests(page, /^\/roster-imports$/);
  await pickRosterFile(page, [ROSTER_HEADER, '103;İREM IŞIK;05.01.2027']);
  await captureScreen(page, 'roster-import-uploading');
  await resumeRequests();
  await expect(page.getByText('2. satır')).toBeVisible();
  await captureScreen(page, 'roster-import-refused');

  await captureQueryStates(page, 'roster-preview', {
    pathPattern: /^\/roster-imports\/[^/]+$/,
    openScreen: async () => {
      await pickRosterFile(page, FIRST_LIST);
      await expect(page.getByRole('heading', { name: 'Önizleme' })).toBeVisible();
    },
  });
  await expect(page.getByText('YUSUF ÇELİK')).toBeVisible();
  await captureScreen(page, 'roster-preview');
  await getButton(page, 'Listeyi aktar').click();
  await expect(getButton(page, 'Tamam')).toBeVisible();
  await captureScreen(page, 'roster-result');
  await getButton(page, 'Tamam').click();
  await expect(getButton(page, 'Öğretmenleri ekle')).toBeVisible();
  await captureScreen(page, 'institution-setup');
  await getButton(page, 'Öğretmenleri ekle').click();
  await expect(getButton(page, 'Öğretmen ekle')).toBeVisible();
  await captureScreen(page, 'teachers-empty');

  await page.getByRole('tab', { name: 'Okul' }).click();
  await getButton(page, /Dosyadan aktar/).click();
  await pickRosterFile(page, NEXT_YEAR_LIST);
  for (const [section, label, rowText] of SECTIONS) {
    await page.getByRole('radio', { name: label }).click();
    await expect(page.getByText(rowText)).toBeVisible();
    await captureScreen(page, `roster-preview-${section}`);
  }
  await page.getByRole('checkbox', { name: 'EYMEN KOÇ' }).click();
  await captureScreen(page, 'roster-preview-confirmation', {
    trigger: getButton(page, 'Listeyi aktar'),
  });
});

test('K12 sync', async ({ openApp, school, runDevAction }) => {
  const { institutionId, classId } = school;
  await runDevAction('insertRosterStudent', {
    institutionId,
    classId,
    displayName: 'Eymen Koç',
    studentNumber: '7001',
  });
  const page = await openApp(school.admin);
  await captureQueryStates(page, 'k12', {
    pathPattern: /^\/k12/,
    openScreen: () => getButton(page, /K12 eşitlemesi/).click(),
  });
  await expect(getButton(page, 'Bağlantı bilgilerini gir')).toBeVisible();
  await captureScreen(page, 'k12-empty');

  await getButton(page, 'Bağlantı bilgilerini gir').click();
  await fillK12Connection(page, 'slow.k12.example');
  await captureScreen(page, 'k12-connection');
  await getButton(page, 'Kaydet ve eşitle').click();
  await expect(page.getByText('Liste K12 sisteminden alınıyor')).toBeVisible();
  await captureScreen(page, 'k12-running');
  await expect(page.getByText('zamanında yanıt vermedi')).toBeVisible();
  await captureScreen(page, 'k12-failed');

  await getButton(page, /Bağlantı bilgileri/).click();
  await fillK12Connection(page, 'k12.example');
  await getButton(page, 'Kaydet ve eşitle').click();
  await expect(getButton(page, 'İncele')).toBeVisible();
  await captureScreen(page, 'k12-succeeded');
  await getButton(page, 'İncele').click();
  await expect(page.getByText('Eymen Koç')).toBeVisible();
  await captureScreen(page, 'k12-review');
});
