import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { pickFile } from '../support/device';
import { expect, test } from '../support/fixtures';
import { IHLAS_AUDIO_PATH } from '../support/ihlasAudio';
import { getButton, goBack } from '../support/locators';
import { createWorksheetPdf, openLibrary } from '../support/materials';
import { suspendRequests } from '../support/network';
import { openPractice } from '../support/recite';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

test('reading materials', async ({ school, openApp, callApi, browser }) => {
  const { teacher, planItemId } = school;
  const audioMaterialId = randomUUID();
  await callApi(teacher, 'PUT', `/materials/${audioMaterialId}/file`, {
    multipart: {
      category: 'recitation',
      title: 'İhlâs Suresi: Ağır Okuyuş',
      body: 'Her ayetten sonra durup tekrar edelim.\nقُلْ هُوَ اللَّهُ أَحَدٌ\nAyet sonundaki dal harfinde kalkale yapılır.',
      file: createReadStream(IHLAS_AUDIO_PATH),
    },
  });
  await callApi(teacher, 'PUT', `/materials/${randomUUID()}/file`, {
    multipart: {
      category: 'tajweed',
      title: 'Med Harfleri ve Medd-i Tabiî İçin Hafta Sonu Çalışma Kâğıdı',
      body: 'Alıştırmaları pazartesi günkü derste birlikte kontrol edeceğiz.',
      file: await createWorksheetPdf(browser),
    },
  });
  await callApi(teacher, 'PUT', `/plan-items/${planItemId}/materials/${audioMaterialId}`, {
    data: { isAttached: true },
  });
  const page = await openApp(school.student);

  await captureQueryStates(page, 'materials', {
    pathPattern: /^\/materials$/,
    openScreen: () => openLibrary(page),
  });
  await expect(getButton(page, /Ağır Okuyuş/)).toBeVisible();
  await captureScreen(page, 'materials');

  await captureQueryStates(page, 'material-pdf', {
    pathPattern: /\/file$/,
    openScreen: () => getButton(page, /Çalışma Kâğıdı/).click(),
  });
  await expect(page.getByTestId('pdf-view').contentFrame().getByText('Elif, vav')).toBeVisible();
  await captureScreen(page, 'material-pdf');
  await getButton(page, 'Açıklama').click();
  await captureScreen(page, 'material-pdf-description');
  await getButton(page, 'Kapat').click();
  await goBack(page);

  await openPractice(page);
  await getButton(page, /Ağır Okuyuş/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'practice-materials');
  await getButton(page, /Ağır Okuyuş/).click();
  await expect(getButton(page, 'Dinle')).toBeEnabled();
  await captureScreen(page, 'material-audio');
});

test('curating materials', async ({ school, openApp, callApi, browser }) => {
  const { teacher } = school;
  const { items } = await callApi<{ items: { id: string }[] }>(
    teacher,
    'GET',
    '/materials?category=recitation',
  );
  for (const { id } of items) await callApi(teacher, 'DELETE', `/materials/${id}`);
  const page = await openApp(teacher);
  await openLibrary(page);

  await captureQueryStates(page, 'material', {
    pathPattern: /^\/materials\/[^/]+$/,
    openScreen: () => getButton(page, /İhlâs Suresi Bize/).click(),
  });
  await expect(getButton(page, 'Plana bağla')).toBeVisible();
  await captureScreen(page, 'material-text');
  await captureQueryStates(page, 'material-attach', {
    pathPattern: /\/plan-items$/,
    openScreen: () => getButton(page, 'Plana bağla').click(),
  });
  await page.getByRole('checkbox', { name: 'İhlâs Suresi' }).click();
  await captureScreen(page, 'material-attach');
  await getButton(page, 'Tamam').click();
  await goBack(page);

  await page.getByRole('radio', { name: 'Tilavet' }).click();
  await expect(page.getByText('Bu raf henüz boş')).toBeVisible();
  await captureScreen(page, 'materials-empty');
  await page.getByRole('searchbox').fill('kalkale');
  await expect(page.getByText('Sonuç bulunamadı')).toBeVisible();
  await captureScreen(page, 'materials-no-results');

  await getButton(page, 'Materyal ekle').click();
  await captureScreen(page, 'material-form-errors', { trigger: getButton(page, 'Kaydet') });
  await page.getByRole('textbox', { name: 'Başlık' }).fill('Med Harfleri Çalışma Kâğıdı');
  await pickFile(getButton(page, /PDF ya da ses/), await createWorksheetPdf(browser));
  await expect(getButton(page, 'Dosyayı kaldır')).toBeVisible();
  await suspendRequests(page, /\/file$/);
  await getButton(page, 'Kaydet').click();
  await expect(page.getByRole('progressbar', { name: 'Dosya yükleniyor' })).toBeVisible();
  await captureScreen(page, 'material-form-uploading');
});
