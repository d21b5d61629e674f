import { MutationObserver, QueryObserver, type MutationMeta } from '@tanstack/react-query';

import { createAuthSession, launchSession } from '../../../test/sessionFixtures';
import { ApiError } from '../../api/ApiError';
import { INVALIDATION_INTERVAL_MS } from '../query/QueryInvalidator';

async function observeQuery(queryFn = jest.fn().mockResolvedValue('plan')) {
  const { sessionManager, getServices, socket, platform } = await launchSession();
  await sessionManager.signIn(createAuthSession());
  await jest.advanceTimersByTimeAsync(INVALIDATION_INTERVAL_MS);
  const { queryClient } = getServices();
  const observer = new QueryObserver(queryClient, { queryKey: ['plan'], queryFn });
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);

  const runMutation = (meta?: MutationMeta) =>
    new MutationObserver(queryClient, { mutationFn: async () => 'saved', meta }).mutate();
  return { queryFn, observer, socket, platform, runMutation };
}

beforeEach(() => jest.useFakeTimers());

describe('invalidation', () => {
  it('follows a successful mutation', async () => {
    const { queryFn, runMutation } = await observeQuery();

    await runMutation();

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  it('is skipped for a mutation that opts out', async () => {
    const { queryFn, runMutation } = await observeQuery();

    await runMutation({ invalidate: false });

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it.each(['data:changed', 'recitation:updated'])('follows the event %s', async (event) => {
    const { queryFn, socket } = await observeQuery();

    socket.emitServerEvent(event);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  it('follows a socket reconnect', async () => {
    const { queryFn, socket } = await observeQuery();

    socket.disconnect();
    socket.connect();

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  it('turns a burst of events into a leading and a trailing refetch', async () => {
    const { queryFn, socket } = await observeQuery();

    for (let index = 0; index < 30; index += 1) socket.emitServerEvent('data:changed');
    await jest.advanceTimersByTimeAsync(10 * INVALIDATION_INTERVAL_MS);

    expect(queryFn).toHaveBeenCalledTimes(3);
  });

  it('reaches a query whose first fetch is still running', async () => {
    const slowResponse = new Promise((resolve) => setTimeout(resolve, 5_000, 'outdated'));
    const queryFn = jest.fn().mockReturnValueOnce(slowResponse).mockResolvedValue('current');
    const { observer, socket } = await observeQuery(queryFn);

    socket.emitServerEvent('data:changed');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(observer.getCurrentResult().data).toBe('current');
  });
});

it.each([
  ['notFound', 1],
  ['internalError', 3],
] as const)('gives a query that fails with %s %i attempt(s)', async (code, attemptCount) => {
  const { queryFn } = await observeQuery(jest.fn().mockRejectedValue(new ApiError(code)));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(attemptCount);
});

it('does not pause a mutation while offline', async () => {
  const { platform, runMutation } = await observeQuery();

  platform.device.setOnline(false);

  expect(await runMutation()).toBe('saved');
});
