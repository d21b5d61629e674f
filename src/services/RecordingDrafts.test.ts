import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServer, refuseWith } from '../../test/createFakeServer';
import { createAuthSession, createUser, launchSession } from '../../test/sessionFixtures';
import { enqueueRecording } from './queues/recordingQueue';
import { listStorageKeys } from './storedValue';

type Session = Awaited<ReturnType<typeof launchSession>>;

const PLAN_ITEM_ID = 'item-1';

async function saveDraft({ platform, getServices }: Session, durationSeconds = 12) {
  const path = 'temporary/recording.m4a';
  await platform.files.write(path, 'audio');
  const recording = { path, durationSeconds, levels: [0.5], isTruncated: false };
  return getServices().recordingDrafts.saveDraft(PLAN_ITEM_ID, recording);
}

async function launchWithDraft() {
  const server = createFakeServer();
  const session = await launchSession();
  await session.sessionManager.signIn(createAuthSession());
  return { ...session, server, draft: await saveDraft(session) };
}

async function relaunchApp({ sessionManager, platform }: Session) {
  sessionManager.dispose();
  await platform.files.deleteDirectory('temporary');
  return launchSession({ platform });
}

function getDraft({ getServices }: Session) {
  return getServices().recordingDrafts.byPlanItemId.getState().get(PLAN_ITEM_ID);
}

async function listKeysAndFiles({ platform }: Session) {
  return [...(await listStorageKeys('recordingDraft.')), ...platform.device.storedFiles.keys()];
}

beforeEach(() => jest.useFakeTimers());

it('restores a draft after a relaunch', async () => {
  const session = await launchWithDraft();

  expect(getDraft(await relaunchApp(session))).toEqual(session.draft);
});

it("does not offer a draft to a sibling's account", async () => {
  const session = await launchWithDraft();

  await session.sessionManager.signIn(createAuthSession(createUser({ id: 'sibling' })));

  expect(getDraft(session)).toBeUndefined();
});

it('deletes the file of a replaced draft', async () => {
  const session = await launchWithDraft();

  const { path } = await saveDraft(session, 20);

  expect([...session.platform.device.storedFiles.keys()]).toEqual([path]);
});

it('removes a stored draft whose file is missing', async () => {
  const session = await launchWithDraft();
  await session.platform.files.delete(session.draft.path);

  const relaunchedSession = await relaunchApp(session);

  expect(getDraft(relaunchedSession)).toBeUndefined();
  expect(await listKeysAndFiles(relaunchedSession)).toEqual([]);
});

it('leaves nothing stored after the draft is uploaded', async () => {
  const session = await launchWithDraft();
  const item = { planItemId: PLAN_ITEM_ID, planItemTitle: 'Kevser Suresi' };

  await enqueueRecording(session.getServices(), { ...item, ...session.draft });
  await jest.advanceTimersByTimeAsync(0);

  expect(await listKeysAndFiles(session)).toEqual([]);
});

it('keeps the draft if its queue entry cannot be stored', async () => {
  const session = await launchWithDraft();
  const item = { planItemId: PLAN_ITEM_ID, planItemTitle: 'Kevser Suresi' };
  await jest.advanceTimersByTimeAsync(0);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  const enqueuing = enqueueRecording(session.getServices(), { ...item, ...session.draft });

  await expect(enqueuing).rejects.toThrow('Disk full');
  expect(getDraft(await relaunchApp(session))).toEqual(session.draft);
});

it('leaves nothing stored after a sign-out', async () => {
  const session = await launchWithDraft();

  await session.sessionManager.signOut(createUser().id);

  expect(await listKeysAndFiles(session)).toEqual([]);
});

it('keeps the draft when the server ends the session', async () => {
  const session = await launchWithDraft();
  session.server.routes['GET /me/profile'] = refuseWith(401, 'unauthenticated');
  session.server.routes['POST /auth/refresh'] = refuseWith(401, 'unauthenticated');
  await expect(session.getServices().client.GET('/me/profile')).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);
  expect(session.getServices()).toBeNull();

  await session.sessionManager.signIn(createAuthSession());

  expect(getDraft(session)).toEqual(session.draft);
});
