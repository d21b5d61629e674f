import type { Connectivity } from '../../../src/services/platformServices';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    queueMicrotask(reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
