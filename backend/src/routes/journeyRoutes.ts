import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { JOURNEY_ROLES } from '../services/access/studentAccess.js';
import { acknowledgeCelebration } from '../services/awards/celebrations.js';
import { getStudentAwards, studentAwardsSchema } from '../services/awards/readAwards.js';
import {
  createGoal,
  deleteGoal,
  goalChangesSchema,
  goalSchema,
  newGoalSchema,
  updateGoal,
} from '../services/goals/goals.js';
import {
  depositPageQuerySchema,
  depositSchema,
  getKumbara,
  kumbaraSchema,
  listDeposits,
} from '../services/kumbara/readDeposits.js';
import { logMood, moodInputSchema } from '../services/moods/logMood.js';
import { moodEntrySchema } from '../services/moods/moodHistory.js';
import {
  getStudentRank,
  listPointEntries,
  pointEntrySchema,
  studentRankSchema,
} from '../services/points/pointHistory.js';
import { developmentRoomSchema, getDevelopmentRoom } from '../services/showcase/developmentRoom.js';
import { getShowcase, showcaseSchema } from '../services/showcase/showcase.js';
import { createPageSchema, timePageQuerySchema } from '../utils/paging.js';
import { studentParams } from './pathParams.js';

const goalParams = z.object({ goalId: z.uuid() });

export const journeyRoutes = [
  defineRoute({
    method: 'get',
    path: '/showcase',
    operationId: 'getShowcase',
    summary: "Get the student's home screen",
    roles: ['student'],
    response: showcaseSchema,
    handle: (context) => getShowcase(context),
  }),
  defineRoute({
    method: 'get',
    path: '/development-room',
    operationId: 'getDevelopmentRoom',
    summary: "Get the student's moods of 30 days, goals, mentor and mentees",
    roles: ['student'],
    response: developmentRoomSchema,
    handle: (context) => getDevelopmentRoom(context),
  }),
  defineRoute({
    method: 'post',
    path: '/moods',
    operationId: 'logMood',
    summary: "Log today's mood, or replace it",
    roles: ['student'],
    body: moodInputSchema,
    response: moodEntrySchema,
    handle: (context, { body }) => logMood(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/celebrations',
    operationId: 'acknowledgeCelebration',
    summary: 'Record that the celebration of a badge, medal or rank was shown',
    roles: ['student'],
    body: z.object({ rewardKey: z.string().max(100) }),
    handle: (context, { body }) => acknowledgeCelebration(context, body.rewardKey),
  }),
  defineRoute({
    method: 'post',
    path: '/goals',
    operationId: 'createGoal',
    summary: 'Create a personal goal',
    roles: ['student'],
    body: newGoalSchema,
    response: goalSchema,
    handle: (context, { body }) => createGoal(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/goals/{goalId}',
    operationId: 'updateGoal',
    summary: 'Edit, complete or reopen a goal',
    roles: ['student'],
    params: goalParams,
    body: goalChangesSchema,
    response: goalSchema,
    handle: (context, { params, body }) => updateGoal(context, params.goalId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/goals/{goalId}',
    operationId: 'deleteGoal',
    summary: 'Delete a goal',
    roles: ['student'],
    params: goalParams,
    handle: (context, { params }) => deleteGoal(context, params.goalId),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/rank',
    operationId: 'getStudentRank',
    summary: "Get a student's point total and rank, with the threshold of every rank",
    roles: JOURNEY_ROLES,
    params: studentParams,
    response: studentRankSchema,
    handle: (context, { params }) => getStudentRank(context, params.studentId),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/points',
    operationId: 'listPointEntries',
    summary: "List a student's point ledger, newest first; a parent gets no row of a hidden mood",
    roles: JOURNEY_ROLES,
    params: studentParams,
    query: timePageQuerySchema,
    response: createPageSchema(pointEntrySchema),
    handle: (context, { params, query }) => listPointEntries(context, params.studentId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/awards',
    operationId: 'getStudentAwards',
    summary: "Get a student's medals and progress toward every badge",
    roles: JOURNEY_ROLES,
    params: studentParams,
    response: studentAwardsSchema,
    handle: (context, { params }) => getStudentAwards(context, params.studentId),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/kumbara',
    operationId: 'getKumbara',
    summary: "Get a student's character deposit totals by virtue",
    roles: JOURNEY_ROLES,
    params: studentParams,
    response: kumbaraSchema,
    handle: (context, { params }) => getKumbara(context, params.studentId),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/deposits',
    operationId: 'listDeposits',
    summary: "List a student's character deposits, newest first",
    roles: JOURNEY_ROLES,
    params: studentParams,
    query: depositPageQuerySchema,
    response: createPageSchema(depositSchema),
    handle: (context, { params, query }) => listDeposits(context, params.studentId, query),
  }),
];
