import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuseWith } from '../../../../test/createFakeServer';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { i18n } from '../../../i18n';
import { DepositSheet } from './DepositSheet';

it('retries a failed deposit with the same id and note', async () => {
  const { server } = await renderWithProviders(
    <DepositSheet students={[{ id: 'student-1', displayName: 'Ali Kaya' }]} onClose={jest.fn()} />,
    { user: { role: 'teacher' }, routes: { 'POST /deposits': refuseWith(500, 'internalError') } },
  );
  fireEvent.changeText(screen.getByLabelText('Not (isteğe bağlı)'), 'Sırasını bekledi');
  fireEvent.press(screen.getByText('3 puan ekle'));
  await screen.findByText(i18n.t('errors:internalError'));

  fireEvent.press(screen.getByText('3 puan ekle'));

  await waitFor(() => expect(server.getRequests('POST /deposits')).toHaveLength(2));
  const [firstBody, secondBody] = server.getRequests('POST /deposits').map(({ body }) => body);
  expect(firstBody).toMatchObject({ id: expect.any(String), note: 'Sırasını bekledi' });
  expect(secondBody).toEqual(firstBody);
});
