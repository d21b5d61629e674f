import type { NotificationData, Notifications } from '../../../src/services/platformServices';
import { showSystemBanner } from './systemBanner';

const PERMISSION_KEY = 'notificationPermission';
const tapListeners = new Set<(data: NotificationData) => void>();
const bannersByUserId = new Map<unknown, HTMLElement>();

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
      const banner = showSystemBanner(`${title}: ${body}`, () =>
        [...tapListeners].forEach((listener) => listener(data)),
      );
      bannersByUserId.set(data.userId, banner);
    }
    return Promise.resolve();
  },
  dismissForUser(userId) {
    bannersByUserId.get(userId)?.remove();
    return Promise.resolve();
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
