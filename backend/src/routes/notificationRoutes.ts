import { z } from 'zod';
import { roleEnum } from '../db/schema/users.js';
import { defineRoute } from '../http/route.js';
import { notificationSchema } from '../push/pushGateway.js';
import {
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
} from '../services/notifications/inbox.js';
import { getUnreadCounts, unreadCountsSchema } from '../services/notifications/unreadCounts.js';
import { createPageSchema, timePageQuerySchema } from '../utils/paging.js';

const MAX_DEVICE_TOKEN_LENGTH = 4096;

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/unread-counts',
    operationId: 'getUnreadCounts',
    summary: "Count the caller's unread messages and notifications",
    roles: roleEnum.enumValues,
    response: unreadCountsSchema,
    handle: (context) => getUnreadCounts(context),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    roles: roleEnum.enumValues,
    query: timePageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    method: 'put',
    path: '/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: "Mark all of the caller's notifications as read",
    roles: roleEnum.enumValues,
    handle: (context) => markNotificationsRead(context),
  }),
  defineRoute({
    method: 'put',
    path: '/notifications/{notificationId}/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    roles: roleEnum.enumValues,
    params: z.object({ notificationId: z.uuid() }),
    handle: (context, { params }) => markNotificationRead(context, params.notificationId),
  }),
  defineRoute({
    method: 'put',
    path: '/notifications/device',
    operationId: 'registerDevice',
    summary: "Register the session's phone with the push gateway",
    roles: roleEnum.enumValues,
    body: z.object({ token: z.string().min(1).max(MAX_DEVICE_TOKEN_LENGTH) }),
    handle: (context, { body }) =>
      context.dependencies.pushGateway.registerDevice(context, body.token),
  }),
];
