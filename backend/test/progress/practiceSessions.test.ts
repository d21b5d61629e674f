import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let school;

beforeEach(async () => {
  server.clock.setTime('2027-01-11T12:00:00+03:00');
  school = await server.createSchool();
});

function reportSession(session) {
  return server.post(school.student, '/practice-sessions', {
    id: randomUUID(),
    planItemId: school.planItemId,
    startedAt: '2027-01-11T08:00:00+03:00',
    durationSec: 60,
    ...session,
  });
}

function listDailySeconds() {
  return server.queryRows(
    `select date::text, sum(counted_seconds)::int as seconds from practice_sessions
     where student_id = $1 group by date order by date`,
    [school.student.studentId],
  );
}

describe('POST /practice-sessions', () => {
  it('sets the item to practicing', async () => {
    await reportSession({});

    const { body } = await server.get(school.student, '/plan');

    expect(body.entries).toContainEqual(
      expect.objectContaining({ planItemId: school.planItemId, status: 'practicing' }),
    );
  });

  it("does not make another grade's item recitable", async () => {
    await server.queryRows('update plan_items set grade = 6 where id = $1', [school.planItemId]);

    await reportSession({});

    const query = 'select from plan_progress where plan_item_id = $1';
    expect(await server.queryRows(query, [school.planItemId])).toEqual([]);
  });

  it('counts a retried session once', async () => {
    const id = randomUUID();

    await reportSession({ id });
    await reportSession({ id });

    expect(await listDailySeconds()).toEqual([{ date: '2027-01-11', seconds: 60 }]);
  });

  it("dates a session by its start in the institution's time zone", async () => {
    await reportSession({ startedAt: '2027-01-09T20:59:00Z' });
    await reportSession({ startedAt: '2027-01-09T21:01:00Z' });

    expect(await listDailySeconds()).toMatchObject([
      { date: '2027-01-09' },
      { date: '2027-01-10' },
    ]);
  });

  it('dates a session from the future today', async () => {
    await reportSession({ startedAt: '2030-01-01T00:00:00Z' });

    expect(await listDailySeconds()).toMatchObject([{ date: '2027-01-11' }]);
  });

  it('counts at most 180 minutes a day, also under concurrent requests', async () => {
    await Promise.all([1, 2, 3].map(() => reportSession({ durationSec: 100 * 60 })));

    expect(await listDailySeconds()).toMatchObject([{ seconds: 180 * 60 }]);
  });
});
