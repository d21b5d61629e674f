import { getSystemBanner } from './support/device';
import { expect, test } from './support/fixtures';
import { attachIhlasAudio } from './support/ihlasAudio';
import { getButton, getTab } from './support/locators';
import { setOffline } from './support/network';
import {
  openPractice,
  openRecite,
  recordAndSend,
  refuseNextUpload,
  waitForRecordedSeconds,
} from './support/recite';
import { setAnalyzerBehavior } from './support/schoolData';
import { leaveAndReturn } from './support/settings';

test('acceptance 4: a recording of 2 s is rejected with the minimum length', async ({
  school,
  openApp,
  callApi,
}) => {
  const page = await openApp(school.student);
  await openRecite(page);

  await getButton(page, 'Kaydı başlat').click();
  // The page schedules the click, because a round trip on a loaded machine can exceed a second.
  await getButton(page, 'Kaydı bitir').evaluate((button: HTMLElement) => {
    const timer = setInterval(() => {
      if (document.querySelector('[role=timer]')!.textContent! < '0:02') return;
      clearInterval(timer);
      button.click();
    }, 20);
  });
  await getButton(page, 'Gönder').click();

  await expect(page.getByText('Kayıt çok kısa. En az 3 saniye olmalı.')).toBeVisible();
  expect(await callApi(school.student, 'GET', '/recitations')).toMatchObject({ items: [] });
});

for (const isRelaunched of [false, true]) {
  test(`acceptance 5: an offline recording shows uploading, then analyzing${isRelaunched ? ', across a relaunch' : ''}`, async ({
    school,
    openApp,
    runDevAction,
    callApi,
  }) => {
    await setAnalyzerBehavior(runDevAction, school, 'stall');
    const page = await openApp(school.student);
    await openRecite(page);
    await setOffline(page, true);

    await recordAndSend(page);
    await expect(page.getByRole('heading', { name: 'İnternet gelince gidecek' })).toBeVisible();
    await (isRelaunched ? page.reload() : getButton(page, 'Planıma dön').click());
    await getTab(page, 'Ezber').click();
    await expect(getButton(page, /İhlâs/)).toContainText('Yükleniyor');
    await setOffline(page, false);

    await expect(getButton(page, /İhlâs/)).toContainText('İnceleniyor');
    expect(await callApi(school.student, 'GET', '/recitations')).toMatchObject({
      items: [{ status: 'analyzing' }],
    });
  });
}

test('a refused recording shows its cause and can be sent again', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await setAnalyzerBehavior(runDevAction, school, { score: 55 });
  const page = await openApp(school.student);
  await openRecite(page);
  await refuseNextUpload(page);

  await recordAndSend(page);
  await expect(page.getByText(/en fazla 200 okuma.*kaydın burada kalır/)).toBeVisible();
  await getButton(page, 'Yeniden gönder').click();

  await expect(page.getByRole('heading', { name: 'Tekrar deneyelim' })).toBeVisible();
});

test('leaving Recite asks before a recording is deleted', async ({ school, openApp }) => {
  const page = await openApp(school.student);
  await openRecite(page);
  await getButton(page, 'Kaydı başlat').click();

  await getButton(page, 'Kapat').click();
  await getButton(page, 'Vazgeç').click();

  await expect(getButton(page, 'Kaydı bitir')).toBeVisible();
});

test('a running recording that is deleted on leaving leaves no draft', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.student);
  await openRecite(page);
  await getButton(page, 'Kaydı başlat').click();
  await waitForRecordedSeconds(page, 4);

  await getButton(page, 'Kapat').click();
  await getButton(page, 'Kaydı sil').click();
  await getButton(page, 'Okumaya başla').click();

  await expect(getButton(page, 'Kaydı başlat')).toBeVisible();
});

test('a recording that backgrounding interrupted can be sent after a relaunch', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await setAnalyzerBehavior(runDevAction, school, { score: 55 });
  const page = await openApp(school.student);
  await openRecite(page);
  await getButton(page, 'Kaydı başlat').click();
  await waitForRecordedSeconds(page, 4);
  await leaveAndReturn(page);
  await expect(page.getByText('Kayıt yarıda kesildi')).toBeVisible();

  await page.reload();
  await openPractice(page);
  await getButton(page, 'Kaydımı aç').click();
  await getButton(page, 'Gönder').click();

  await expect(page.getByRole('heading', { name: 'Tekrar deneyelim' })).toBeVisible();
});

test('without the microphone, settings are offered and listening still works', async ({
  school,
  openApp,
  runDevAction,
}) => {
  await attachIhlasAudio(runDevAction, school);
  const page = await openApp(school.student, { permissions: [] });
  await openRecite(page);

  await getButton(page, 'Kaydı başlat').click();
  await expect(page.getByText('Mikrofon izni gerekiyor')).toBeVisible();
  await getButton(page, 'Ayarları aç').click();
  await getSystemBanner(page).click();
  await getButton(page, 'Kapat').click();
  await page.getByRole('tab', { name: '1 Dinle' }).click();
  await getButton(page, 'Dinle').click();

  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});
