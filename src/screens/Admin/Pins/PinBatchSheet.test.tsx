import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { PinBatchSheet } from './PinBatchSheet';

const slip = { role: 'teacher', displayName: 'Fatma Şahin', className: null };
const batch = {
  expiresAt: '2027-01-23T09:00:00.000Z',
  slips: [
    { ...slip, pin: '481726' },
    { ...slip, pin: '052138' },
  ],
};

async function renderSheet() {
  const onClose = jest.fn();
  const view = await renderWithProviders(
    <PinBatchSheet scope={{ type: 'staff' }} scopeName="Personel" onClose={onClose} />,
    { user: { role: 'admin' }, routes: { 'POST /pins/batches': batch } },
  );
  return { ...view, onClose };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function generatePins() {
  await pressButton("PIN'leri oluştur");
  await screen.findByText('2 PIN hazır');
}

it('replaces no PIN before the confirmation', async () => {
  const { server } = await renderSheet();
  fireEvent.press(screen.getByRole('radio', { name: /Kaydolmayan herkese/ }));

  await pressButton("PIN'leri oluştur");

  await screen.findByText("Kullanılmamış PIN'ler değişsin mi?");
  expect(server.getRequests('POST /pins/batches')).toEqual([]);
});

it('asks before dropping digits that were not exported', async () => {
  const { onClose } = await renderSheet();
  await generatePins();

  await pressButton('Kapat');

  await screen.findByText("PIN'ler kaydedilmeden kapatılsın mı?");
  expect(onClose).not.toHaveBeenCalled();
});

it('exports the same digits after a failed attempt', async () => {
  const { platform } = await renderSheet();
  platform.printToPdf.mockRejectedValueOnce(new Error('No space left on device'));
  await generatePins();
  await pressButton('Yazdır ya da paylaş');
  await screen.findByText(/PDF hazırlanamadı/);

  await pressButton('Yazdır ya da paylaş');

  await screen.findByText('Kaydettim, kapat');
  expect(platform.printToPdf.mock.lastCall?.[0].html).toContain('481726');
});

it('leaves no PDF on the phone once it closes', async () => {
  const { platform } = await renderSheet();
  await generatePins();
  await pressButton('Yazdır ya da paylaş');
  await screen.findByText('Kaydettim, kapat');

  screen.unmount();

  expect(platform.files.delete).toHaveBeenCalledWith(platform.shareFile.mock.lastCall?.[0].path);
});
