import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/context.js';
import { runAsCaller, runInInstitution } from '../../src/db/transaction.js';
import { createChallenge } from '../../src/services/challenges/editChallenges.js';
import { joinChallenge } from '../../src/services/challenges/joinChallenge.js';
import type { ChallengeDetail } from '../../src/services/challenges/readChallenges.js';
import { logMood } from '../../src/services/moods/logMood.js';
import type { MoodEntry } from '../../src/services/moods/moodHistory.js';
import { addCalendarDays, getToday, MS_PER_DAY } from '../../src/utils/calendar.js';
import { insertStudent, type Person } from '../fixtures/people.js';
import { createRecitation, type RecitationOptions } from '../fixtures/recitations.js';
import { fixClockAt } from '../fixtures/timeTravel.js';
import type { DevAction } from './devAction.js';

interface PastChallengeOptions extends Pick<
  ChallengeDetail,
  'classId' | 'title' | 'metric' | 'target'
> {
  teacher: Person;
  participants: Person[];
  /** A negative value starts the challenge in the future. */
  daysAgo: number;
  durationDays: number;
}

function rewindClock(dependencies: Dependencies, dayCount: number): Dependencies {
  return fixClockAt(dependencies, new Date(Date.now() - dayCount * MS_PER_DAY));
}

/** Each action writes history through the real services, `daysAgo` days before now. */
export const actions: Record<string, DevAction> = {
  insertStudentDaysAgo: (
    { dependencies },
    {
      institutionId,
      daysAgo,
      ...options
    }: { institutionId: string; daysAgo: number; classId: string },
  ) =>
    runInInstitution(rewindClock(dependencies, daysAgo), institutionId, (context) =>
      insertStudent(context, options),
    ),

  logMoodDaysAgo: (
    { dependencies },
    input: { student: Person; daysAgo: number; mood: MoodEntry['mood'] },
  ) =>
    runAsCaller(rewindClock(dependencies, input.daysAgo), input.student, (context) =>
      logMood(context, { mood: input.mood }),
    ),

  createRecitationDaysAgo: (
    { dependencies, analyzer },
    input: RecitationOptions & { daysAgo: number },
  ) =>
    createRecitation({ dependencies: rewindClock(dependencies, input.daysAgo), analyzer }, input),

  async startChallengeDaysAgo(server, options: PastChallengeOptions) {
    const dependencies = rewindClock(server.dependencies, options.daysAgo);
    const { id } = await runAsCaller(dependencies, options.teacher, (context) => {
      const startDate = getToday(context);
      const endDate = addCalendarDays(startDate, options.durationDays - 1);
      return createChallenge(context, { ...options, id: randomUUID(), startDate, endDate });
    });
    for (const student of options.participants) {
      await runAsCaller(dependencies, student, (context) => joinChallenge(context, id));
    }
  },
};
