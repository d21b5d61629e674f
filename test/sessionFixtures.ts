import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import type { Schemas } from '../src/api/types';
import { trackAppLifecycle } from '../src/services/appLifecycle';
import { queueDefinitions as appQueueDefinitions } from '../src/services/queues/queueDefinitions';
import { SessionManager } from '../src/services/session/SessionManager';
import { createFakePlatform } from './createFakePlatform';
import { createFakeSocket } from './createFakeSocket';

const cleanups: (() => void)[] = [];

afterEach(async () => {
  cleanups.splice(0).forEach((cleanup) => cleanup());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

export function createUser(
  overrides: Partial<Schemas['CurrentUser']> = {},
): Schemas['CurrentUser'] {
  const role = overrides.role ?? 'student';
  return {
    id: 'user-1',
    role,
    displayName: 'Zeynep Demir',
    username: 'zeynep',
    language: 'tr',
    studentId: role === 'student' ? 'student-1' : null,
    institution: {
      id: 'institution-1',
      name: 'Örnek Ortaokulu',
      code: 'K7M2QX',
      timeZone: 'Europe/Istanbul',
    },
    ...overrides,
  };
}

export function createAuthSession(
  user = createUser(),
  tokenSuffix = user.id,
): Schemas['AuthSession'] {
  return { accessToken: `access-${tokenSuffix}`, refreshToken: `refresh-${tokenSuffix}`, user };
}

/** Restores the session as a launch does. For a relaunch, pass the same `platform` again. */
export async function launchSession({
  platform = createFakePlatform(),
  queueDefinitions = appQueueDefinitions,
} = {}) {
  const { createSocket, ...socket } = createFakeSocket();
  const stopTracking = trackAppLifecycle(platform.connectivity);
  const sessionManager = await SessionManager.restore({ platform, createSocket, queueDefinitions });
  cleanups.push(stopTracking, () => sessionManager.dispose());

  const getServices = () => sessionManager.state.getState().services!;
  return { sessionManager, platform, socket, getServices };
}
