import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { JOURNEY_ROLES } from '../services/access/studentAccess.js';
import { coStudySchema, listCoStudies } from '../services/coStudies/readCoStudies.js';
import {
  newCoStudySchema,
  recordCoStudy,
  voidCoStudy,
} from '../services/coStudies/recordCoStudy.js';
import { getParentHome, parentHomeSchema } from '../services/parents/parentHome.js';
import { listTimelineEvents, timelineEventSchema } from '../services/parents/timeline.js';
import { createPageSchema, timePageQuerySchema } from '../utils/paging.js';
import { studentParams } from './pathParams.js';

export const parentRoutes = [
  defineRoute({
    method: 'get',
    path: '/parent-home',
    operationId: 'getParentHome',
    summary: "Get the parent's children and one child's overview; studentId defaults to the first",
    roles: ['parent'],
    query: z.object({ studentId: z.uuid().optional() }),
    response: parentHomeSchema,
    handle: (context, { query }) => getParentHome(context, query.studentId),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/timeline',
    operationId: 'listTimelineEvents',
    summary: "List a child's recitations, deposits, co-study entries and awards, newest first",
    roles: ['parent'],
    params: studentParams,
    query: timePageQuerySchema,
    response: createPageSchema(timelineEventSchema),
    handle: (context, { params, query }) => listTimelineEvents(context, params.studentId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/co-studies',
    operationId: 'listCoStudies',
    summary: "List a student's co-study entries, newest first",
    roles: JOURNEY_ROLES,
    params: studentParams,
    query: timePageQuerySchema,
    response: createPageSchema(coStudySchema),
    handle: (context, { params, query }) => listCoStudies(context, params.studentId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/costudy',
    operationId: 'recordCoStudy',
    summary: 'Record 5 to 180 minutes of studying together, at most 3 times per child and day',
    roles: ['parent'],
    body: newCoStudySchema,
    handle: (context, { body }) => recordCoStudy(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/costudy/{coStudyId}',
    operationId: 'voidCoStudy',
    summary: "Void one of the caller's own co-study entries",
    roles: ['parent'],
    params: z.object({ coStudyId: z.uuid() }),
    handle: (context, { params }) => voidCoStudy(context, params.coStudyId),
  }),
];
