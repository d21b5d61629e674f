import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deriveProgress } from '../../src/services/progress/deriveProgress.js';

const TIME_ZONE = 'Europe/Istanbul';

function buildAttempt({ aiScore = 90, teacherGrade = null, time = '2027-01-01T12:00' }, index) {
  return {
    id: String(index),
    status: teacherGrade === null ? 'awaitingReview' : 'graded',
    aiScore,
    teacherGrade,
    passed: (teacherGrade ?? aiScore) >= 70,
    createdAt: new Date(`${time}:00+03:00`),
  };
}

function getDueDateAfterPasses(times) {
  const attempts = times.map((time, index) => buildAttempt({ time }, index));
  return deriveProgress(attempts, TIME_ZONE).reviewDueDate;
}

describe('review schedule', () => {
  const onTimeDates = ['01-01', '01-04', '01-11', '01-25', '02-24', '03-26'];

  it.each([1, 2, 3, 4, 5])('follows 3, 7, 14, 30 and 30 days: pass %i', (passCount) => {
    const times = onTimeDates.slice(0, passCount).map((date) => `2027-${date}T12:00`);

    expect(getDueDateAfterPasses(times)).toBe(`2027-${onTimeDates[passCount]}`);
  });

  it('ignores a pass at 23:59 on the day before the review is due', () => {
    expect(getDueDateAfterPasses(['2027-01-01T12:00', '2027-01-03T23:59'])).toBe('2027-01-04');
  });

  it('counts a pass at 00:01 on the due date', () => {
    expect(getDueDateAfterPasses(['2027-01-01T12:00', '2027-01-04T00:01'])).toBe('2027-01-11');
  });
});

describe('for any attempts', () => {
  const score = fc.integer({ min: 0, max: 100 });
  const anyAttempts = fc
    .array(fc.record({ aiScore: score, teacherGrade: fc.option(score, { freq: 2 }) }), {
      minLength: 1,
    })
    .map((records) => records.map(buildAttempt));

  function assertProperty(predicate) {
    const property = fc.property(anyAttempts, (attempts) =>
      predicate(attempts, deriveProgress(attempts, TIME_ZONE)),
    );
    fc.assert(property, { seed: 20270109 });
  }

  it('the item is passed exactly when an attempt passed', () => {
    assertProperty((attempts, { status }) => {
      expect(status === 'passed').toBe(attempts.some((attempt) => attempt.passed));
    });
  });

  it('the newest attempt is queued exactly when it is ungraded', () => {
    assertProperty((attempts, { pendingAttemptIds }) => {
      const newest = attempts.at(-1);
      expect(pendingAttemptIds.includes(newest.id)).toBe(newest.status !== 'graded');
    });
  });
});
