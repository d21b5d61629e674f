import { randomUUID } from 'node:crypto';
import { radarAlerts, radarFlags } from '../../src/db/schema/radar.js';
import { requireRow } from '../../src/db/sqlHelpers.js';
import { createChallenge } from '../../src/services/challenges/editChallenges.js';
import { createDeposits } from '../../src/services/classroom/deposits.js';
import { setMentor } from '../../src/services/classroom/setMentor.js';
import { addCalendarDays, toCalendarDate } from '../../src/utils/calendar.js';
import { insertRosterStudent } from '../fixtures/people.js';
import {
  SAMPLE_TEXT,
  type SampleBuilders,
  type SampleRequest,
  type SampleSchool,
} from './sampleRequest.js';

function buildDeposit({ student }: SampleSchool) {
  const studentIds = [student.studentId];
  return {
    id: randomUUID(),
    studentIds,
    virtue: 'kindness' as const,
    points: 5,
    note: SAMPLE_TEXT,
  };
}

/** An active challenge that is open to `school.student` only. */
function buildChallengeInput({ dependencies, student }: SampleSchool) {
  const today = toCalendarDate(dependencies.clock.now(), 'UTC');
  return {
    title: SAMPLE_TEXT,
    metric: 'recitations' as const,
    target: 5,
    startDate: addCalendarDays(today, -1),
    endDate: addCalendarDays(today, 7),
    studentIds: [student.studentId],
  };
}

function buildNewChallenge(school: SampleSchool) {
  return { ...buildChallengeInput(school), id: randomUUID(), classId: school.classId };
}

async function buildChallengeRequest(school: SampleSchool): Promise<SampleRequest> {
  const { id } = await school.runAs(school.teacher, (context) =>
    createChallenge(context, buildNewChallenge(school)),
  );
  return { caller: school.teacher, params: { challengeId: id } };
}

function insertMentor({ runAs, admin, classId }: SampleSchool) {
  return runAs(admin, (context) =>
    insertRosterStudent(context, { classId, displayName: 'Ömer Çelik' }),
  );
}

function insertRadarAlert({ runAs, teacher, classId, student }: SampleSchool) {
  return runAs(teacher, async ({ db, now }) => {
    const alertId = randomUUID();
    await db
      .insert(radarAlerts)
      .values({ id: alertId, classId, type: 'inactivity', createdAt: now });
    await db.insert(radarFlags).values({
      alertId,
      studentId: student.studentId,
      evidence: { type: 'inactivity', lastActivityDate: null, inactiveDayCount: 8 },
      evidenceKeys: [],
    });
    return alertId;
  });
}

export const classroomSamples: SampleBuilders = {
  getTeacherHome: ({ teacher }) => ({ caller: teacher }),
  listTaughtStudents: ({ teacher, classId }) => ({ caller: teacher, query: { classId } }),
  getStudentSummary: ({ teacher, student: { studentId } }) => ({
    caller: teacher,
    params: { studentId },
  }),

  assignMentor: async (school) => ({
    caller: school.teacher,
    params: { studentId: school.student.studentId },
    body: { mentorStudentId: await insertMentor(school) },
  }),
  async removeMentor(school) {
    const { studentId } = school.student;
    const mentorStudentId = await insertMentor(school);
    await school.runAs(school.teacher, (context) => setMentor(context, studentId, mentorStudentId));
    return { caller: school.teacher, params: { studentId } };
  },

  createDeposits: (school) => ({ caller: school.teacher, body: buildDeposit(school) }),
  async voidDeposit(school) {
    const { deposits } = await school.runAs(school.teacher, (context) =>
      createDeposits(context, buildDeposit(school)),
    );
    return { caller: school.teacher, params: { depositId: requireRow(deposits).id } };
  },

  createChallenge: (school) => ({ caller: school.teacher, body: buildNewChallenge(school) }),
  async listClassChallenges(school) {
    await buildChallengeRequest(school);
    return { caller: school.teacher, params: { classId: school.classId } };
  },
  async listOwnChallenges(school) {
    await buildChallengeRequest(school);
    return { caller: school.student };
  },
  getChallenge: buildChallengeRequest,
  updateChallenge: async (school) => ({
    ...(await buildChallengeRequest(school)),
    body: { ...buildChallengeInput(school), target: 8 },
  }),
  deleteChallenge: buildChallengeRequest,
  joinChallenge: async (school) => ({
    ...(await buildChallengeRequest(school)),
    caller: school.student,
  }),

  async listRadarAlerts(school) {
    await insertRadarAlert(school);
    return { caller: school.teacher, query: { classId: school.classId } };
  },
  markRadarAlertHandled: async (school) => ({
    caller: school.teacher,
    params: { alertId: await insertRadarAlert(school) },
  }),
};
