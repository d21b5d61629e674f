import { AppState, type AppStateStatus } from 'react-native';

import { createFakePlatform } from '../../../test/createFakePlatform';
import { subscribeToAppExit, SYSTEM_DIALOG_TIMEOUT_MS, trackSystemDialogs } from './appExit';

const platform = createFakePlatform();
const services = trackSystemDialogs(platform);

function observeExits() {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const exitListener = jest.fn();
  subscribeToAppExit(exitListener);
  const [, appStateListener] = addEventListener.mock.lastCall!;
  const emitAppStates = (...statuses: AppStateStatus[]) =>
    statuses.forEach((status) => appStateListener(status));
  return { exitListener, emitAppStates };
}

beforeEach(() => jest.useFakeTimers());

it('reports the exit before the app returns', () => {
  const { exitListener, emitAppStates } = observeExits();

  emitAppStates('inactive', 'background');

  expect(exitListener).toHaveBeenCalledTimes(1);
});

it('ignores an interruption that keeps the app on screen', () => {
  const { exitListener, emitAppStates } = observeExits();

  emitAppStates('inactive', 'active');

  expect(exitListener).not.toHaveBeenCalled();
});

it.each<[string, () => Promise<unknown>]>([
  ['microphone prompt', () => services.recorder.requestPermission()],
  ['notification prompt', () => services.notifications.requestPermission()],
  ['file picker', () => services.pickDocument(['*/*'])],
  ['share sheet', () => services.shareFile({ path: 'a.pdf', mimeType: '', dialogTitle: '' })],
])('ignores the %s', async (_name, openDialog) => {
  const { exitListener, emitAppStates } = observeExits();

  const dialogResult = openDialog();
  emitAppStates('background');
  await dialogResult;
  emitAppStates('active');

  expect(exitListener).not.toHaveBeenCalled();
});

it('reports an exit after a dialog has failed', async () => {
  const { exitListener, emitAppStates } = observeExits();
  platform.pickDocument.mockRejectedValueOnce(new Error('No picker is installed'));
  await expect(services.pickDocument(['*/*'])).rejects.toThrow();

  emitAppStates('background');

  expect(exitListener).toHaveBeenCalledTimes(1);
});

it('reports an exit when a dialog exceeds its timeout', async () => {
  const { exitListener, emitAppStates } = observeExits();

  const dialogResult = services.pickDocument(['*/*']);
  emitAppStates('background');
  jest.advanceTimersByTime(SYSTEM_DIALOG_TIMEOUT_MS + 1);
  await dialogResult;
  emitAppStates('active');

  expect(exitListener).toHaveBeenCalledTimes(1);
});
