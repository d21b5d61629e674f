import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../platformServices';
import { getPermissionStatus } from './getPermissionStatus';

const ANDROID_CHANNEL_ID = 'default';

/** Local notifications only: requesting a push token throws in Expo Go on Android. */
export function createNotifications(): Notifications {
  const isAndroid = Platform.OS === 'android';

  // Without a handler, a notification is dropped while the app is in the foreground.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => getPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => getPermissionStatus(await requestPermissionsAsync()),

    async configureChannel(channelName) {
      if (!isAndroid) return;
      await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
    },

    async show({ id, ...content }) {
      const trigger = isAndroid ? { channelId: ANDROID_CHANNEL_ID } : null;
      await scheduleNotificationAsync({ identifier: id, content, trigger });
    },

    async dismissForUser(userId) {
      for (const { request } of await getPresentedNotificationsAsync()) {
        if (request.content.data?.userId === userId) {
          await dismissNotificationAsync(request.identifier);
        }
      }
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: NotificationResponse): void {
        // Prevents a later subscriber from receiving this tap again.
        clearLastNotificationResponse();
        listener(notification.request.content.data ?? {});
      }

      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
