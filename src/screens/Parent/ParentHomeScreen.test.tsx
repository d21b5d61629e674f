import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuseWith } from '../../../test/createFakeServer';
import { renderScreen } from '../../../test/renderWithProviders';
import { ParentHomeScreen } from './ParentHomeScreen';

const user = { role: 'parent' } as const;

it('leads a parent without a child to adding one', async () => {
  const routes = { 'GET /parent-home': { children: [], overview: null } };
  const { navigation } = await renderScreen(ParentHomeScreen, undefined, { user, routes });

  fireEvent.press(await screen.findByRole('button', { name: 'Çocuk ekle' }));

  expect(navigation.navigate).toHaveBeenCalledWith('AddChild');
});

it('returns to the first child when the selected one has been unlinked', async () => {
  const routes = { 'GET /parent-home': refuseWith(404, 'notFound') };

  const { navigation } = await renderScreen(ParentHomeScreen, { studentId: '2' }, { user, routes });

  await waitFor(() => expect(navigation.setParams).toHaveBeenCalledWith({ studentId: undefined }));
});
