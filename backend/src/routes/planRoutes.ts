import { z } from 'zod';
import { defineDownloadRoute, defineRoute } from '../http/route.js';
import { getOwnStudentId, JOURNEY_ROLES } from '../services/access/studentAccess.js';
import {
  getPlanItemDetail,
  getReferenceAudioDownload,
  planItemDetailSchema,
} from '../services/plans/planItemDetail.js';
import { getStudentPlan, studentPlanSchema } from '../services/plans/studentPlan.js';
import {
  practiceSessionSchema,
  recordPracticeSession,
} from '../services/progress/recordPracticeSession.js';
import { planItemParams } from './pathParams.js';

export const planRoutes = [
  defineRoute({
    method: 'get',
    path: '/plan',
    operationId: 'getStudentPlan',
    summary: "Get a student's plan with progress; studentId defaults to the caller",
    roles: JOURNEY_ROLES,
    query: z.object({ studentId: z.uuid().optional() }),
    response: studentPlanSchema,
    handle: (context, { query }) =>
      getStudentPlan(context, query.studentId ?? getOwnStudentId(context)),
  }),
  defineRoute({
    method: 'get',
    path: '/plan-items/{planItemId}',
    operationId: 'getPlanItem',
    summary: "Get an item's text and reference audio",
    roles: JOURNEY_ROLES,
    params: planItemParams,
    response: planItemDetailSchema,
    handle: (context, { params }) => getPlanItemDetail(context, params.planItemId),
  }),
  defineDownloadRoute({
    method: 'get',
    path: '/plan-items/{planItemId}/reference-audio',
    operationId: 'downloadReferenceAudio',
    summary: "Download an item's reference audio",
    roles: JOURNEY_ROLES,
    params: planItemParams,
    handle: (context, { params }) => getReferenceAudioDownload(context, params.planItemId),
  }),
  defineRoute({
    method: 'post',
    path: '/practice-sessions',
    operationId: 'recordPracticeSession',
    summary: 'Report time spent practising an item',
    roles: ['student'],
    body: practiceSessionSchema,
    handle: (context, { body }) => recordPracticeSession(context, body),
  }),
];
