import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { ApiError } from '../../api/ApiError';
import { MAX_RETRY_DELAY_MS, PersistentQueue, type QueueEntry } from './PersistentQueue';

const outage = new ApiError('networkUnavailable');
const refusal = new ApiError('fileTooLarge', 'Too large', { details: { maxMegabytes: 60 } });

async function createQueue(sentPayloads: string[] = [], sendDelayMs?: number) {
  const sendEntry = jest.fn(async ({ payload }: QueueEntry<string>) => {
    sentPayloads.push(payload);
  });
  const releaseEntry = jest.fn(async () => {});
  const queue = new PersistentQueue({
    keyPrefix: 'queue.',
    version: 1,
    sendDelayMs,
    sendEntry,
    releaseEntry,
  });
  await queue.restore();
  return { queue, sendEntry, releaseEntry, sentPayloads };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function createQueueWithFailedEntry() {
  const context = await createQueue();
  context.sendEntry.mockRejectedValueOnce(refusal);
  const { clientId } = await context.queue.enqueue('refused');
  await flushPromises();
  return { ...context, clientId };
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  await AsyncStorage.clear();
});

it('removes and releases an entry once it is sent', async () => {
  const { queue, releaseEntry } = await createQueue();

  await queue.enqueue('first');
  await flushPromises();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(releaseEntry).toHaveBeenCalledTimes(1);
});

it('rejects an entry that cannot be stored, without sending it', async () => {
  const { queue, sendEntry } = await createQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await expect(queue.enqueue('first')).rejects.toThrow('Disk full');

  expect(sendEntry).not.toHaveBeenCalled();
});

it('does not send a delayed entry when the queue resumes', async () => {
  const { queue, sendEntry } = await createQueue([], 5000);
  await queue.enqueue('first');

  queue.resume();
  await flushPromises();

  expect(sendEntry).not.toHaveBeenCalled();
});

it('sends an entry after a relaunch during its delay', async () => {
  const { queue, sentPayloads } = await createQueue([], 5000);
  await queue.enqueue('first');
  queue.dispose();

  (await createQueue(sentPayloads, 5000)).queue.resume();
  await jest.advanceTimersByTimeAsync(5000);

  expect(sentPayloads).toEqual(['first']);
});

it('sends one entry at a time', async () => {
  const { queue, sendEntry } = await createQueue();
  sendEntry.mockReturnValue(new Promise(() => {}));

  await queue.enqueue('first');
  await queue.enqueue('second');

  expect(queue.entries.getState().map((entry) => entry.status)).toEqual(['sending', 'pending']);
});

it('sends an interrupted entry under the same client id after a relaunch', async () => {
  const firstLaunch = await createQueue();
  firstLaunch.sendEntry.mockReturnValue(new Promise(() => {}));
  const { clientId } = await firstLaunch.queue.enqueue('first');

  const { queue, sendEntry } = await createQueue();
  queue.resume();

  expect(sendEntry).toHaveBeenCalledWith(expect.objectContaining({ clientId, payload: 'first' }));
});

it('increases the delay between retries', async () => {
  const { queue, sendEntry } = await createQueue();
  sendEntry.mockRejectedValue(outage);

  await queue.enqueue('first');
  await jest.advanceTimersByTimeAsync(31_000);

  expect(sendEntry).toHaveBeenCalledTimes(6);
});

it('keeps an entry pending when the session has ended', async () => {
  const { queue, sendEntry } = await createQueue();
  sendEntry.mockRejectedValue(new ApiError('unauthenticated'));

  await queue.enqueue('first');
  await flushPromises();

  expect(queue.entries.getState()).toMatchObject([{ status: 'pending' }]);
});

it('stores an entry that is enqueued after disposal, without sending it', async () => {
  const { queue, sendEntry } = await createQueue();
  queue.dispose();

  await queue.enqueue('late');

  expect(sendEntry).not.toHaveBeenCalled();
  expect((await createQueue()).queue.entries.getState()).toMatchObject([{ payload: 'late' }]);
});

it('sends every entry once and in order through any sequence of outages and relaunches', async () => {
  const steps = fc.array(fc.constantFrom('enqueue', 'outage', 'relaunch'), { maxLength: 12 });
  const property = fc.asyncProperty(steps, async (stepNames) => {
    const expectedPayloads: string[] = [];
    let launch = await createQueue();
    for (const [index, stepName] of stepNames.entries()) {
      if (stepName === 'outage') launch.sendEntry.mockRejectedValueOnce(outage);
      if (stepName === 'enqueue')
        expectedPayloads.push((await launch.queue.enqueue(`${index}`)).payload);
      if (stepName === 'relaunch') {
        launch.queue.dispose();
        launch = await createQueue(launch.sentPayloads);
        launch.queue.resume();
      }
      await flushPromises();
    }
    await jest.advanceTimersByTimeAsync(stepNames.length * MAX_RETRY_DELAY_MS);

    expect(launch.sentPayloads).toEqual(expectedPayloads);
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});

describe('a permanently refused entry', () => {
  it('keeps its error across a relaunch', async () => {
    await createQueueWithFailedEntry();

    const { queue } = await createQueue();

    expect(queue.entries.getState()).toMatchObject([
      { status: 'failed', error: { code: 'fileTooLarge', details: { maxMegabytes: 60 } } },
    ]);
  });

  it('does not block later entries', async () => {
    const { queue, sentPayloads } = await createQueueWithFailedEntry();

    await queue.enqueue('later');
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(sentPayloads).toEqual(['later']);
  });

  it('is sent when the user retries it', async () => {
    const { queue, sentPayloads, clientId } = await createQueueWithFailedEntry();

    await queue.retryEntry(clientId);

    expect(sentPayloads).toEqual(['refused']);
  });

  it('is released when the user discards it', async () => {
    const { queue, releaseEntry, clientId } = await createQueueWithFailedEntry();

    await queue.discardEntry(clientId);

    expect(queue.entries.getState()).toEqual([]);
    expect(releaseEntry).toHaveBeenCalledTimes(1);
  });
});
