import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { createDeposits, newDepositSchema, voidDeposit } from '../services/classroom/deposits.js';
import {
  listTaughtStudents,
  studentListQuerySchema,
  taughtStudentSchema,
} from '../services/classroom/listStudents.js';
import { setMentor } from '../services/classroom/setMentor.js';
import { getStudentSummary, studentSummarySchema } from '../services/classroom/studentSummary.js';
import { getTeacherHome, teacherHomeSchema } from '../services/classroom/teacherHome.js';
import { createPageSchema } from '../utils/paging.js';
import { studentParams } from './pathParams.js';

export const classroomRoutes = [
  defineRoute({
    method: 'get',
    path: '/teacher/home',
    operationId: 'getTeacherHome',
    summary: "Get the caller's classes with their pending reviews, alerts and plan progress",
    roles: ['teacher'],
    response: teacherHomeSchema,
    handle: (context) => getTeacherHome(context),
  }),
  defineRoute({
    method: 'get',
    path: '/students',
    operationId: 'listTaughtStudents',
    summary: "List or search the students of the caller's classes, in Turkish order",
    roles: ['teacher'],
    query: studentListQuerySchema,
    response: createPageSchema(taughtStudentSchema),
    handle: (context, { query }) => listTaughtStudents(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/students/{studentId}/summary',
    operationId: 'getStudentSummary',
    summary: "Get a student's development as their teacher sees it",
    roles: ['teacher'],
    params: studentParams,
    response: studentSummarySchema,
    handle: (context, { params }) => getStudentSummary(context, params.studentId),
  }),
  defineRoute({
    method: 'put',
    path: '/students/{studentId}/mentor',
    operationId: 'assignMentor',
    summary: 'Assign or replace the mentor of a student; the caller teaches both',
    roles: ['teacher'],
    params: studentParams,
    body: z.object({ mentorStudentId: z.uuid() }),
    handle: (context, { params, body }) =>
      setMentor(context, params.studentId, body.mentorStudentId),
  }),
  defineRoute({
    method: 'delete',
    path: '/students/{studentId}/mentor',
    operationId: 'removeMentor',
    summary: 'Remove the mentor of a student',
    roles: ['teacher'],
    params: studentParams,
    handle: (context, { params }) => setMentor(context, params.studentId, null),
  }),
  defineRoute({
    method: 'post',
    path: '/deposits',
    operationId: 'createDeposits',
    summary: 'Give a good-character deposit to one student or several',
    roles: ['teacher'],
    body: newDepositSchema,
    response: z.object({ deposits: z.array(z.object({ id: z.uuid(), studentId: z.uuid() })) }),
    handle: (context, { body }) => createDeposits(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/deposits/{depositId}',
    operationId: 'voidDeposit',
    summary: 'Void a deposit that the caller gave, and reverse its points',
    roles: ['teacher'],
    params: z.object({ depositId: z.uuid() }),
    handle: (context, { params }) => voidDeposit(context, params.depositId),
  }),
];
