import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertRosterStudent } from '../../dev/fixtures/people.js';
import { coStudies } from '../../src/db/schema/coStudies.js';
import { disabledPlanItems } from '../../src/db/schema/plans.js';
import { startTestServer } from '../support/testServer.js';
import { createRadarFixture, toDate, toInstant } from './radarFixtures.js';

const server = await startTestServer();
let school;

beforeEach(async () => {
  school = await createRadarFixture(server);
});

async function countAlertsAfterRun(type, instant?) {
  await school.runRadar(instant);
  return (await school.listAlerts(type)).length;
}

async function getEvidenceAfterRun(type) {
  await school.runRadar();
  const [alert] = await school.listAlerts(type);
  return alert.students[0].evidence;
}

async function runAndHandleAlerts() {
  await school.runRadar();
  await school.handleAllAlerts();
}

describe('moodDecline', () => {
  it.each([
    ['three low moods', { 15: 'upset', 17: 'sad', 19: 'upset' }, 1],
    ['two low moods', { 15: 'upset', 17: 'okay', 19: 'upset' }, 0],
    ['a third low mood on the first day of the window', { 13: 'sad', 18: 'sad', 19: 'sad' }, 1],
    ['a third low mood on the day before the window', { 12: 'sad', 18: 'sad', 19: 'sad' }, 0],
  ])('given %s (%j) raises %i alerts', async (_name, moodByDay, expectedCount) => {
    await school.logMoods(moodByDay);

    expect(await countAlertsAfterRun('moodDecline')).toBe(expectedCount);
  });

  it.each([
    [toInstant(19, '23:59'), 0],
    [toInstant(20, '00:01'), 1],
  ])('counts March 19 once it is over: a run at %s raises %i', async (instant, expectedCount) => {
    await school.logMoods({ 17: 'sad', 18: 'sad', 19: 'sad' });

    expect(await countAlertsAfterRun('moodDecline', instant)).toBe(expectedCount);
  });

  it("shows the window's moods without their notes", async () => {
    await school.logMoods({ 10: 'sad', 15: 'good', 16: 'sad', 17: 'sad', 18: 'upset' });

    expect(await getEvidenceAfterRun('moodDecline')).toEqual({
      type: 'moodDecline',
      lowMoodCount: 3,
      previousLowMoodCount: 1,
      moods: ['good', 'sad', 'sad', 'upset'].map((mood, index) => ({
        mood,
        date: toDate(15 + index),
      })),
    });
  });

  it.each([
    ['good', 0],
    ['sad', 1],
  ])('once handled, followed by a %s mood, raises %i alerts', async (mood, expectedCount) => {
    await school.logMoods({ 17: 'sad', 18: 'sad', 19: 'sad' });
    await runAndHandleAlerts();
    await school.logMoods({ 20: mood });

    expect(await countAlertsAfterRun('moodDecline', toInstant(21))).toBe(expectedCount);
  });
});

describe('inactivity', () => {
  function insertCoStudy(columns = {}) {
    const { parent, student, planItemId } = school;
    const coStudy = { parentUserId: parent.userId, studentId: student.studentId, planItemId };
    return server.runIn(school, ({ db, now }) =>
      db
        .insert(coStudies)
        .values({ ...coStudy, minutes: 10, date: toDate(15), createdAt: now, ...columns }),
    );
  }

  function reportPractice() {
    server.clock.setTime(toInstant(16));
    const session = { id: randomUUID(), planItemId: school.planItemId, durationSec: 60 };
    return server.post(school.student, '/practice-sessions', {
      ...session,
      startedAt: toInstant(15),
    });
  }

  it.each([
    [toInstant(12, '23:59'), 1],
    [toInstant(13, '00:01'), 0],
  ])('given a last recitation at %s raises %i alerts', async (instant, expectedCount) => {
    await school.reciteAt(instant, 80);

    expect(await countAlertsAfterRun('inactivity')).toBe(expectedCount);
  });

  it.each([
    [toInstant(12, '23:59'), 1],
    [toInstant(13, '00:01'), 0],
  ])('given a registration at %s raises %i alerts', async (instant, expectedCount) => {
    school = await createRadarFixture(server, instant);

    expect(await countAlertsAfterRun('inactivity')).toBe(expectedCount);
  });

  it.each([
    ['a mood', () => school.logMoods({ 15: 'good' })],
    ['a practice session', reportPractice],
    ['a co-study', () => insertCoStudy()],
  ])('counts %s as activity', async (_name, addActivity) => {
    await addActivity();

    expect(await countAlertsAfterRun('inactivity')).toBe(0);
  });

  it('does not count a voided co-study as activity', async () => {
    await insertCoStudy({ voidedAt: new Date() });

    expect(await countAlertsAfterRun('inactivity')).toBe(1);
  });

  it('leaves out a student who has not registered', async () => {
    const rosterRow = { classId: school.classId, displayName: 'Ali Kaya' };
    await server.runIn(school, (context) => insertRosterStudent(context, rosterRow));
    await school.logMoods({ 15: 'good' });

    expect(await countAlertsAfterRun('inactivity')).toBe(0);
  });

  it('shows the whole days since the last activity', async () => {
    await school.logMoods({ 10: 'good' });

    expect(await getEvidenceAfterRun('inactivity')).toMatchObject({
      lastActivityDate: toDate(10),
      inactiveDayCount: 9,
    });
  });

  it('once handled, does not return while the same inactivity lasts', async () => {
    await runAndHandleAlerts();

    expect(await countAlertsAfterRun('inactivity', toInstant(30))).toBe(0);
  });

  it('once handled, returns after new activity and another inactive week', async () => {
    await runAndHandleAlerts();
    await school.logMoods({ 21: 'good' });

    expect(await countAlertsAfterRun('inactivity', toInstant(29))).toBe(1);
  });
});

