import { z } from 'zod';
import { roleEnum } from '../db/schema/users.js';
import { defineRoute } from '../http/route.js';
import { deleteOwnAccount } from '../services/accountDeletion/deleteOwnAccount.js';
import { accountNameSchema } from '../services/accounts/credentials.js';
import { changePassword, passwordChangeSchema } from '../services/profile/changePassword.js';
import {
  notificationSettingSchema,
  saveNotificationSetting,
} from '../services/profile/notificationSettings.js';
import { getProfile, profileSchema, updateOwnUser } from '../services/profile/profile.js';
import { currentUserSchema, languageSchema } from '../services/sessions/currentUser.js';
import { signInSchema } from '../services/sessions/signIn.js';

export const profileRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/profile',
    operationId: 'getProfile',
    summary: "Read the caller's classes, children and notification settings",
    roles: roleEnum.enumValues,
    response: profileSchema,
    handle: (context) => getProfile(context),
  }),
  defineRoute({
    method: 'put',
    path: '/me/display-name',
    operationId: 'setOwnDisplayName',
    summary: "Change a parent's name. Other names come from the school's records",
    roles: ['parent'],
    body: z.object({ displayName: accountNameSchema }),
    response: currentUserSchema,
    handle: (context, { body }) => updateOwnUser(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/language',
    operationId: 'setOwnLanguage',
    summary: "Set the language of the caller's notifications and reports",
    roles: roleEnum.enumValues,
    body: z.object({ language: languageSchema }),
    response: currentUserSchema,
    handle: (context, { body }) => updateOwnUser(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'saveNotificationSetting',
    summary: 'Switch one notification category on or off',
    roles: roleEnum.enumValues,
    body: notificationSettingSchema,
    handle: (context, { body }) => saveNotificationSetting(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    operationId: 'changePassword',
    summary: "Change the caller's password and end their other sessions",
    roles: roleEnum.enumValues,
    body: passwordChangeSchema,
    handle: (context, { body }) => changePassword(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    operationId: 'deleteOwnAccount',
    summary: "Delete the caller's account and personal records",
    roles: roleEnum.enumValues,
    body: signInSchema.pick({ password: true }),
    handle: (context, { body }) => deleteOwnAccount(context, body.password),
  }),
];
