import { beforeEach, describe, expect, it } from 'vitest';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';
import { createChallengeFixture } from './challengeFixtures.js';

const server = await startTestServer();
let school;

beforeEach(async () => {
  school = await createChallengeFixture(server);
});

async function createAndJoin(fields = {}) {
  await school.createChallenge(fields);
  await school.joinChallenge();
}

const reciteItem = (analysis = { score: 90 }, planItemId = school.planItemId) =>
  createRecitation(server, { student: school.student, planItemId, analysis });

const gradeRecitation = (id, teacherGrade) =>
  server.patch(school.teacher, `/recitations/${id}/grade`, { teacherGrade });

const getOwnValue = async () => (await school.getChallenge()).ownRow.value;

/** Adds one participant for each of `minuteCounts`, who practices that long. */
async function addParticipants(minuteCounts) {
  for (const minutes of minuteCounts) {
    const classmate = await school.addClassmate();
    await school.joinChallenge(classmate);
    await school.reportPractice(minutes, classmate);
  }
}

describe.each([
  ['practiceMinutes', () => school.reportPractice(1)],
  ['recitations', () => reciteItem()],
  ['itemsPassed', () => reciteItem()],
])('the dates of a %s challenge', (metric, addActivity) => {
  it.each([
    ['2027-03-09T23:59:00+03:00', 0],
    ['2027-03-10T00:01:00+03:00', 1],
    ['2027-03-16T23:59:00+03:00', 1],
    ['2027-03-17T00:01:00+03:00', 0],
  ])('count activity at %s as %i', async (instant, expectedValue) => {
    await createAndJoin({ metric });
    server.clock.setTime(instant);

    await addActivity();

    expect(await getOwnValue()).toBe(expectedValue);
  });
});

describe("a participant's value", () => {
  it('includes activity from before the join', async () => {
    await school.reportPractice(12);
    await createAndJoin();

    expect(await getOwnValue()).toBe(12);
  });

  it('counts one recitation per item and day', async () => {
    await createAndJoin({ metric: 'recitations' });
    await reciteItem();
    await reciteItem();
    await reciteItem({ score: 20 }, school.planItemIds[0]);
    server.clock.setTime('2027-03-13T00:01:00+03:00');
    await reciteItem();

    expect(await getOwnValue()).toBe(3);
  });

  it('counts a recitation whose analysis failed', async () => {
    await createAndJoin({ metric: 'recitations' });
    await reciteItem('error');

    expect(await getOwnValue()).toBe(1);
  });

  it.each(['recitations', 'itemsPassed'])('for %s ignores silence, even graded', async (metric) => {
    await createAndJoin({ metric });
    await gradeRecitation(await reciteItem({ score: null, failureReason: 'noSpeech' }), 100);

    expect(await getOwnValue()).toBe(0);
  });

  it('does not count an item that was first passed before the start', async () => {
    server.clock.setTime('2027-03-08T12:00:00+03:00');
    await reciteItem();
    await createAndJoin({ metric: 'itemsPassed' });
    server.clock.setTime('2027-03-12T12:00:00+03:00');
    await reciteItem();

    expect(await getOwnValue()).toBe(0);
  });
});

describe('the target', () => {
  it.each([
    [[29], 0],
    [[29, 1], 15],
    [[30, 30, 30], 15],
  ])('of 30 minutes pays practice of %j with %i points', async (minuteCounts, expectedPoints) => {
    await createAndJoin();
    for (const minutes of minuteCounts) await school.reportPractice(minutes);

    expect(await school.getChallengePoints()).toBe(expectedPoints);
  });

  it('pays nothing to a student who has not joined', async () => {
    await school.createChallenge();
    await school.reportPractice(60);

    expect(await school.getChallengePoints()).toBe(0);
  });

  it('is no longer reached when the teacher reverses the pass', async () => {
    await createAndJoin({ metric: 'itemsPassed', target: 1 });
    await gradeRecitation(await reciteItem(), 10);

    expect(await school.getChallengePoints()).toBe(0);
  });
});

describe('the leaderboard', () => {
  beforeEach(() => createAndJoin());

  it('shows the teacher every participant', async () => {
    await addParticipants([10, 40, 20]);

    const { leaderboard, participation } = await school.getChallenge(school.teacher);

    expect(leaderboard.map((row) => row.value)).toEqual([40, 20, 10, 0]);
    expect(participation).toMatchObject({ joinedCount: 4, completedCount: 1 });
  });

  it('shows a student the top half and their own position, without the total', async () => {
    await addParticipants([10, 40, 20]);

    const { leaderboard, participation } = await school.getChallenge();

    expect(leaderboard.map((row) => row.position)).toEqual([1, 2, 4]);
    expect(participation).toBeNull();
  });

  it('leaves out a deactivated student', async () => {
    await server.queryRows('update students set is_active = false where id = $1', [
      school.student.studentId,
    ]);

    expect((await school.getChallenge(school.teacher)).leaderboard).toEqual([]);
  });

  it.each(['student', 'teacher'])('signals the %s when a participant advances', async (role) => {
    const classmate = await school.addClassmate();
    await school.joinChallenge(classmate);
    const events = collectEvents(await server.connectSocket(school[role]), 'data:changed');

    await school.reportPractice(5, classmate);

    await waitUntil(() => expect(events).not.toEqual([]));
  });
});

describe('the end of a challenge', () => {
  beforeEach(() => createAndJoin());

  it('gives medals to the top three above zero, shared by ties', async () => {
    await addParticipants([20, 20, 5]);
    await school.finalizeAt();

    const { leaderboard } = await school.getChallenge(school.teacher);

    expect(leaderboard.map((row) => row.medal)).toEqual(['gold', 'gold', 'bronze', null]);
  });

  it('gives no medal at 23:59 on the last day', async () => {
    await school.reportPractice(5);
    await school.finalizeAt('2027-03-16T23:59:00+03:00');

    expect((await school.getChallenge()).ownRow.medal).toBeNull();
  });

  it('makes the values final', async () => {
    await school.finalizeAt();
    await school.reportPractice(40, school.student, '2027-03-15T12:00:00+03:00');

    expect(await getOwnValue()).toBe(0);
  });
});
