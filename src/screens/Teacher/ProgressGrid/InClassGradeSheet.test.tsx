import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refuseWith } from '../../../../test/createFakeServer';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { InClassGradeSheet } from './InClassGradeSheet';

const ROUTE = 'POST /in-class-recitations';

it('repeats the same request, id included, after a failed save', async () => {
  const onClose = jest.fn();
  const { server } = await renderWithProviders(
    <InClassGradeSheet
      student={{ id: 'student-1', displayName: 'Zeynep Demir', cells: [] }}
      item={{ id: 'item-1', title: 'Kevser Suresi' }}
      cell={{
        planItemId: 'item-1',
        status: 'notStarted',
        bestScore: null,
        isAwaitingTeacher: false,
      }}
      initialGrade={100}
      passingGrade={70}
      onOpenHistory={jest.fn()}
      onClose={onClose}
    />,
    { user: { role: 'teacher' }, routes: { [ROUTE]: refuseWith(503, 'serviceUnavailable') } },
  );
  fireEvent.press(screen.getByText('Kaydet'));
  await waitFor(() => expect(server.getRequests(ROUTE)).toHaveLength(1));
  await waitFor(() => expect(screen.getByLabelText('Kaydet')).toBeEnabled());

  server.routes[ROUTE] = {};
  fireEvent.press(screen.getByText('Kaydet'));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  const [firstRequest, secondRequest] = server.getRequests(ROUTE);
  expect(firstRequest?.body).toMatchObject({ id: expect.any(String) });
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});
