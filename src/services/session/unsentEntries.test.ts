import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServer, refuseWith } from '../../../test/createFakeServer';
import { createAuthSession, createUser, launchSession } from '../../../test/sessionFixtures';
import { practiceSessionQueue } from '../queues/practiceSessionQueue';
import { enqueueRecording } from '../queues/recordingQueue';

const zeynep = createUser({ id: 'zeynep' });
const yusuf = createUser({ id: 'yusuf', username: 'yusuf' });
const RECORDING = {
  path: 'temporary/recording.m4a',
  durationSeconds: 5,
  planItemId: 'item-1',
  planItemTitle: 'İhlâs Suresi',
};
const SUCCESS = { status: 200, body: '{}' };
const UNAUTHENTICATED = { status: 401, body: '{"code":"unauthenticated","message":"Expired"}' };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Zeynep is active and offline, with one recording whose first upload has failed. */
async function launchWithQueuedRecording() {
  const server = createFakeServer({ 'POST /practice-sessions': null });
  const session = await launchSession();
  const { sessionManager, platform, getServices } = session;
  const { upload } = platform.files;
  await sessionManager.signIn(createAuthSession(zeynep));
  platform.device.setOnline(false);
  upload.mockRejectedValue(new TypeError('Network request failed'));
  await platform.files.write(RECORDING.path, 'audio');
  await enqueueRecording(getServices(), RECORDING);
  await flushPromises();
  upload.mockReset().mockResolvedValue(SUCCESS);

  async function goOnline() {
    platform.device.setOnline(true);
    await flushPromises();
  }

  const listUploadTokens = () => upload.mock.calls.map(([{ headers }]) => headers.Authorization);
  return { ...session, server, upload, goOnline, listUploadTokens };
}

beforeEach(() => jest.useFakeTimers());

describe('an inactive account', () => {
  async function launchAfterSwitch() {
    const app = await launchWithQueuedRecording();
    const practiceSession = { planItemId: 'item-1', startedAt: '2027-01-09', durationSec: 60 };
    await app.getServices().queues.getQueue(practiceSessionQueue).enqueue(practiceSession);
    await app.sessionManager.signIn(createAuthSession(yusuf));
    return app;
  }

  it('sends its recording and practice session with its own token', async () => {
    const { server, goOnline, listUploadTokens } = await launchAfterSwitch();

    await goOnline();

    expect(listUploadTokens()).toEqual(['Bearer access-zeynep']);
    expect(server.getRequests('POST /practice-sessions')).toMatchObject([
      { accessToken: 'access-zeynep' },
    ]);
  });

  it("adds nothing to the active account's cache", async () => {
    const { goOnline, getServices } = await launchAfterSwitch();

    await goOnline();

    expect(getServices().queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('sends after a relaunch', async () => {
    const { sessionManager, platform, goOnline, listUploadTokens } = await launchAfterSwitch();
    sessionManager.dispose();
    await goOnline();

    await launchSession({ platform });
    await flushPromises();

    expect(listUploadTokens()).toEqual(['Bearer access-zeynep']);
  });

  it('refreshes its own expired token', async () => {
    const { server, upload, goOnline, listUploadTokens } = await launchAfterSwitch();
    upload.mockResolvedValueOnce(UNAUTHENTICATED);
    server.routes['POST /auth/refresh'] = createAuthSession(zeynep, 'rotated');

    await goOnline();

    expect(server.getRequests('POST /auth/refresh')).toMatchObject([
      { body: { refreshToken: 'refresh-zeynep' } },
    ]);
    expect(listUploadTokens().at(-1)).toBe('Bearer access-rotated');
  });

  it('keeps its recording, and the sibling active, when its session has ended', async () => {
    const { server, upload, goOnline, sessionManager, platform } = await launchAfterSwitch();
    upload.mockResolvedValue(UNAUTHENTICATED);
    server.routes['POST /auth/refresh'] = refuseWith(401, 'unauthenticated');

    await goOnline();

    expect(sessionManager.state.getState().record).toMatchObject({
      accounts: [yusuf],
      activeUserId: 'yusuf',
    });
    expect(platform.device.storedFiles.size).toBe(1);
  });
});

it('opens no socket for an account after a switch', async () => {
  const { sessionManager, getServices, goOnline } = await launchWithQueuedRecording();
  const { socket } = getServices();
  await sessionManager.signIn(createAuthSession(yusuf));

  await goOnline();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(socket.connectionState.getState()).toBe('disconnected');
});

it('does not repeat a running upload when the phone switches away and back', async () => {
  const { sessionManager, upload, goOnline } = await launchWithQueuedRecording();
  upload.mockReturnValue(new Promise(() => {}));
  await goOnline();

  await sessionManager.signIn(createAuthSession(yusuf));
  await sessionManager.signIn(createAuthSession(zeynep, 'second'));
  await flushPromises();

  expect(upload).toHaveBeenCalledTimes(1);
});

describe('sign-out', () => {
  it('aborts a running upload', async () => {
    const { sessionManager, upload, goOnline } = await launchWithQueuedRecording();
    upload.mockReturnValue(new Promise(() => {}));
    await goOnline();

    await sessionManager.signOut('zeynep');

    expect(upload.mock.lastCall[0].signal.aborted).toBe(true);
  });

  it('removes the entries and their files if the user discards them', async () => {
    const { sessionManager, platform } = await launchWithQueuedRecording();

    await sessionManager.signOut('zeynep', { discardUnsentEntries: true });

    expect(await AsyncStorage.getAllKeys()).toEqual(['device']);
    expect(platform.device.storedFiles.size).toBe(0);
  });

  it("does not discard a sibling's entries", async () => {
    const { sessionManager, goOnline, listUploadTokens } = await launchWithQueuedRecording();
    await sessionManager.signIn(createAuthSession(yusuf));

    await sessionManager.signOut('yusuf', { discardUnsentEntries: true });
    await goOnline();

    expect(listUploadTokens()).toEqual(['Bearer access-zeynep']);
  });
});
