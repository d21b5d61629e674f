import { beforeEach, describe, expect, it } from 'vitest';
import { insertClass, insertStudent, insertTeacher } from '../../dev/fixtures/people.js';
import { startTestServer } from '../support/testServer.js';
import { createChallengeFixture } from './challengeFixtures.js';

const server = await startTestServer();
let school;

beforeEach(async () => {
  school = await createChallengeFixture(server);
});

function createOtherClass() {
  return server.runIn(school, async (context) => {
    const classId = await insertClass(context, { name: '5/B', grade: 5 });
    const teacher = await insertTeacher(context, { classIds: [classId] });
    return { classId, teacher, student: await insertStudent(context, { classId }) };
  });
}

async function listClassChallenges() {
  return (await server.get(school.teacher, `/classes/${school.classId}/challenges`)).body.items;
}

const listOwnChallenges = async () => (await server.get(school.student, '/challenges')).body.items;

async function completeChallenge() {
  await school.createChallenge();
  await school.joinChallenge();
  await school.reportPractice(30);
}

describe('creating a challenge', () => {
  it.each([
    ['2027-03-09T23:59:00+03:00', 'scheduled'],
    ['2027-03-10T00:01:00+03:00', 'active'],
    ['2027-03-16T23:59:00+03:00', 'active'],
    ['2027-03-17T00:01:00+03:00', 'ended'],
  ])('makes it at %s %s', async (instant, status) => {
    await school.createChallenge();
    server.clock.setTime(instant);

    expect(await listClassChallenges()).toMatchObject([{ status }]);
  });

  it('stores one challenge when the request is retried', async () => {
    await Promise.all([school.createChallenge(), school.createChallenge()]);

    expect(await listClassChallenges()).toHaveLength(1);
  });

  it.each([
    [{ startDate: '2027-03-17' }, 'challengeEndTooEarly'],
    [{ endDate: '2027-03-11' }, 'challengeEndTooEarly'],
    [{ endDate: '2028-03-10' }, 'challengeTooLong'],
    [{ target: 0 }, 'invalidRequest'],
    [{ title: ' ' }, 'invalidRequest'],
    [{ studentIds: [] }, 'invalidRequest'],
  ])('refuses %j with %s', async (fields, expectedCode) => {
    expect((await school.createChallenge(fields)).body.code).toBe(expectedCode);
  });

  it("refuses another teacher's class", async () => {
    const { classId } = await createOtherClass();

    expect((await school.createChallenge({ classId })).status).toBe(404);
  });

  it('refuses a group member from another class', async () => {
    const { student } = await createOtherClass();

    expect((await school.createChallenge({ studentIds: [student.studentId] })).status).toBe(404);
  });
});

describe('joining a challenge', () => {
  it('twice makes one entry', async () => {
    await school.createChallenge();
    await Promise.all([school.joinChallenge(), school.joinChallenge()]);

    expect((await school.getChallenge(school.teacher)).leaderboard).toHaveLength(1);
  });

  it('is offered to a member of the group', async () => {
    await school.createChallenge({ studentIds: [school.student.studentId] });

    expect(await listOwnChallenges()).toMatchObject([{ title: 'Ezber haftası', ownRow: null }]);
  });

  it('is neither offered nor allowed to a classmate outside the group', async () => {
    await school.createChallenge({ studentIds: [(await school.addClassmate()).studentId] });

    expect(await listOwnChallenges()).toEqual([]);
    expect((await school.joinChallenge()).status).toBe(404);
  });

  it('is refused to a student of another class', async () => {
    await school.createChallenge();

    expect((await school.joinChallenge((await createOtherClass()).student)).status).toBe(404);
  });

  it('is neither offered nor allowed after the end', async () => {
    await school.createChallenge();
    server.clock.setTime('2027-03-17T00:01:00+03:00');

    expect(await listOwnChallenges()).toEqual([]);
    expect((await school.joinChallenge()).body.code).toBe('challengeEnded');
  });
});

describe('correcting a challenge', () => {
  beforeEach(completeChallenge);

  it.each([
    [{ title: 'Yeni ad' }, 15],
    [{ target: 31 }, 0],
    [{ metric: 'recitations' }, 0],
    [{ startDate: '2027-03-13' }, 0],
  ])('to %j leaves %i points', async (fields, expectedPoints) => {
    await school.updateChallenge(fields);

    expect(await school.getChallengePoints()).toBe(expectedPoints);
  });

  it('reverses the points of a student who is taken out of the group', async () => {
    await school.updateChallenge({ studentIds: [(await school.addClassmate()).studentId] });

    expect(await school.getChallengePoints()).toBe(0);
  });

  it('leaves the points of a student who has left the class', async () => {
    await server.queryRows('update students set is_active = false where id = $1', [
      school.student.studentId,
    ]);

    await school.updateChallenge({ studentIds: [(await school.addClassmate()).studentId] });

    expect(await school.getChallengePoints()).toBe(15);
  });

  it('is refused after the end', async () => {
    await school.finalizeAt();

    expect((await school.updateChallenge({ endDate: '2027-03-30' })).body.code).toBe(
      'challengeEnded',
    );
  });
});

describe('deleting a challenge', () => {
  beforeEach(completeChallenge);

  it('removes it and reverses its points, even after the end', async () => {
    await school.finalizeAt();
    await school.deleteChallenge();

    expect(await listOwnChallenges()).toEqual([]);
    expect(await school.getChallengePoints()).toBe(0);
  });

  it('is refused to a teacher of another class', async () => {
    expect((await school.deleteChallenge((await createOtherClass()).teacher)).status).toBe(404);
  });
});
