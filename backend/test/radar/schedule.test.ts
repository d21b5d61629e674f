import { afterAll, expect, it, vi } from 'vitest';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { createRadarFixture, toInstant } from './radarFixtures.js';

// The scheduler reads the system time, which stands still here until the test sets it. The date is
// in the past because PostgreSQL starts a job only at its scheduled time.
const SCHEDULED_TIME = new Date('2026-03-20T00:05:00+03:00');
vi.setSystemTime(SCHEDULED_TIME.getTime() - 1);
afterAll(() => vi.useRealTimers());

const server = await startTestServer({ config: { runsScheduledJobs: true } });

it('raises the alerts of every institution at five past midnight', async () => {
  const schools = [await createRadarFixture(server), await createRadarFixture(server)];
  for (const school of schools) await school.logMoods({ 15: 'upset', 17: 'upset', 19: 'upset' });
  server.clock.setTime(new Date(toInstant(20, '00:05')));
  expect(await server.queryRows('select from radar_runs')).toEqual([]);

  vi.setSystemTime(SCHEDULED_TIME);

  for (const school of schools) {
    await waitUntil(async () => expect(await school.listAlerts('moodDecline')).toHaveLength(1));
  }
});
