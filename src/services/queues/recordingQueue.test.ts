import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServer } from '../../../test/createFakeServer';
import { createAuthSession, createUser, launchSession } from '../../../test/sessionFixtures';
import type { FileUpload } from '../platformServices';
import { MAX_RETRY_DELAY_MS } from './PersistentQueue';
import { enqueueRecording } from './recordingQueue';

const recording = {
  planItemId: 'item-1',
  planItemTitle: 'Kevser Suresi',
  path: 'temporary/recording.m4a',
  durationSeconds: 12,
};
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchWithRecording() {
  createFakeServer();
  const session = await launchSession();
  await session.sessionManager.signIn(createAuthSession(createUser({ id: 'zeynep' })));
  await session.platform.files.write(recording.path, 'audio');
  return session;
}

/** `receivedUploads` lists the uploads that reach the server after `restoreNetwork`. */
async function enqueueWithoutNetwork() {
  const session = await launchWithRecording();
  const { upload } = session.platform.files;
  upload.mockRejectedValue(new Error('Network request failed'));
  const recitationId = await enqueueRecording(session.getServices(), recording);
  await flushPromises();

  const receivedUploads: FileUpload[] = [];
  const restoreNetwork = () =>
    upload.mockImplementation(async (request: FileUpload) => {
      receivedUploads.push(request);
      return { status: 200, body: '{}' };
    });
  return { ...session, recitationId, receivedUploads, restoreNetwork };
}

async function relaunchApp({
  sessionManager,
  platform,
}: Awaited<ReturnType<typeof launchSession>>) {
  sessionManager.dispose();
  const session = await launchSession({ platform });
  await flushPromises();
  return session;
}

beforeEach(() => jest.useFakeTimers());

it('uploads a recording once, under its original id, across relaunches', async () => {
  const session = await enqueueWithoutNetwork();
  session.restoreNetwork();

  await relaunchApp(await relaunchApp(session));

  expect(session.receivedUploads).toMatchObject([
    { fields: { id: session.recitationId, planItemId: 'item-1' } },
  ]);
});

it('deletes the file after the upload', async () => {
  const session = await enqueueWithoutNetwork();
  session.restoreNetwork();

  await relaunchApp(session);

  expect(session.platform.device.storedFiles.size).toBe(0);
});

it('uploads a recording under the student who made it after a switch of accounts', async () => {
  const { sessionManager, getServices, receivedUploads, restoreNetwork } =
    await enqueueWithoutNetwork();
  await sessionManager.signIn(createAuthSession(createUser({ id: 'sibling' })));

  restoreNetwork();
  getServices().resume();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(receivedUploads).toMatchObject([{ headers: { Authorization: 'Bearer access-zeynep' } }]);
});

it('leaves the file at its path if the queue entry cannot be stored', async () => {
  const { platform, getServices } = await launchWithRecording();
  await flushPromises();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await expect(enqueueRecording(getServices(), recording)).rejects.toThrow('Disk full');

  expect([...platform.device.storedFiles.keys()]).toEqual([recording.path]);
});
