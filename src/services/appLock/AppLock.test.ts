import { createFakeServer } from '../../../test/createFakeServer';
import { createAuthSession, createUser, launchSession } from '../../../test/sessionFixtures';
import { getStoredLock } from '../session/sessionStorage';
import { MAX_LOCK_ATTEMPT_COUNT } from './AppLock';

const PIN = '1453';
const user = createUser();

async function launchWithPin() {
  createFakeServer();
  const { sessionManager, platform, getServices } = await launchSession();
  await sessionManager.signIn(createAuthSession(user));
  const { appLock } = getServices();
  await appLock.setPin(PIN);

  const relaunchApp = async () => (await launchSession({ platform })).getServices().appLock;
  return { sessionManager, platform, appLock, getServices, relaunchApp };
}

beforeEach(() => jest.useFakeTimers());

it('is locked after a relaunch', async () => {
  const { relaunchApp } = await launchWithPin();

  expect((await relaunchApp()).state.getState().isLocked).toBe(true);
});

it('stores a different hash each time the same PIN is set', async () => {
  const { appLock, platform } = await launchWithPin();
  const storedLock = getStoredLock(platform.secureStore, user.id);
  const firstRecord = await storedLock.read();

  await appLock.setPin(PIN);

  expect((await storedLock.read())?.pinHash).not.toBe(firstRecord?.pinHash);
});

it('restores every attempt after the correct PIN', async () => {
  const { appLock } = await launchWithPin();
  appLock.lock();
  await appLock.verifyPin('0000');

  await appLock.verifyPin(PIN);

  expect(appLock.state.getState()).toMatchObject({
    isLocked: false,
    remainingAttemptCount: MAX_LOCK_ATTEMPT_COUNT,
  });
});

it('refuses the correct PIN once the attempts are used up across relaunches', async () => {
  const { relaunchApp } = await launchWithPin();

  for (let index = 0; index < MAX_LOCK_ATTEMPT_COUNT; index += 1) {
    await (await relaunchApp()).verifyPin('0000');
  }

  expect(await (await relaunchApp()).verifyPin(PIN)).toBe(false);
});

it('locks an unlocked account when its attempts are used up', async () => {
  const { appLock } = await launchWithPin();

  for (let index = 0; index < MAX_LOCK_ATTEMPT_COUNT; index += 1) await appLock.verifyPin('0000');

  expect(appLock.state.getState().isLocked).toBe(true);
});

it('stays locked if the attempt cannot be stored', async () => {
  const { appLock, platform } = await launchWithPin();
  appLock.lock();
  platform.secureStore.setItem.mockRejectedValueOnce(new Error('Keychain is unavailable'));

  await expect(appLock.verifyPin(PIN)).rejects.toThrow();

  expect(appLock.state.getState().isLocked).toBe(true);
});

it('is removed by a sign-in with the password', async () => {
  const { sessionManager, relaunchApp } = await launchWithPin();

  await sessionManager.signIn(createAuthSession(user));

  expect((await relaunchApp()).state.getState().isEnabled).toBe(false);
});

it('locks only its own account when a sibling signs in', async () => {
  const { sessionManager, appLock, getServices } = await launchWithPin();

  await sessionManager.signIn(createAuthSession(createUser({ id: 'sibling' })));

  expect(appLock.state.getState().isLocked).toBe(true);
  expect(getServices().appLock.state.getState().isLocked).toBe(false);
});
