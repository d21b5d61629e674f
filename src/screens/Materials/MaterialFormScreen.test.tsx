import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderWithProviders';
import type { FileUpload } from '../../services/platformServices';
import { MaterialFormScreen } from './MaterialFormScreen';

const MEGABYTE = 1024 * 1024;

async function fillForm(sizeBytes = MEGABYTE) {
  const { platform } = await renderScreen(MaterialFormScreen, { category: 'tajweed' });
  const path = 'temporary/ders.pdf';
  await platform.files.write(path, '%PDF');
  platform.pickDocument.mockResolvedValue({ path, name: 'ders.pdf', sizeBytes, mimeType: null });
  fireEvent.changeText(screen.getByLabelText('Başlık'), 'Çalışma kâğıdı');
  await pressButton(/PDF ya da ses/);
  return platform.files.upload as jest.Mock<Promise<unknown>, [FileUpload]>;
}

it('retries a failed upload under the same id', async () => {
  const upload = await fillForm();
  upload.mockRejectedValue(new Error('Connection reset'));
  await pressButton('Kaydet');
  await screen.findByText(/Sunucuya ulaşılamıyor/);

  await pressButton('Kaydet');

  const [firstUrl, secondUrl] = upload.mock.calls.map(([request]) => request.url);
  expect(secondUrl).toBe(firstUrl);
});

it('shows the progress of an upload', async () => {
  const upload = await fillForm();
  upload.mockImplementation(waitForAbort);
  await pressButton('Kaydet');

  act(() => upload.mock.lastCall?.[0].onProgress?.(0.4));

  expect(await screen.findByText('%40')).toBeOnTheScreen();
});

it('aborts a cancelled upload without an error', async () => {
  const upload = await fillForm();
  upload.mockImplementation(waitForAbort);
  await pressButton('Kaydet');
  await screen.findByText('Dosya yükleniyor');

  await pressButton('Vazgeç');

  await screen.findByRole('button', { name: 'Kaydet' });
  expect(upload.mock.lastCall?.[0].signal?.aborted).toBe(true);
  expect(screen.queryByText(/Sunucuya ulaşılamıyor/)).toBeNull();
});

it('refuses a file over the limit as soon as it is picked', async () => {
  await fillForm(50 * MEGABYTE + 1);

  expect(screen.getByText('Dosya çok büyük. En fazla 50 MB olabilir.')).toBeOnTheScreen();
  expect(screen.queryByText('ders.pdf')).toBeNull();
});

function waitForAbort({ signal }: FileUpload): Promise<never> {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}
