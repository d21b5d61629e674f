import {
  openClassSettings,
  openPlanItemSettings,
  openSurahList,
  selectSurah,
} from './support/classSettings';
import { pickFile } from './support/device';
import { expect, test } from './support/fixtures';
import { IHLAS_AUDIO_PATH } from './support/ihlasAudio';
import { getButton, getTab } from './support/locators';
import { openPractice, waitForRecordedSeconds } from './support/recite';
import { setAnalyzerBehavior } from './support/schoolData';

test('a student practises the verse range that the teacher adds', async ({ school, openApp }) => {
  const teacherPage = await openApp(school.teacher);
  await openClassSettings(teacherPage);
  await getButton(teacherPage, 'Ezber ekle').click();
  await getButton(teacherPage, /Sure ya da ayet/).click();
  await selectSurah(teacherPage, '36. Yâsîn');
  await teacherPage.getByRole('textbox', { name: 'Son ayet' }).fill('4');
  await expect(teacherPage.getByRole('heading', { name: 'Yâsîn 1–4' })).toBeVisible();
  await getButton(teacherPage, 'Plana ekle').click();
  await expect(getButton(teacherPage, /Yâsîn 1–4.*Ses yok/)).toBeVisible();

  const studentPage = await openApp(school.student);
  await openPractice(studentPage, 'Yâsîn 1–4');

  await expect(studentPage.getByText('الْمُرْسَلِينَ')).toBeVisible();
});

test("an item that is switched off leaves the student's open plan", async ({ school, openApp }) => {
  const studentPage = await openApp(school.student);
  await getTab(studentPage, 'Ezber').click();
  await expect(getButton(studentPage, /İhlâs Suresi/)).toBeVisible();

  const teacherPage = await openApp(school.teacher);
  await openPlanItemSettings(teacherPage);
  await teacherPage.getByRole('switch', { name: '5/A sınıfında göster' }).click();

  await expect(getButton(studentPage, /İhlâs Suresi/)).toBeHidden();
});

test('deleting a recited item is blocked and archives it instead', async ({
  school,
  openApp,
  runDevAction,
}) => {
  const { student, planItemId } = school;
  await runDevAction('createRecitation', { student, planItemId, analysis: { score: 80 } });
  const page = await openApp(school.teacher);
  await openPlanItemSettings(page);

  await getButton(page, 'Kalıcı olarak sil').click();
  await expect(page.getByText('Bu ezber silinemez')).toBeVisible();
  await getButton(page, 'Arşivle').click();

  await expect(getButton(page, 'Plana geri al')).toBeVisible();
});

test('the teacher is warned when uploaded reference audio does not match', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await setAnalyzerBehavior(runDevAction, school, { score: 20 });
  const page = await openApp(school.teacher);
  await openPlanItemSettings(page);

  await pickFile(getButton(page, 'Dosya yükle'), IHLAS_AUDIO_PATH);

  await expect(page.getByText('Kayıt metinle uyuşmuyor')).toBeVisible();
});

test('a student hears the reference audio that the teacher records', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await setAnalyzerBehavior(runDevAction, school, { score: 100 });
  const teacherPage = await openApp(school.teacher);
  await openPlanItemSettings(teacherPage);
  await getButton(teacherPage, 'Ses kaydet').click();
  await getButton(teacherPage, 'Kaydı başlat').click();
  await waitForRecordedSeconds(teacherPage, 4);
  await getButton(teacherPage, 'Kaydı bitir').click();
  await getButton(teacherPage, 'Bu kaydı kullan').click();
  await expect(teacherPage.getByText('Metinle eşleşti')).toBeVisible();

  const studentPage = await openApp(school.student);
  await openPractice(studentPage);
  await getButton(studentPage, 'Dinle').click();

  await expect(getButton(studentPage, 'Duraklat')).toBeVisible();
  await expect(studentPage.getByText('Okuyan: Ahmet Yıldız')).toBeVisible();
});

test('class settings and the order of the plan are saved', async ({ school, openApp, callApi }) => {
  const page = await openApp(school.teacher);
  await openClassSettings(page);

  await getButton(page, /Geçme notu Bu not/).click();
  await page.getByRole('radio', { name: '80' }).click();
  await getButton(page, 'Kaydet').click();
  await page.getByRole('switch', { name: 'Ruh hâlini veliler görsün' }).click();
  await getButton(page, 'Velilere aç').click();
  await getButton(page, 'Sırala').click();
  await getButton(page, 'İhlâs Suresi: yukarı taşı').click();
  await getButton(page, 'Sırayı kaydet').click();

  const [firstId, secondId, ...otherIds] = school.planItemIds;
  await expect
    .poll(() => callApi(school.teacher, 'GET', `/classes/${school.classId}/settings`))
    .toMatchObject({
      passingGrade: 80,
      moodVisibleToParents: true,
      items: [secondId, firstId, ...otherIds].map((id) => ({ id })),
    });
});

test('the last surah is reached by scrolling the list', async ({ school, openApp }) => {
  const page = await openApp(school.teacher);
  await openSurahList(page);
  const lastSurah = page.getByRole('radio', { name: '114. Nâs' });

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastSurah).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await lastSurah.click();

  await expect(page.getByRole('heading', { name: 'Nâs Suresi' })).toBeVisible();
});
