import { createTokenManager } from '../../test/createTokenManager';
import { createAuthSession, createUser } from '../../test/sessionFixtures';
import { ApiError } from './ApiError';
import { extractTokens } from './TokenManager';

async function requireNewToken(accessToken: string) {
  if (accessToken !== 'access-new') throw new ApiError('unauthenticated');
  return accessToken;
}

afterEach(() => jest.useRealTimers());

it('shares one refresh between concurrent calls', async () => {
  const { tokenManager, requestRefresh } = createTokenManager();

  await Promise.all([1, 2, 3].map(() => tokenManager.runAuthorized(requireNewToken)));

  expect(requestRefresh).toHaveBeenCalledTimes(1);
});

it('retries a call only once', async () => {
  const { tokenManager } = createTokenManager();
  const call = jest.fn().mockRejectedValue(new ApiError('unauthenticated'));

  await expect(tokenManager.runAuthorized(call)).rejects.toThrow(ApiError);

  expect(call.mock.calls).toEqual([['access-old'], ['access-new']]);
});

it('refreshes a token that is about to expire before using it', async () => {
  jest.useFakeTimers();
  const { tokenManager } = createTokenManager();

  jest.advanceTimersByTime(14 * 60_000);

  expect(await tokenManager.runAuthorized(async (token) => token)).toBe('access-new');
});

it('reports a refused refresh token', async () => {
  const { tokenManager, requestRefresh, onRefreshRefused } = createTokenManager();
  requestRefresh.mockRejectedValue(new ApiError('unauthenticated'));

  await expect(tokenManager.runAuthorized(requireNewToken)).rejects.toThrow(ApiError);

  expect(onRefreshRefused).toHaveBeenCalledWith('refresh-old');
});

it.each(['networkUnavailable', 'internalError', 'rateLimited'] as const)(
  'keeps the session when the refresh fails with %s',
  async (code) => {
    const { tokenManager, requestRefresh, onRefreshRefused } = createTokenManager();
    requestRefresh.mockRejectedValueOnce(new ApiError(code));

    await expect(tokenManager.runAuthorized(requireNewToken)).rejects.toMatchObject({ code });

    expect(onRefreshRefused).not.toHaveBeenCalled();
    expect(await tokenManager.runAuthorized(requireNewToken)).toBe('access-new');
  },
);

it('stores no tokens from a refresh that finishes after disposal', async () => {
  const { tokenManager, requestRefresh, onRefreshed } = createTokenManager();
  const refreshedSession = await requestRefresh();
  requestRefresh.mockImplementation(async () => {
    tokenManager.dispose();
    return refreshedSession;
  });

  await expect(tokenManager.runAuthorized(requireNewToken)).rejects.toThrow(ApiError);

  expect(onRefreshed).not.toHaveBeenCalled();
});

it.each([
  ['succeeds', () => Promise.resolve(createAuthSession(createUser(), 'outdated'))],
  ['is refused', () => Promise.reject(new ApiError('unauthenticated'))],
])('ignores a refresh that %s after the session was replaced', async (_outcome, respond) => {
  const { tokenManager, requestRefresh, onRefreshed, onRefreshRefused } = createTokenManager();
  requestRefresh.mockImplementation(() => {
    tokenManager.replaceSession(extractTokens(createAuthSession(createUser(), 'new')));
    return respond();
  });

  expect(await tokenManager.runAuthorized(requireNewToken)).toBe('access-new');
  expect([...onRefreshed.mock.calls, ...onRefreshRefused.mock.calls]).toEqual([]);
});
