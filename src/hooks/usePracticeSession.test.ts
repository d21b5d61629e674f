import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { renderHookWithProviders } from '../../test/renderWithProviders';
import { createAuthSession } from '../../test/sessionFixtures';
import { usePracticeSession } from './usePracticeSession';

const ROUTE = 'POST /practice-sessions';
const START_TIME = '2027-01-09T15:00:00.000Z';

const advanceSeconds = (seconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function startPractice() {
  const app = await renderHookWithProviders(() => usePracticeSession('item-1'), {
    routes: { [ROUTE]: null, 'POST /auth/refresh': createAuthSession() },
  });
  async function listReportedSessions() {
    await advanceSeconds(1);
    return app.server.getRequests(ROUTE).map(({ body }) => body);
  }
  return { ...app, listReportedSessions };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(START_TIME) }));

it('does not count time in the background', async () => {
  const { unmount, listReportedSessions } = await startPractice();

  await advanceSeconds(20);
  act(() => focusManager.setFocused(false));
  await advanceSeconds(600);
  act(() => focusManager.setFocused(true));
  await advanceSeconds(10);
  unmount();

  expect(await listReportedSessions()).toMatchObject([{ durationSec: 20 }, { durationSec: 10 }]);
});

it('dates an offline session when it happened', async () => {
  const { platform, unmount, listReportedSessions } = await startPractice();
  act(() => platform.device.setOnline(false));
  await advanceSeconds(60);
  unmount();

  await advanceSeconds(3600);
  platform.device.setOnline(true);

  expect(await listReportedSessions()).toMatchObject([{ startedAt: START_TIME, durationSec: 60 }]);
});

it('reports a long session every five minutes', async () => {
  const { listReportedSessions } = await startPractice();

  await advanceSeconds(610);

  expect(await listReportedSessions()).toMatchObject([{ durationSec: 300 }, { durationSec: 300 }]);
});

it('does not report a visit of under five seconds', async () => {
  const { unmount, listReportedSessions } = await startPractice();

  await advanceSeconds(4);
  unmount();

  expect(await listReportedSessions()).toEqual([]);
});
