import { act, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { NotificationListener } from './NotificationListener';

const mockNavigation = { navigate: jest.fn(), getState: jest.fn() };
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => mockNavigation,
}));

const USER_ID = 'user-1';
const routes = { 'PUT /notifications/device': null, 'PUT /notifications/1/read': null };

function renderListener() {
  return renderWithProviders(<NotificationListener />, { user: { id: USER_ID }, routes });
}

it('registers the device', async () => {
  const { server } = await renderListener();

  await waitFor(() => expect(server.getRequests('PUT /notifications/device')).toHaveLength(1));
});

it.each([
  [{ type: 'thread', threadId: '7' }, ['Chat', { address: { threadId: '7' } }]],
  [{ type: 'recitation', recitationId: '7' }, ['Feedback', { recitationId: '7' }]],
  [{ type: 'piggyBank', studentId: '7' }, ['PiggyBank', { studentId: '7' }]],
  [{ type: 'radar', classId: '7' }, ['Radar', { classId: '7' }]],
  [{ type: 'staff' }, ['Tabs', { screen: 'Teachers' }, { pop: true }]],
])('opens the target %j of a tapped notification', async (target, expectedArguments) => {
  const { platform, socket } = await renderListener();
  await act(async () => socket.emitServerEvent('notification:new', { id: '1', target }));
  const [{ data }] = platform.notifications.show.mock.lastCall!;

  await act(async () => platform.device.tapNotification(data));

  expect(mockNavigation.navigate.mock.calls).toEqual([expectedArguments]);
});

it('removes the delivered notifications of an account that signs out', async () => {
  const { platform, sessionManager } = await renderWithProviders(<></>, { user: { id: USER_ID } });

  await act(() => sessionManager.signOut(USER_ID));

  expect(platform.notifications.dismissForUser.mock.calls).toEqual([[USER_ID]]);
});

it("ignores a tap on another account's notification", async () => {
  const { platform } = await renderListener();
  const data = { userId: 'user-2', id: '1', target: { type: 'thread', threadId: '7' } };

  await act(async () => platform.device.tapNotification(data));

  expect(mockNavigation.navigate).not.toHaveBeenCalled();
});