describe('repeatedFail', () => {
  async function reciteScores(scores) {
    const ids = [];
    for (const score of scores) ids.push(await school.reciteAt(toInstant(19), score));
    return ids;
  }

  it.each([
    [[69], 0],
    [[50, 69], 1],
    [[50, 70], 0],
    [[90, 50, 50], 0],
    [[50, null], 0],
    [[50, null, 60], 1],
  ])('given the scores %j raises %i alerts', async (scores, expectedCount) => {
    await reciteScores(scores);

    expect(await countAlertsAfterRun('repeatedFail')).toBe(expectedCount);
  });

  it('counts fails at 23:59 and 00:01 as consecutive', async () => {
    await school.reciteAt(toInstant(19, '23:59'), 40);
    await school.reciteAt(toInstant(20, '00:01'), 55);

    expect((await getEvidenceAfterRun('repeatedFail')).items).toEqual([
      { title: 'İhlâs Suresi', previousScore: 40, latestScore: 55 },
    ]);
  });

  it('does not add up fails on different items', async () => {
    await school.reciteAt(toInstant(18), 40, school.planItemIds[0]);
    await school.reciteAt(toInstant(19), 40, school.planItemIds[1]);

    expect(await countAlertsAfterRun('repeatedFail')).toBe(0);
  });

  it("takes the teacher's failing grade over an AI pass", async () => {
    const [, id] = await reciteScores([50, 90]);
    await server.patch(school.teacher, `/recitations/${id}/grade`, { teacherGrade: 40 });

    expect(await countAlertsAfterRun('repeatedFail')).toBe(1);
  });

  it('leaves out an item that is switched off for the class', async () => {
    await reciteScores([50, 50]);
    const { classId, planItemId } = school;
    await server.runIn(school, ({ db }) =>
      db.insert(disabledPlanItems).values({ classId, planItemId }),
    );

    expect(await countAlertsAfterRun('repeatedFail')).toBe(0);
  });

  it.each([
    [[], 0],
    [[45], 1],
  ])('once handled, followed by the scores %j, raises %i alerts', async (scores, expectedCount) => {
    await reciteScores([50, 50]);
    await runAndHandleAlerts();
    await reciteScores(scores);

    expect(await countAlertsAfterRun('repeatedFail', toInstant(21))).toBe(expectedCount);
  });
});

describe('scoreDrop', () => {
  async function reciteWeeks(previousScores, recentScores) {
    for (const score of previousScores) await school.reciteAt(toInstant(10), score);
    for (const score of recentScores) await school.reciteAt(toInstant(17), score);
  }

  it.each([
    [[90], [75], 0],
    [[90], [74], 1],
    [[90, 91], [75], 1],
    [[90], [60, 90], 0],
    [[90], [null], 0],
    [[], [10], 0],
  ])('given %j and then %j raises %i alerts', async (previous, recent, expectedCount) => {
    await reciteWeeks(previous, recent);

    expect(await countAlertsAfterRun('scoreDrop')).toBe(expectedCount);
  });

  it.each([
    [toInstant(12, '23:59'), toInstant(13, '00:01'), 1],
    [toInstant(6, '00:01'), toInstant(19, '23:59'), 1],
    [toInstant(5, '23:59'), toInstant(19, '23:59'), 0],
    [toInstant(6, '00:01'), toInstant(20, '00:01'), 0],
  ])('given 95 at %s and 60 at %s raises %i alerts', async (highAt, lowAt, expectedCount) => {
    await school.reciteAt(highAt, 95);
    await school.reciteAt(lowAt, 60);

    expect(await countAlertsAfterRun('scoreDrop')).toBe(expectedCount);
  });

  it('shows both means', async () => {
    await reciteWeeks([90, 91], [60, 70]);

    expect(await getEvidenceAfterRun('scoreDrop')).toMatchObject({
      previousMean: 90.5,
      recentMean: 65,
    });
  });

  it.each([
    [88, 0],
    [50, 1],
  ])('once handled, followed by a score of %i, raises %i alerts', async (score, expectedCount) => {
    await reciteWeeks([90], [40]);
    await runAndHandleAlerts();
    await school.reciteAt(toInstant(20), score);

    expect(await countAlertsAfterRun('scoreDrop', toInstant(21))).toBe(expectedCount);
  });
});
