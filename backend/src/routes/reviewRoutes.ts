import { defineRoute } from '../http/route.js';
import { recitationDetailSchema } from '../services/recitations/readRecitations.js';
import {
  gradedRecitationSchema,
  listGradedRecitations,
} from '../services/review/gradedRecitations.js';
import { getMissedWords, missedWordsSchema } from '../services/review/missedWords.js';
import { getProgressGrid, progressGridSchema } from '../services/review/progressGrid.js';
import { getQueueSummary, queueSummarySchema } from '../services/review/queueSummary.js';
import {
  inClassRecitationSchema,
  recordInClassRecitation,
} from '../services/review/recordInClassRecitation.js';
import {
  getQueuePosition,
  listReviewQueue,
  queueEntrySchema,
  queueFilterSchema,
  queuePositionSchema,
} from '../services/review/reviewQueue.js';
import { reviewScopeSchema } from '../services/review/reviewScope.js';
import { createPageSchema, timePageQuerySchema } from '../utils/paging.js';
import { classParams, classPlanItemParams, recitationParams } from './pathParams.js';

export const reviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/review-queue',
    operationId: 'listReviewQueue',
    summary: 'List pending recitations, one per student and item, longest wait first',
    roles: ['teacher'],
    query: timePageQuerySchema.extend(queueFilterSchema.shape),
    response: createPageSchema(queueEntrySchema),
    handle: (context, { query }) => listReviewQueue(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/review-queue/summary',
    operationId: 'getReviewQueueSummary',
    summary: 'Count the entries of the review queue per class and item',
    roles: ['teacher'],
    response: queueSummarySchema,
    handle: (context) => getQueueSummary(context),
  }),
  defineRoute({
    method: 'get',
    path: '/recitations/{recitationId}/queue-position',
    operationId: 'getReviewQueuePosition',
    summary: "Get a recitation's position in the filtered queue, and the next recitation",
    roles: ['teacher'],
    params: recitationParams,
    query: queueFilterSchema,
    response: queuePositionSchema,
    handle: (context, { params, query }) => getQueuePosition(context, params.recitationId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/graded-recitations',
    operationId: 'listGradedRecitations',
    summary: 'List the recitations that the caller graded, latest first',
    roles: ['teacher'],
    query: timePageQuerySchema.extend(reviewScopeSchema.shape),
    response: createPageSchema(gradedRecitationSchema),
    handle: (context, { query }) => listGradedRecitations(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/in-class-recitations',
    operationId: 'recordInClassRecitation',
    summary: 'Record and grade a recitation that was heard in class, without audio',
    roles: ['teacher'],
    body: inClassRecitationSchema,
    response: recitationDetailSchema,
    handle: (context, { body }) => recordInClassRecitation(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/progress-grid',
    operationId: 'getProgressGrid',
    summary: "Get every student's progress on every item of the class's plan",
    roles: ['teacher'],
    params: classParams,
    response: progressGridSchema,
    handle: (context, { params }) => getProgressGrid(context, params.classId),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/plan-items/{planItemId}/missed-words',
    operationId: 'getMissedWords',
    summary: 'List the words of an item that the most students of the class miss',
    roles: ['teacher'],
    params: classPlanItemParams,
    response: missedWordsSchema,
    handle: (context, { params }) => getMissedWords(context, params),
  }),
];
