import { randomUUID } from 'node:crypto';
import { inspectRecording } from '../../src/services/files/inspectAudio.js';
import { expireAnalysis } from '../../src/services/recitations/analyzeRecitation.js';
import { submitRecitation } from '../../src/services/recitations/submitRecitation.js';
import { addCalendarDays, toCalendarDate } from '../../src/utils/calendar.js';
import { createToneWav, writeTemporaryFile } from '../fixtures/audio.js';
import {
  SAMPLE_TEXT,
  type SampleBuilders,
  type SampleRequest,
  type SampleSchool,
} from './sampleRequest.js';

export const SAMPLE_RECORDING = { name: 'kayit.wav', bytes: createToneWav(4) };

const GRADE = { teacherGrade: 85, teacherComment: SAMPLE_TEXT };
const TERM_DAY_COUNT = 120;

/** A recitation in the review queue. It has no score, so no analyzer is needed. */
export async function insertRecitation(school: SampleSchool): Promise<{ recitationId: string }> {
  const { dependencies, institutionId, student, planItemId } = school;
  const recitationId = randomUUID();
  const recording = await inspectRecording(
    await writeTemporaryFile(dependencies, SAMPLE_RECORDING.bytes),
  );
  await school.runAs(student, (context) =>
    submitRecitation(context, { id: recitationId, planItemId }, recording),
  );
  await expireAnalysis(dependencies, institutionId, { recitationId });
  return { recitationId };
}

async function buildRecitationRequest(school: SampleSchool): Promise<SampleRequest> {
  return { caller: school.teacher, params: await insertRecitation(school) };
}

function buildReviewListRequest({ teacher, classId, planItemId }: SampleSchool): SampleRequest {
  return { caller: teacher, query: { classId, planItemId } };
}

function buildTermReportRequest({ dependencies, teacher, classId }: SampleSchool): SampleRequest {
  const endDate = addCalendarDays(toCalendarDate(dependencies.clock.now(), 'UTC'), 1);
  const query = { startDate: addCalendarDays(endDate, -TERM_DAY_COUNT), endDate };
  return { caller: teacher, params: { classId }, query };
}

export const recitationSamples: SampleBuilders = {
  recordPracticeSession: ({ dependencies, student, planItemId }) => ({
    caller: student,
    body: {
      id: randomUUID(),
      planItemId,
      startedAt: dependencies.clock.now().toISOString(),
      durationSec: 120,
    },
  }),

  submitRecitation: ({ student, planItemId }) => ({
    caller: student,
    body: { id: randomUUID(), planItemId },
    file: SAMPLE_RECORDING,
  }),
  listRecitations: ({ parent, student, planItemId }) => ({
    caller: parent,
    query: { studentId: student.studentId, planItemId },
  }),
  getRecitation: buildRecitationRequest,
  downloadRecitationAudio: buildRecitationRequest,
  gradeRecitation: async (school) => ({ ...(await buildRecitationRequest(school)), body: GRADE }),
  recordInClassRecitation: ({ teacher, student, planItemId }) => ({
    caller: teacher,
    body: { ...GRADE, id: randomUUID(), studentId: student.studentId, planItemId },
  }),

  listReviewQueue: buildReviewListRequest,
  getReviewQueueSummary: ({ teacher }) => ({ caller: teacher }),
  getReviewQueuePosition: async (school) => ({
    ...(await buildRecitationRequest(school)),
    query: { classId: school.classId },
  }),
  listGradedRecitations: buildReviewListRequest,
  getProgressGrid: ({ teacher, classId }) => ({ caller: teacher, params: { classId } }),
  getMissedWords: ({ teacher, classId, planItemId }) => ({
    caller: teacher,
    params: { classId, planItemId },
  }),
  getTermReport: buildTermReportRequest,
  downloadTermSpreadsheet: buildTermReportRequest,
};
