import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { coStudies } from '../../src/db/schema/coStudies.js';
import { recordCoStudy } from '../../src/services/coStudies/recordCoStudy.js';
import { createGoal } from '../../src/services/goals/goals.js';
import { getToday } from '../../src/utils/calendar.js';
import {
  SAMPLE_TEXT,
  type SampleBuilders,
  type SampleRequest,
  type SampleSchool,
} from './sampleRequest.js';

function buildChildRequest({ parent, student }: SampleSchool): SampleRequest {
  return { caller: parent, params: { studentId: student.studentId } };
}

async function buildGoalRequest({ runAs, student }: SampleSchool): Promise<SampleRequest> {
  const goalId = randomUUID();
  await runAs(student, (context) => createGoal(context, { id: goalId, title: SAMPLE_TEXT }));
  return { caller: student, params: { goalId } };
}

/** Deletes today's entries, so that the new one is within the daily limit. */
async function prepareCoStudy({ runAs, parent, student, planItemId }: SampleSchool) {
  const { studentId } = student;
  await runAs(parent, (context) =>
    context.db
      .delete(coStudies)
      .where(and(eq(coStudies.studentId, studentId), eq(coStudies.date, getToday(context)))),
  );
  return { id: randomUUID(), studentId, planItemId, minutes: 15 };
}

async function insertCoStudy(school: SampleSchool): Promise<string> {
  const coStudy = await prepareCoStudy(school);
  await school.runAs(school.parent, (context) => recordCoStudy(context, coStudy));
  return coStudy.id;
}

export const journeySamples: SampleBuilders = {
  getShowcase: ({ student }) => ({ caller: student }),
  getDevelopmentRoom: ({ student }) => ({ caller: student }),
  logMood: ({ student }) => ({ caller: student, body: { mood: 'upset', note: SAMPLE_TEXT } }),
  async acknowledgeCelebration(school) {
    await insertCoStudy(school);
    return { caller: school.student, body: { rewardKey: 'badge:firstCoStudy' } };
  },

  createGoal: ({ student }) => ({
    caller: student,
    body: { id: randomUUID(), title: SAMPLE_TEXT },
  }),
  updateGoal: async (school) => ({ ...(await buildGoalRequest(school)), body: { done: true } }),
  deleteGoal: buildGoalRequest,

  getStudentRank: buildChildRequest,
  listPointEntries: buildChildRequest,
  getStudentAwards: buildChildRequest,
  getKumbara: buildChildRequest,
  listDeposits: buildChildRequest,
  listTimelineEvents: buildChildRequest,
  listCoStudies: buildChildRequest,

  getParentHome: ({ parent, student: { studentId } }) => ({ caller: parent, query: { studentId } }),
  recordCoStudy: async (school) => ({ caller: school.parent, body: await prepareCoStudy(school) }),
  voidCoStudy: async (school) => ({
    caller: school.parent,
    params: { coStudyId: await insertCoStudy(school) },
  }),
};
