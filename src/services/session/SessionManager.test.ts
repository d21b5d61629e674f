import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServer, refuseWith } from '../../../test/createFakeServer';
import { createAuthSession, createUser, launchSession } from '../../../test/sessionFixtures';
import type { QueueDefinition } from '../queues/QueueRegistry';

const zeynep = createUser({ id: 'zeynep' });
const yusuf = createUser({ id: 'yusuf', username: 'yusuf' });

const noteQueue: QueueDefinition<string> = {
  name: 'notes',
  version: 1,
  sendEntry: (_entry, { client }) => client.GET('/health'),
};

/** Runs pending promises and the throttled write of the query cache. */
const flushTasks = () => jest.advanceTimersByTimeAsync(2_000);

async function launchSignedIn() {
  const server = createFakeServer({ 'GET /health': {}, 'POST /auth/logout': null });
  const session = await launchSession({ queueDefinitions: [noteQueue] });
  const { sessionManager, platform } = session;
  await sessionManager.signIn(createAuthSession(zeynep));

  async function relaunchApp() {
    await flushTasks();
    sessionManager.dispose();
    return launchSession({ platform });
  }

  async function enqueueWithRevokedSession() {
    server.routes['GET /health'] = jest
      .fn()
      .mockImplementationOnce(refuseWith(401, 'unauthenticated'));
    server.routes['POST /auth/refresh'] = refuseWith(401, 'unauthenticated');
    await session.getServices().queues.getQueue(noteQueue).enqueue('note');
    await flushTasks();
  }

  return { ...session, server, relaunchApp, enqueueWithRevokedSession };
}

beforeEach(() => jest.useFakeTimers());

describe('relaunch', () => {
  it('restores the active user and their cache while offline', async () => {
    const { platform, getServices, relaunchApp } = await launchSignedIn();
    getServices().queryClient.setQueryData(['plan'], 'İhlâs');
    platform.device.setOnline(false);

    const services = (await relaunchApp()).getServices();

    expect(services.userId).toBe('zeynep');
    expect(services.queryClient.getQueryData(['plan'])).toBe('İhlâs');
  });

  it('keeps the device id', async () => {
    const { sessionManager, relaunchApp } = await launchSignedIn();
    const { deviceId } = sessionManager.state.getState().record;

    const relaunched = await relaunchApp();

    expect(relaunched.sessionManager.state.getState().record.deviceId).toBe(deviceId);
  });

  it('uses the rotated tokens', async () => {
    const { server, getServices, relaunchApp } = await launchSignedIn();
    server.routes['GET /health'] = jest
      .fn()
      .mockImplementationOnce(refuseWith(401, 'unauthenticated'));
    server.routes['POST /auth/refresh'] = createAuthSession(zeynep, 'rotated');
    await getServices().client.GET('/health');

    await (await relaunchApp()).getServices().client.GET('/health');

    expect(server.getRequests('GET /health')[2]?.accessToken).toBe('access-rotated');
  });

  it('asks for the password when the secure store has lost the tokens', async () => {
    const { platform, relaunchApp } = await launchSignedIn();
    platform.device.secureItems.clear();

    const { sessionManager } = await relaunchApp();

    expect(sessionManager.state.getState()).toMatchObject({
      services: null,
      record: { expiredUser: zeynep },
    });
  });
});

describe('several accounts', () => {
  it("does not show one user's cache to another", async () => {
    const { sessionManager, getServices } = await launchSignedIn();
    getServices().queryClient.setQueryData(['plan'], 'İhlâs');
    await flushTasks();

    await sessionManager.signIn(createAuthSession(yusuf));

    expect(getServices().queryClient.getQueryData(['plan'])).toBeUndefined();
  });

  it('sends a queued entry only under the user who queued it', async () => {
    const { sessionManager, server, platform, getServices } = await launchSignedIn();
    platform.device.setOnline(false);
    await getServices().queues.getQueue(noteQueue).enqueue('note');

    await sessionManager.signIn(createAuthSession(yusuf));
    platform.device.setOnline(true);
    await flushTasks();
    await sessionManager.switchAccount('zeynep');
    await flushTasks();

    expect(server.getRequests('GET /health')).toMatchObject([{ accessToken: 'access-zeynep' }]);
  });

  it("does not open a sibling's account after a sign-out", async () => {
    const { sessionManager } = await launchSignedIn();
    await sessionManager.signIn(createAuthSession(yusuf));

    await sessionManager.signOut('yusuf');

    expect(sessionManager.state.getState()).toMatchObject({
      services: null,
      record: { accounts: [zeynep] },
    });
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const { sessionManager, server } = await launchSignedIn();

    await sessionManager.signOut('zeynep');
    await flushTasks();

    expect(server.getRequests('POST /auth/logout')).toMatchObject([
      { body: { refreshToken: 'refresh-zeynep' } },
    ]);
  });

  it("removes the user's tokens, cache and downloads, also offline", async () => {
    const { sessionManager, platform, getServices } = await launchSignedIn();
    const audio = { urlPath: '/audio', file: { id: 'audio', extension: 'm4a' } } as const;
    await getServices().transfers.downloadFile(audio);
    await getServices().transfers.downloadFile({ ...audio, isTemporary: true });
    getServices().queryClient.setQueryData(['plan'], 'İhlâs');
    platform.device.setOnline(false);

    await sessionManager.signOut('zeynep');
    await flushTasks();

    expect(await AsyncStorage.getAllKeys()).toEqual(['device']);
    expect([...platform.device.secureItems, ...platform.device.storedFiles]).toEqual([]);
  });
});

describe('forced sign-out', () => {
  it('records whose session has ended', async () => {
    const { sessionManager, enqueueWithRevokedSession } = await launchSignedIn();

    await enqueueWithRevokedSession();

    expect(sessionManager.state.getState()).toMatchObject({
      services: null,
      record: { accounts: [], expiredUser: zeynep },
    });
  });

  it('sends the unsent entries after the next sign-in', async () => {
    const { sessionManager, server, enqueueWithRevokedSession } = await launchSignedIn();
    await enqueueWithRevokedSession();

    await sessionManager.signIn(createAuthSession(zeynep, 'second'));
    await flushTasks();

    expect(server.getRequests('GET /health').at(-1)?.accessToken).toBe('access-second');
  });
});

it('sends queued entries as soon as the device is back online', async () => {
  const { platform, getServices } = await launchSignedIn();
  const { queues } = getServices();
  platform.device.setOnline(false);
  await queues.getQueue(noteQueue).enqueue('note');
  await flushTasks();
  expect(queues.unsentCount.getState()).toBe(1);

  platform.device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(queues.unsentCount.getState()).toBe(0);
});
