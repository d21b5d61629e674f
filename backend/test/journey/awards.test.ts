import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { virtueEnum } from '../../src/db/schema/journey.js';
import { getLongestStreak } from '../../src/services/awards/streaks.js';
import { finalizeEndedChallenges } from '../../src/services/challenges/finalizeChallenges.js';
import { addCalendarDays } from '../../src/utils/calendar.js';
import { startTestServer } from '../support/testServer.js';
import { createJourneyRequests, type JourneyRequests } from './journeyRequests.js';

const server = await startTestServer();
let school;
let api: JourneyRequests;

beforeEach(async () => {
  server.clock.setTime('2027-01-13T12:00:00+03:00');
  school = await server.createSchool();
  api = createJourneyRequests(server, school);
});

const getAwards = () => api.getStudentResource(school.student, 'awards');
const getBadge = async (key) => (await getAwards()).badges.find((badge) => badge.badgeKey === key);
const listEarnedKeys = async () =>
  (await getAwards()).badges.filter((badge) => badge.awardedAt).map((badge) => badge.badgeKey);
const listPendingKeys = async () =>
  (await api.getShowcase()).pendingCelebrations.map((celebration) => celebration.rewardKey);
const acknowledgeReward = (rewardKey) =>
  server.post(school.student, '/celebrations', { rewardKey });

async function reportPracticeOn(...daysOfMonth: string[]) {
  for (const day of daysOfMonth) await api.reportPractice(`2027-01-${day}T10:00:00+03:00`);
}

async function completeGoal(): Promise<string> {
  const { body: goal } = await api.createGoal();
  await server.patch(school.student, `/goals/${goal.id}`, { done: true });
  return goal.id;
}

describe('memorization badges', () => {
  it('awards the first pass and shows the progress toward five', async () => {
    await api.reciteWithScore(90);

    expect(await listEarnedKeys()).toEqual(['firstPass']);
    expect(await getBadge('fivePasses')).toMatchObject({ value: 1, target: 5 });
  });

  it("awards full marks for a teacher's 100, not for the assistant's", async () => {
    const recitationId = await api.reciteWithScore(100);
    expect(await listEarnedKeys()).not.toContain('perfectGrade');

    await api.gradeRecitation(recitationId, 100);

    expect(await listEarnedKeys()).toContain('perfectGrade');
  });

  it('withdraws the badge when its pass is reversed', async () => {
    await api.gradeRecitation(await api.reciteWithScore(90), 40);

    expect(await listEarnedKeys()).toEqual([]);
  });
});

