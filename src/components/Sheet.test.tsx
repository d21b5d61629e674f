import { act, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { Sheet } from './Sheet';

async function renderSheet({ visible = true, hasUnsavedChanges = false } = {}) {
  const onClose = jest.fn();
  await renderWithProviders(
    <Sheet title="Hedef" visible={visible} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      <Text>İçerik</Text>
    </Sheet>,
  );
  return onClose;
}

it('mounts no content while it is hidden', async () => {
  await renderSheet({ visible: false });

  expect(screen.queryByText('İçerik')).toBeNull();
});

it("closes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderSheet();

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener()));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open when the user keeps unsaved changes', async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });

  await pressButton('Kapat');
  await pressButton('Düzenlemeye dön');

  expect(onClose).not.toHaveBeenCalled();
});

it('closes when the user discards unsaved changes', async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });

  await pressButton('Kapat');
  await pressButton('Kaydetmeden çık');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('is hidden from screen readers while a dialog covers it', async () => {
  await renderSheet({ hasUnsavedChanges: true });

  await pressButton('Kapat');

  expect(screen.getByText('İçerik', { includeHiddenElements: true })).not.toBeVisible();
});
