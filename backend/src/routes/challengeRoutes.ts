import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import {
  challengeInputSchema,
  createChallenge,
  deleteChallenge,
  newChallengeSchema,
  updateChallenge,
} from '../services/challenges/editChallenges.js';
import { joinChallenge } from '../services/challenges/joinChallenge.js';
import {
  challengeDetailSchema,
  challengeSummarySchema,
  getChallenge,
  listChallenges,
} from '../services/challenges/readChallenges.js';
import { createPageSchema, offsetPageQuerySchema } from '../utils/paging.js';
import { classParams } from './pathParams.js';

const challengeParams = z.object({ challengeId: z.uuid() });

export const challengeRoutes = [
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/challenges',
    operationId: 'listClassChallenges',
    summary: "List a class's challenges",
    roles: ['teacher'],
    params: classParams,
    query: offsetPageQuerySchema,
    response: createPageSchema(challengeSummarySchema),
    handle: (context, { params, query }) => listChallenges(context, { ...query, ...params }),
  }),
  defineRoute({
    method: 'get',
    path: '/challenges',
    operationId: 'listOwnChallenges',
    summary: 'List the challenges that the caller has joined or can join',
    roles: ['student'],
    query: offsetPageQuerySchema,
    response: createPageSchema(challengeSummarySchema),
    handle: (context, { query }) => listChallenges(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/challenges',
    operationId: 'createChallenge',
    summary: 'Create a challenge for a class or a group of its students',
    roles: ['teacher'],
    body: newChallengeSchema,
    response: challengeDetailSchema,
    handle: (context, { body }) => createChallenge(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/challenges/{challengeId}',
    operationId: 'getChallenge',
    summary: 'Get a challenge with the part of its leaderboard that the caller may see',
    roles: ['teacher', 'student'],
    params: challengeParams,
    response: challengeDetailSchema,
    handle: (context, { params }) => getChallenge(context, params.challengeId),
  }),
  defineRoute({
    method: 'put',
    path: '/challenges/{challengeId}',
    operationId: 'updateChallenge',
    summary: 'Correct a challenge that has not ended',
    roles: ['teacher'],
    params: challengeParams,
    body: challengeInputSchema,
    response: challengeDetailSchema,
    handle: (context, { params, body }) => updateChallenge(context, params.challengeId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/challenges/{challengeId}',
    operationId: 'deleteChallenge',
    summary: 'Delete a challenge and reverse its points and medals',
    roles: ['teacher'],
    params: challengeParams,
    handle: (context, { params }) => deleteChallenge(context, params.challengeId),
  }),
  defineRoute({
    method: 'post',
    path: '/challenges/{challengeId}/join',
    operationId: 'joinChallenge',
    summary: 'Join a scheduled or active challenge',
    roles: ['student'],
    params: challengeParams,
    response: challengeDetailSchema,
    handle: (context, { params }) => joinChallenge(context, params.challengeId),
  }),
];