describe('practice badges', () => {
  it('counts 23:59 and 00:01 Istanbul time as two days of a streak', async () => {
    await api.reportPractice('2027-01-12T23:59:00+03:00');
    await api.reportPractice('2027-01-13T00:01:00+03:00');

    expect((await getAwards()).streakDayCount).toBe(2);
  });

  it('counts a day with only a recitation toward a streak', async () => {
    await reportPracticeOn('11', '12');

    await api.reciteWithScore(10);

    expect(await listEarnedKeys()).toEqual(['threeDayStreak']);
  });

  it('keeps a streak until a whole day has been missed', async () => {
    await reportPracticeOn('11', '12');
    server.clock.setTime('2027-01-13T23:59:00+03:00');
    expect(await getBadge('threeDayStreak')).toMatchObject({ value: 2 });

    server.clock.setTime('2027-01-14T00:01:00+03:00');

    expect(await getBadge('threeDayStreak')).toMatchObject({ value: 0 });
  });

  it('awards a past streak whose sessions arrive late', async () => {
    await reportPracticeOn('03', '05', '04');

    expect(await listEarnedKeys()).toEqual(['threeDayStreak']);
  });

  it('awards 100 minutes at the 6,000th second', async () => {
    await api.reportPractice('2027-01-13T08:00:00+03:00', 5999);
    expect(await listEarnedKeys()).toEqual([]);

    await api.reportPractice('2027-01-13T11:00:00+03:00', 1);

    expect(await listEarnedKeys()).toEqual(['hundredMinutes']);
  });

  it('finds the longest run of consecutive days in any history', () => {
    const property = fc.property(fc.array(fc.boolean(), { size: 'medium' }), (practiceFlags) => {
      const dates = practiceFlags.flatMap((hasPractice, dayIndex) =>
        hasPractice ? addCalendarDays('2027-12-20', dayIndex) : [],
      );
      const runs = practiceFlags.map(Number).join('').split('0');

      expect(getLongestStreak(dates.toReversed())).toBe(Math.max(...runs.map((run) => run.length)));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('virtue badges', () => {
  it('awards all three for 60 points across the six virtues', async () => {
    for (const virtue of virtueEnum.enumValues) await api.addDeposit({ virtue, points: 10 });

    expect(await listEarnedKeys()).toEqual(['firstDeposit', 'fiftyDepositPoints', 'allVirtues']);
  });

  it('withdraws the badge of a voided deposit', async () => {
    await server.delete(school.teacher, `/deposits/${await api.addDeposit()}`);

    expect(await listEarnedKeys()).toEqual([]);
  });
});

describe('goal and co-study badges', () => {
  it('keeps the badge when the completed goal is deleted', async () => {
    await server.delete(school.student, `/goals/${await completeGoal()}`);

    expect(await listEarnedKeys()).toEqual(['firstGoal']);
  });

  it('counts co-study days, not entries', async () => {
    await api.recordCoStudy();
    await api.recordCoStudy();

    expect(await listEarnedKeys()).toEqual(['firstCoStudy']);
    expect(await getBadge('tenCoStudyDays')).toMatchObject({ value: 1 });
  });
});

describe('celebrations', () => {
  it('stay pending until acknowledged, oldest first', async () => {
    await api.addDeposit();
    await completeGoal();
    expect(await listPendingKeys()).toEqual(['badge:firstDeposit', 'badge:firstGoal']);

    await acknowledgeReward('badge:firstDeposit');

    expect(await listPendingKeys()).toEqual(['badge:firstGoal']);
  });

  it('do not return for a badge that is withdrawn and earned again', async () => {
    const depositId = await api.addDeposit();
    await acknowledgeReward('badge:firstDeposit');
    await server.delete(school.teacher, `/deposits/${depositId}`);

    await api.addDeposit();

    expect(await listPendingKeys()).toEqual([]);
  });

  it('cannot be acknowledged before the reward is earned', async () => {
    await acknowledgeReward('badge:firstDeposit');

    await api.addDeposit();

    expect(await listPendingKeys()).toEqual(['badge:firstDeposit']);
  });

  it('include the rank that is reached at 100 points', async () => {
    await Promise.all(Array.from({ length: 11 }, () => api.addDeposit({ points: 9 })));
    expect(await listPendingKeys()).not.toContain('rank:sprout');

    await api.logMood('okay');

    expect(await listPendingKeys()).toContain('rank:sprout');
  });

  it('include the medal of a challenge that has ended', async () => {
    const id = randomUUID();
    const dates = { startDate: '2027-01-13', endDate: '2027-01-13' };
    const challenge = { id, title: 'Bir günde 30 dakika', metric: 'practiceMinutes', target: 30 };
    await server.post(school.teacher, '/challenges', {
      ...challenge,
      ...dates,
      classId: school.classId,
    });
    await server.post(school.student, `/challenges/${id}/join`);
    await reportPracticeOn('13');
    server.clock.setTime('2027-01-14T00:01:00+03:00');

    await finalizeEndedChallenges(server.dependencies, school.institutionId);

    expect(await listPendingKeys()).toEqual([`medal:${id}`]);
    expect((await getAwards()).medals).toMatchObject([
      { medal: 'gold', challengeTitle: challenge.title },
    ]);
  });
});
