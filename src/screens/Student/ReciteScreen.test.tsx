import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderWithProviders';
import { ReciteScreen } from './ReciteScreen';

async function recordFor(durationSeconds: number) {
  const app = await renderScreen(ReciteScreen, {
    planItemId: 'item-1',
    planItemTitle: 'Kevser Suresi',
  });
  await pressButton('Kaydı başlat');
  await act(async () => app.platform.device.emitRecordingProgress({ durationSeconds, level: 0.5 }));
  return app;
}

it('stops by itself before 300 seconds and offers to send the recording', async () => {
  await recordFor(298);

  expect(screen.getByText(/Süre dolduğu için/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gönder' })).toBeEnabled();
});

it('offers to send what was recorded before an interruption', async () => {
  const { platform } = await recordFor(10);

  await act(async () => platform.device.interruptRecording());

  expect(screen.getByText('Kayıt yarıda kesildi')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gönder' })).toBeEnabled();
});

it('deletes an interrupted recording that is too short to send', async () => {
  const { platform } = await recordFor(2);

  await act(async () => platform.device.interruptRecording());

  expect(screen.getByText('Kayıt yarıda kesildi')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Kaydı başlat' })).toBeEnabled();
  expect(platform.device.storedFiles.size).toBe(0);
});

it('sends a recording that could not be saved as a draft', async () => {
  const { platform } = await recordFor(10);
  platform.files.move.mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Kaydı bitir');

  await pressButton('Gönder');

  expect(platform.files.upload).toHaveBeenCalledTimes(1);
});

it.each([
  { answer: 'Vazgeç', expectedFileCount: 1 },
  { answer: 'Kaydı sil', expectedFileCount: 0 },
])(
  'keeps $expectedFileCount files after "$answer" in the discard dialog',
  async ({ answer, expectedFileCount }) => {
    const { platform } = await recordFor(10);
    await pressButton('Kaydı bitir');

    await pressButton('Sil');
    await pressButton(answer);

    expect(platform.device.storedFiles.size).toBe(expectedFileCount);
  },
);
