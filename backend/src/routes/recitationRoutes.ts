import { z } from 'zod';
import { defineDownloadRoute, defineRoute, defineUploadRoute } from '../http/route.js';
import { getOwnStudentId, JOURNEY_ROLES } from '../services/access/studentAccess.js';
import { inspectRecording, RECORDING_LIMITS } from '../services/files/inspectAudio.js';
import { gradeRecitation, gradeSchema } from '../services/recitations/gradeRecitation.js';
import {
  getRecitation,
  getRecitationAudioDownload,
  listRecitations,
  recitationDetailSchema,
  recitationSummarySchema,
} from '../services/recitations/readRecitations.js';
import { submissionSchema, submitRecitation } from '../services/recitations/submitRecitation.js';
import { createPageSchema, timePageQuerySchema } from '../utils/paging.js';
import { recitationParams } from './pathParams.js';

export const recitationRoutes = [
  defineUploadRoute({
    method: 'post',
    path: '/recitations',
    operationId: 'submitRecitation',
    summary: 'Upload a recitation for analysis',
    roles: ['student'],
    fileLimits: RECORDING_LIMITS,
    body: submissionSchema,
    response: recitationDetailSchema,
    parseFile: (file) => inspectRecording(file.path),
    handle: (context, { body, parsedFile }) => submitRecitation(context, body, parsedFile),
  }),
  defineRoute({
    method: 'get',
    path: '/recitations',
    operationId: 'listRecitations',
    summary: "List a student's recitations, newest first; studentId defaults to the caller",
    roles: JOURNEY_ROLES,
    query: timePageQuerySchema.extend({
      studentId: z.uuid().optional(),
      planItemId: z.uuid().optional(),
    }),
    response: createPageSchema(recitationSummarySchema),
    handle: (context, { query }) =>
      listRecitations(context, query.studentId ?? getOwnStudentId(context), query),
  }),
  defineRoute({
    method: 'get',
    path: '/recitations/{recitationId}',
    operationId: 'getRecitation',
    summary: 'Get a recitation with its feedback and text',
    roles: JOURNEY_ROLES,
    params: recitationParams,
    response: recitationDetailSchema,
    handle: (context, { params }) => getRecitation(context, params.recitationId),
  }),
  defineDownloadRoute({
    method: 'get',
    path: '/recitations/{recitationId}/audio',
    operationId: 'downloadRecitationAudio',
    summary: "Download a recitation's audio",
    roles: JOURNEY_ROLES,
    params: recitationParams,
    handle: (context, { params }) => getRecitationAudioDownload(context, params.recitationId),
  }),
  defineRoute({
    method: 'patch',
    path: '/recitations/{recitationId}/grade',
    operationId: 'gradeRecitation',
    summary: 'Grade a recitation or correct its grade',
    roles: ['teacher'],
    params: recitationParams,
    body: gradeSchema,
    response: recitationDetailSchema,
    handle: (context, { params, body }) => gradeRecitation(context, params.recitationId, body),
  }),
];
