import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { pinBatchSchema } from '../services/pins/insertPins.js';
import {
  issuePin,
  issuePinBatch,
  pinBatchRequestSchema,
  pinRequestSchema,
  reissueLockedPins,
  reissuePin,
} from '../services/pins/issuePins.js';
import { getPinHolder, listPinHolders, pinHolderSchema } from '../services/pins/pinHolders.js';
import {
  classRegistrationSchema,
  getRegistrationSummary,
  listClassRegistrations,
  registrationSummarySchema,
} from '../services/pins/registrationProgress.js';
import { revokePin } from '../services/pins/revokePins.js';
import { createPageSchema, offsetPageQuerySchema } from '../utils/paging.js';
import { studentParams, userParams } from './pathParams.js';

const pinParamsSchema = z.object({ pinId: z.uuid() });

export const pinRoutes = [
  defineRoute({
    method: 'get',
    path: '/pins/summary',
    operationId: 'getRegistrationSummary',
    summary: 'Count who has registered, and list the names that failures have locked',
    roles: ['admin'],
    response: registrationSummarySchema,
    handle: (context) => getRegistrationSummary(context),
  }),
  defineRoute({
    method: 'get',
    path: '/pins/classes',
    operationId: 'listClassRegistrations',
    summary: 'Count who has registered in each class',
    roles: ['admin'],
    query: offsetPageQuerySchema,
    response: createPageSchema(classRegistrationSchema),
    handle: (context, { query }) => listClassRegistrations(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/pins/holders',
    operationId: 'listPinHolders',
    summary: 'List the students of classId, or without it the staff, with their PIN states',
    roles: ['admin'],
    query: z.object({ ...offsetPageQuerySchema.shape, classId: z.uuid().optional() }),
    response: createPageSchema(pinHolderSchema),
    handle: (context, { query }) => listPinHolders(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/pins',
    operationId: 'getStudentPins',
    summary: "Get the states of a student's own and parent PINs",
    roles: ['admin'],
    params: studentParams,
    response: pinHolderSchema,
    handle: (context, { params }) => getPinHolder(context, params),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{userId}/pins',
    operationId: 'getStaffPins',
    summary: "Get the states of a teacher's or admin's PINs",
    roles: ['admin'],
    params: userParams,
    response: pinHolderSchema,
    handle: (context, { params }) => getPinHolder(context, params),
  }),
  defineRoute({
    method: 'post',
    path: '/pins',
    operationId: 'issuePin',
    summary: 'Issue one registration PIN',
    roles: ['admin'],
    body: pinRequestSchema,
    response: pinBatchSchema,
    handle: (context, { body }) => issuePin(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/pins/batches',
    operationId: 'issuePinBatch',
    summary: 'Issue the PINs of a class, the staff or the whole institution',
    roles: ['admin'],
    body: pinBatchRequestSchema,
    response: pinBatchSchema,
    handle: (context, { body }) => issuePinBatch(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/pins/reissue-locked',
    operationId: 'reissueLockedPins',
    summary: 'Replace every PIN that failures against a name have revoked',
    roles: ['admin'],
    response: pinBatchSchema,
    handle: (context) => reissueLockedPins(context),
  }),
  defineRoute({
    method: 'post',
    path: '/pins/{pinId}/reissue',
    operationId: 'reissuePin',
    summary: 'Replace an unused PIN',
    roles: ['admin'],
    params: pinParamsSchema,
    response: pinBatchSchema,
    handle: (context, { params }) => reissuePin(context, params.pinId),
  }),
  defineRoute({
    method: 'post',
    path: '/pins/{pinId}/revoke',
    operationId: 'revokePin',
    summary: 'Revoke an unused PIN',
    roles: ['admin'],
    params: pinParamsSchema,
    handle: (context, { params }) => revokePin(context, params.pinId),
  }),
];
