import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { JOURNEY_ROLES } from '../services/access/studentAccess.js';
import {
  announcementReaderSchema,
  listAnnouncementReaders,
} from '../services/messages/announcementReaders.js';
import { markThreadRead } from '../services/messages/markThreadRead.js';
import {
  messageContentSchema,
  messageSchema,
  readPositionSchema,
  readReceiptSchema,
  threadReferenceSchema,
} from '../services/messages/messageSchemas.js';
import {
  directThreadSchema,
  openDirectThread,
  openGroupThread,
} from '../services/messages/openThreads.js';
import { newAnnouncementSchema, postAnnouncement } from '../services/messages/postAnnouncement.js';
import {
  listMessages,
  messagePageQuerySchema,
  messagePageSchema,
} from '../services/messages/readMessages.js';
import {
  getThread,
  listThreads,
  threadDetailSchema,
  threadListQuerySchema,
  threadSummarySchema,
} from '../services/messages/readThreads.js';
import {
  listRecipients,
  recipientQuerySchema,
  recipientSchema,
} from '../services/messages/recipients.js';
import { sendMessage } from '../services/messages/sendMessage.js';
import { createPageSchema, offsetPageQuerySchema } from '../utils/paging.js';
import { classParams } from './pathParams.js';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/message-recipients',
    operationId: 'listMessageRecipients',
    summary: 'List the people whom the caller may message',
    roles: JOURNEY_ROLES,
    query: recipientQuerySchema,
    response: createPageSchema(recipientSchema),
    handle: (context, { query }) => listRecipients(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/threads',
    operationId: 'listThreads',
    summary: "List the caller's threads, latest message first",
    roles: JOURNEY_ROLES,
    query: threadListQuerySchema,
    response: createPageSchema(threadSummarySchema),
    handle: (context, { query }) => listThreads(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/threads',
    operationId: 'openDirectThread',
    summary: 'Find or create the direct thread with a user about a student',
    roles: JOURNEY_ROLES,
    body: directThreadSchema,
    response: threadReferenceSchema,
    handle: (context, { body }) => openDirectThread(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/{threadId}',
    operationId: 'getThread',
    summary: 'Get a thread with its read positions, and whether the caller can send to it',
    roles: JOURNEY_ROLES,
    params: threadReferenceSchema,
    response: threadDetailSchema,
    handle: (context, { params }) => getThread(context, params.threadId),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/{threadId}/messages',
    operationId: 'listMessages',
    summary: "List a thread's newest messages, or those after or before a sequence",
    roles: JOURNEY_ROLES,
    params: threadReferenceSchema,
    query: messagePageQuerySchema,
    response: messagePageSchema,
    handle: (context, { params, query }) => listMessages(context, params.threadId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/threads/{threadId}/messages',
    operationId: 'sendMessage',
    summary: 'Send a message to a direct thread, as the message:send event does',
    roles: JOURNEY_ROLES,
    params: threadReferenceSchema,
    body: messageContentSchema,
    response: messageSchema,
    handle: (context, { params, body }) => sendMessage(context, { ...params, ...body }),
  }),
  defineRoute({
    method: 'put',
    path: '/threads/{threadId}/read',
    operationId: 'markThreadRead',
    summary: 'Mark a thread as read up to a sequence, as the thread:read event does',
    roles: JOURNEY_ROLES,
    params: threadReferenceSchema,
    body: readPositionSchema,
    response: readReceiptSchema,
    handle: (context, { params, body }) => markThreadRead(context, { ...params, ...body }),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/{threadId}/readers',
    operationId: 'listAnnouncementReaders',
    summary: "List a group thread's students and parents with how far each has read",
    roles: ['teacher'],
    params: threadReferenceSchema,
    query: offsetPageQuerySchema,
    response: createPageSchema(announcementReaderSchema),
    handle: (context, { params, query }) =>
      listAnnouncementReaders(context, params.threadId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/thread',
    operationId: 'openGroupThread',
    summary: "Find or create a class's announcement thread",
    roles: ['teacher'],
    params: classParams,
    response: threadReferenceSchema,
    handle: (context, { params }) => openGroupThread(context, params.classId),
  }),
  defineRoute({
    method: 'post',
    path: '/announcements',
    operationId: 'postAnnouncement',
    summary: 'Post an announcement to one or several classes',
    roles: ['teacher'],
    body: newAnnouncementSchema,
    response: z.object({ messages: z.array(messageSchema) }),
    handle: (context, { body }) => postAnnouncement(context, body),
  }),
];
