import { randomUUID } from 'node:crypto';
import { insertStudent } from '../../dev/fixtures/people.js';
import { finalizeEndedChallenges } from '../../src/services/challenges/finalizeChallenges.js';
import type { TestServer } from '../support/testServer.js';

const DEFAULT_CHALLENGE = {
  title: 'Ezber haftası',
  metric: 'practiceMinutes',
  target: 30,
  startDate: '2027-03-10',
  endDate: '2027-03-16',
};

/** Sets the clock to the middle of `DEFAULT_CHALLENGE`, and returns a school with helpers. */
export async function createChallengeFixture(server: TestServer) {
  server.clock.setTime('2027-03-12T12:00:00+03:00');
  const school = await server.createSchool();
  const id = randomUUID();
  const path = `/challenges/${id}`;

  return {
    ...school,
    createChallenge: (fields = {}) =>
      server.post(school.teacher, '/challenges', {
        ...DEFAULT_CHALLENGE,
        id,
        classId: school.classId,
        ...fields,
      }),
    updateChallenge: (fields = {}) =>
      server.put(school.teacher, path, { ...DEFAULT_CHALLENGE, ...fields }),
    deleteChallenge: (teacher = school.teacher) => server.delete(teacher, path),
    joinChallenge: (student = school.student) => server.post(student, `${path}/join`),
    getChallenge: async (person = school.student) => (await server.get(person, path)).body,

    addClassmate: (displayName = 'Ali Kaya') =>
      server.runIn(school, (context) =>
        insertStudent(context, { classId: school.classId, displayName }),
      ),

    reportPractice: (minutes: number, student = school.student, startedAt = server.clock.now()) =>
      server.post(student, '/practice-sessions', {
        id: randomUUID(),
        planItemId: school.planItemId,
        startedAt,
        durationSec: minutes * 60,
      }),

    finalizeAt(instant = '2027-03-17T00:01:00+03:00') {
      server.clock.setTime(instant);
      return finalizeEndedChallenges(server.dependencies, school.institutionId);
    },

    async getChallengePoints() {
      const query =
        'select coalesce(sum(points), 0)::int as points from point_entries where source_id = $1';
      return (await server.queryRows(query, [id]))[0].points;
    },
  };
}
