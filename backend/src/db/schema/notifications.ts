import { isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { NotificationTarget } from '../../push/pushGateway.js';
import { timestamptz } from '../columns.js';
import { isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { notificationCategoryEnum, users } from './users.js';

export const notifications = pgTable(
  'notifications',
  {
    ...tenantColumns,
    userId: uuid().notNull(),
    category: notificationCategoryEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    subjectUserId: uuid(),
    collapseKey: text(),
    createdAt: timestamptz().notNull(),
    readAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.userId, users),
    referenceTenantRow(table, table.subjectUserId, users),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
    index().on(table.subjectUserId),
    unique().on(table.userId, table.collapseKey),
  ],
);
