import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuseWith, type Routes } from '../../../../test/createFakeServer';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { MoodSheet } from './MoodSheet';

async function renderSheet(isVisibleToParents: boolean, routes?: Routes) {
  const onClose = jest.fn();
  const props = { isVisibleToParents, onClose };
  const sheet = <MoodSheet todayEntry={null} initialMood="sad" {...props} />;
  return { onClose, ...(await renderWithProviders(sheet, { routes })) };
}

it('tells the child when the family will see the answer', async () => {
  await renderSheet(true);

  expect(screen.getByText(/öğretmenlerin ve ailen görür/)).toBeOnTheScreen();
});

it('sends the visibility that it told the child', async () => {
  const { server, onClose } = await renderSheet(false, { 'POST /moods': {} });

  fireEvent.press(screen.getByRole('button', { name: 'Kaydet' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(server.getRequests('POST /moods')).toMatchObject([
    { body: { mood: 'sad', isVisibleToParents: false } },
  ]);
});

it('stays open with the note when saving fails', async () => {
  const { onClose } = await renderSheet(false, { 'POST /moods': refuseWith(500, 'internalError') });
  fireEvent.changeText(screen.getByLabelText('Anlatmak ister misin?'), 'Yorgunum');

  fireEvent.press(screen.getByRole('button', { name: 'Kaydet' }));

  await screen.findByText(/Sunucuda/);
  expect(screen.getByDisplayValue('Yorgunum')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
