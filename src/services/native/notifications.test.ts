import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);
const content = { title: 'Yeni mesaj', body: 'Bir mesajın var', data: { threadId: '7' } };
const tapResponse = { notification: { request: { content } } } as never;

it('requests the permission without requesting a push token', async () => {
  expect(await createNotifications().requestPermission()).toBe('granted');

  expect(expoNotifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(expoNotifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

it('shows a banner while the app is in the foreground', async () => {
  createNotifications();

  const handler = expoNotifications.setNotificationHandler.mock.lastCall![0]!;
  expect(await handler.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
});

it('creates a channel on Android only', async () => {
  await createNotifications().configureChannel('Bildirimler');

  const expectedCalls =
    Platform.OS === 'android' ? [['default', { name: 'Bildirimler', importance: 6 }]] : [];
  expect(expoNotifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it('delivers a notification immediately', async () => {
  await createNotifications().show({ id: '1', ...content });

  const trigger = Platform.OS === 'android' ? { channelId: 'default' } : null;
  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '1',
    content,
    trigger,
  });
});

it('reports the data of a tapped notification', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  expoNotifications.addNotificationResponseReceivedListener.mock.lastCall![0](tapResponse);

  expect(listener.mock.calls).toEqual([[content.data]]);
});

it('reports and clears the tap that launched the app', () => {
  expoNotifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[content.data]]);
  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
