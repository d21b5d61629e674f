import { AppState } from 'react-native';

import type { PlatformServices, Unsubscribe } from '../platformServices';

/** After this long behind a system dialog, the user is assumed to have left the app from it. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 5 * 60_000;

let openDialogCount = 0;

async function trackDialog<Result>(dialogResult: Promise<Result>): Promise<Result> {
  openDialogCount += 1;
  try {
    return await dialogResult;
  } finally {
    openDialogCount -= 1;
  }
}

/** Android reports the app as in the background while one of these calls shows its dialog. */
export function trackSystemDialogs(services: PlatformServices): PlatformServices {
  const { recorder, notifications, pickDocument, shareFile } = services;
  return {
    ...services,
    recorder: { ...recorder, requestPermission: () => trackDialog(recorder.requestPermission()) },
    notifications: {
      ...notifications,
      requestPermission: () => trackDialog(notifications.requestPermission()),
    },
    pickDocument: (mimeTypes) => trackDialog(pickDocument(mimeTypes)),
    shareFile: (file) => trackDialog(shareFile(file)),
  };
}

/** Calls `listener` when the app enters the background, unless a dialog that it opened caused that. */
export function subscribeToAppExit(listener: () => void): Unsubscribe {
  let dialogStartTime: number | null = null;

  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') {
      if (openDialogCount > 0) dialogStartTime = Date.now();
      else listener();
    } else if (status === 'active' && dialogStartTime !== null) {
      if (Date.now() - dialogStartTime > SYSTEM_DIALOG_TIMEOUT_MS) listener();
      dialogStartTime = null;
    }
  });
  return () => subscription.remove();
}
