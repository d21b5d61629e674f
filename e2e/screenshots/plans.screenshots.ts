import { openClassSettings, openPlanItemSettings, selectSurah } from '../support/classSettings';
import { pickFile } from '../support/device';
import { expect, test } from '../support/fixtures';
import { IHLAS_AUDIO_PATH, SAMPLE_WAVEFORM } from '../support/ihlasAudio';
import { getButton, goBack } from '../support/locators';
import { suspendRequests } from '../support/network';
import { waitForRecordedSeconds } from '../support/recite';
import { buildMissedWords, setAnalyzerBehavior } from '../support/schoolData';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

test('class settings', async ({ school, openApp, runDevAction, callApi }) => {
  const { institutionId, classId, teacher, planItemIds } = school;
  await runDevAction('insertClass', { institutionId, name: '5/B', grade: 5 });
  for (const [index, score] of [100, 100, 30].entries()) {
    const planItemId = planItemIds[index];
    await runDevAction('attachSyntheticAudio', { institutionId, planItemId, alignment: { score } });
  }
  const prayer = {
    type: 'typed',
    title: 'Derse ve Sınava Başlarken Okunan İlim Duası',
    text: 'رَبِّ زِدْنِي عِلْمًا',
  };
  await callApi(teacher, 'POST', `/classes/${classId}/plan-items`, { data: { sources: [prayer] } });
  await callApi(teacher, 'PATCH', `/classes/${classId}/plan-items/${planItemIds[3]}`, {
    data: { isEnabled: false },
  });
  await callApi(teacher, 'PATCH', `/plan-items/${planItemIds[5]}`, { data: { isArchived: true } });
  const page = await openApp(teacher);

  await captureQueryStates(page, 'class-settings', {
    pathPattern: /\/settings$/,
    openScreen: () => openClassSettings(page),
  });
  await expect(getButton(page, 'Ezber ekle')).toBeVisible();
  await captureScreen(page, 'class-settings', { height: 1250 });

  await getButton(page, /Geçme notu Bu not/).click();
  await captureScreen(page, 'class-settings-passing-grade');
  await getButton(page, 'Kapat').click();

  await captureScreen(page, 'class-settings-mood', { trigger: page.getByRole('switch') });
  await getButton(page, 'Vazgeç').click();

  await getButton(page, 'Sırala').click();
  await getButton(page, 'İhlâs Suresi: yukarı taşı').click();
  await captureScreen(page, 'plan-order');
  await getButton(page, 'Sırayı kaydet').click();

  await getButton(page, /Rabbenâ Âtinâ/).click();
  await expect(getButton(page, /Materyal seç/)).toBeVisible();
  await captureScreen(page, 'plan-item-archived');
});

test('adding to an empty plan', async ({ school, openApp, callApi }) => {
  for (const id of school.planItemIds) await callApi(school.teacher, 'DELETE', `/plan-items/${id}`);
  const page = await openApp(school.teacher);
  await openClassSettings(page);
  await expect(page.getByText('Planda ezber yok')).toBeVisible();
  await captureScreen(page, 'class-settings-empty');

  await getButton(page, 'Ezber ekle').click();
  await captureScreen(page, 'plan-add');
  await captureQueryStates(page, 'plan-verses', {
    pathPattern: /^\/catalog\/surahs$/,
    openScreen: () => getButton(page, /Sure ya da ayet/).click(),
  });
  await expect(page.getByText('Bir sure seçin')).toBeVisible();
  await captureScreen(page, 'plan-verses-empty');
  await selectSurah(page, '103. Asr');
  await expect(page.getByRole('heading', { name: 'Asr Suresi' })).toBeVisible();
  await captureScreen(page, 'plan-verses');
  await selectSurah(page, '67. Mülk');
  await expect(page.getByText(/bölüme ayrıldı/)).toBeVisible();
  await captureScreen(page, 'plan-verses-parts');
  await getButton(page, /67. Mülk/).click();
  await captureScreen(page, 'plan-surahs');
});

