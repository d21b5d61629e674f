import { createRecitation } from '../../dev/fixtures/recitations.js';
import { createSchool } from '../../dev/fixtures/school.js';
import { fixClockAt } from '../../dev/fixtures/timeTravel.js';
import { moodEntries } from '../../src/db/schema/journey.js';
import { runRadarJob } from '../../src/jobs/radarJobs.js';
import type { TestServer } from '../support/testServer.js';

/** A day of March 2027. */
export const toDate = (day: number) => `2027-03-${String(day).padStart(2, '0')}`;

/** An instant of March 2027 in Istanbul time. */
export const toInstant = (day: number, time = '12:00') => `${toDate(day)}T${time}:00+03:00`;

/** A school whose student registered at `registeredAt`, and helpers that act on that student. */
export async function createRadarFixture(server: TestServer, registeredAt = toInstant(1)) {
  const school = await createSchool(fixClockAt(server.dependencies, registeredAt));

  return {
    ...school,

    logMoods: (moodByDay: Record<number, string>, studentId = school.student.studentId) =>
      server.runIn(school, ({ db, now }) =>
        db.insert(moodEntries).values(
          Object.entries(moodByDay).map(([day, mood]) => ({
            studentId,
            mood,
            date: toDate(Number(day)),
            note: 'Evde kavga oldu',
            isSharedWithParents: false,
            createdAt: now,
          })),
        ),
      ),

    /** A `score` of null makes the analysis fail. */
    reciteAt: (instant: string, score: number | null, planItemId = school.planItemId) =>
      createRecitation(
        { ...server, dependencies: fixClockAt(server.dependencies, instant) },
        { student: school.student, planItemId, analysis: score === null ? 'error' : { score } },
      ),

    /** By default the run covers March 13 to 19, and compares with March 6 to 12. */
    runRadar: (instant = toInstant(20, '00:05')) =>
      runRadarJob.run(fixClockAt(server.dependencies, instant), school.institutionId),

    async listAlerts(type: string, status = 'open') {
      const { body } = await server.get(school.teacher, `/radar?status=${status}`);
      return body.items.filter((alert) => alert.type === type);
    },

    async handleAllAlerts() {
      const { body } = await server.get(school.teacher, '/radar');
      for (const { id } of body.items) await server.put(school.teacher, `/radar/${id}/handled`);
    },
  };
}
