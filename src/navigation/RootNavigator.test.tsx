import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderWithProviders';
import { Sheet } from '../components/Sheet';
import { RootNavigator } from './RootNavigator';

// The navigators update their state from animation timers.
jest.useFakeTimers();

it('shows the sign-in screen while signed out', async () => {
  await renderWithProviders(<RootNavigator />, { user: null });

  expect(screen.getByLabelText('Okul kodu')).toBeOnTheScreen();
});

it.each([
  ['student', 'Vitrin'],
  ['teacher', 'Sınıflar'],
  ['parent', 'Çocuğum'],
  ['admin', 'Okul'],
] as const)('opens the %s home', async (role, tabLabel) => {
  await renderWithProviders(<RootNavigator />, { user: { role } });

  expect(screen.getByLabelText(tabLabel)).toBeSelected();
});

it('selects a tab when it is pressed', async () => {
  await renderWithProviders(<RootNavigator />);

  fireEvent.press(screen.getByLabelText('Kütüphane'));

  expect(await screen.findByLabelText('Kütüphane')).toBeSelected();
});

it('returns to the active account when adding another is cancelled', async () => {
  const { sessionManager } = await renderWithProviders(<RootNavigator />);
  act(() => sessionManager.setAddingAccount(true));

  fireEvent.press(await screen.findByLabelText('Geri'));

  expect(await screen.findByLabelText('Vitrin')).toBeSelected();
});

it('hides the screens from screen readers while a sheet is open', async () => {
  await renderWithProviders(
    <>
      <RootNavigator />
      <Sheet visible title="Hedef" onClose={jest.fn()}>
        {null}
      </Sheet>
    </>,
  );

  expect(screen.getByLabelText('Vitrin', { includeHiddenElements: true })).not.toBeVisible();
});
