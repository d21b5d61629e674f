import { randomUUID } from 'node:crypto';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import type { School } from '../../dev/fixtures/school.js';
import type { TestServer } from '../support/testServer.js';

/** The requests that the journey tests repeat, all about the student of `school`. */
export function createJourneyRequests(server: TestServer, school: School) {
  const { student, teacher, parent, planItemId } = school;
  const { studentId } = student;

  return {
    getShowcase: async () => (await server.get(student, '/showcase')).body,
    getDevelopmentRoom: async () => (await server.get(student, '/development-room')).body,
    getChildOverview: async () => (await server.get(parent, '/parent-home')).body.overview,
    getStudentResource: async (person, resource: string) =>
      (await server.get(person, `/students/${studentId}/${resource}`)).body,

    logMood: (mood: string, fields = {}) => server.post(student, '/moods', { mood, ...fields }),

    createGoal: (fields = {}) =>
      server.post(student, '/goals', { id: randomUUID(), title: 'Kitap okumak', ...fields }),

    recordCoStudy: (fields = {}, author = parent) =>
      server.post(author, '/costudy', {
        id: randomUUID(),
        studentId,
        planItemId,
        minutes: 15,
        ...fields,
      }),

    reportPractice: (startedAt: string, durationSec = 60) =>
      server.post(student, '/practice-sessions', {
        id: randomUUID(),
        planItemId,
        startedAt,
        durationSec,
      }),

    /** Returns the deposit's id. */
    async addDeposit(fields = {}): Promise<string> {
      const deposit = { id: randomUUID(), studentIds: [studentId], virtue: 'kindness', points: 5 };
      const { body } = await server.post(teacher, '/deposits', { ...deposit, ...fields });
      return body.deposits[0].id;
    },

    reciteWithScore: (score: number, itemId = planItemId) =>
      createRecitation(server, { student, planItemId: itemId, analysis: { score } }),

    gradeRecitation: (recitationId: string, teacherGrade: number) =>
      server.patch(teacher, `/recitations/${recitationId}/grade`, { teacherGrade }),
  };
}

export type JourneyRequests = ReturnType<typeof createJourneyRequests>;