test('prayers', async ({ school, openApp }) => {
  const page = await openApp(school.teacher);
  await openClassSettings(page);
  await getButton(page, 'Ezber ekle').click();
  await captureQueryStates(page, 'plan-prayers', {
    pathPattern: /^\/catalog\/prayers$/,
    openScreen: () => getButton(page, /Hazır dualar/).click(),
  });
  await getButton(page, 'Rabbi Yessir').click();
  await captureScreen(page, 'plan-prayer-preview');
  await getButton(page, 'Plana ekle').click();
  await expect(getButton(page, 'Rabbi Yessir, Planda')).toBeVisible();
  await captureScreen(page, 'plan-prayers');

  await goBack(page);
  await getButton(page, 'Ezber ekle').click();
  await getButton(page, /Yeni dua/).click();
  await page.getByRole('textbox', { name: 'Duanın adı' }).fill('İlim Duası');
  await page.getByRole('textbox', { name: 'Arapça metin' }).fill('رَبِّ زدني عِلْمًا');
  await getButton(page, 'Plana ekle').click();
  await expect(page.getByText(/hareke eksik/)).toBeVisible();
  await captureScreen(page, 'plan-prayer-form', { trigger: getButton(page, 'Plana ekle') });
});

test('plan item', async ({ school, openApp, runDevAction }) => {
  const { student, planItemId } = school;
  const errors = buildMissedWords([4, 5]);
  const analysis = { score: 60, errors, waveform: SAMPLE_WAVEFORM };
  await runDevAction('createRecitation', { student, planItemId, analysis });
  const page = await openApp(school.teacher);
  await captureQueryStates(page, 'plan-item', {
    pathPattern: /^\/classes\/.+\/plan-items\//,
    openScreen: () => openPlanItemSettings(page),
  });
  await expect(getButton(page, /Materyal seç/)).toBeVisible();
  await captureScreen(page, 'plan-item', { height: 1250 });

  const resumeUpload = await suspendRequests(page, /reference-audio$/);
  await pickFile(getButton(page, 'Dosya yükle'), IHLAS_AUDIO_PATH);
  await expect(page.getByRole('progressbar', { name: 'Dosya yükleniyor' })).toBeVisible();
  await captureScreen(page, 'plan-item-uploading');
  await resumeUpload();
  await expect(page.getByText('Kayıt metinle uyuşmuyor')).toBeVisible();

  await captureScreen(page, 'plan-item-deletion-blocked', {
    trigger: getButton(page, 'Kalıcı olarak sil'),
  });
  await getButton(page, 'Vazgeç').click();

  await getButton(page, /Materyal seç/).click();
  await page.getByRole('checkbox', { name: 'İhlâs Suresi Bize' }).click();
  await captureScreen(page, 'plan-item-materials');
  await getButton(page, 'Tamam').click();
  await captureScreen(page, 'plan-item-mismatched', { height: 1350 });

  await getButton(page, 'Düzenle').click();
  await expect(page.getByText(/^Yaklaşık/)).toBeVisible();
  await captureScreen(page, 'plan-item-edit');
});

test('recording reference audio', async ({ school, openApp, runDevAction }) => {
  await setAnalyzerBehavior(runDevAction, school, { score: 100, waveform: SAMPLE_WAVEFORM });
  const page = await openApp(school.teacher);
  await openPlanItemSettings(page);
  await getButton(page, 'Ses kaydet').click();
  await captureScreen(page, 'reference-recorder');
  await getButton(page, 'Kaydı başlat').click();
  await waitForRecordedSeconds(page, 4);
  await getButton(page, 'Kaydı bitir').click();
  await expect(getButton(page, 'Bu kaydı kullan')).toBeVisible();
  await captureScreen(page, 'reference-recorder-recorded');
  await getButton(page, 'Bu kaydı kullan').click();
  await expect(page.getByText('Metinle eşleşti')).toBeVisible();
  await captureScreen(page, 'plan-item-matched');
});
