import type { NotificationData, Notifications } from '../../../src/services/platformServices';
import { showSystemBanner } from './systemBanner';

const PERMISSION_KEY = 'notificationPermission';
const tapListeners = new Set<(data: NotificationData) => void>();

function isPermissionGranted(): boolean {
  return localStorage.getItem(PERMISSION_KEY) === 'granted';
}

export const notifications: Notifications = {
  getPermission: () => Promise.resolve(isPermissionGranted() ? 'granted' : 'undetermined'),
  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return Promise.resolve('granted');
  },
  configureChannel: () => Promise.resolve(),
  show({ title, body, data }) {
    if (isPermissionGranted()) {
      showSystemBanner(`${title}: ${body}`, () =>
        [...tapListeners].forEach((listener) => listener(data)),
      );
    }
    return Promise.resolve();
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
