import { z } from 'zod';
import { roleEnum } from '../db/schema/users.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { addChild, addedChildSchema } from '../services/accounts/addChild.js';
import {
  checkInstitutionCode,
  checkPin,
  pinCheckSchema,
  pinPreviewSchema,
} from '../services/accounts/checkRegistration.js';
import { createInstitution, newInstitutionSchema } from '../services/accounts/createInstitution.js';
import {
  issueResetPin,
  listOwnPasswordResets,
  passwordResetSchema,
  resetPinSchema,
} from '../services/accounts/issueResetPin.js';
import { registerUser, registrationSchema } from '../services/accounts/registerUser.js';
import { resetPassword, resetPasswordSchema } from '../services/accounts/resetPassword.js';
import { institutionCodeSchema } from '../services/institutions/institutionCode.js';
import { pinAttemptSchema } from '../services/pins/pinGuard.js';
import { authSessionSchema } from '../services/sessions/sessions.js';
import { userParams } from './pathParams.js';

export const accountRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/check-institution',
    operationId: 'checkInstitutionCode',
    summary: 'Check an institution code and whether its PINs require the name on the slip',
    body: z.object({ institutionCode: institutionCodeSchema }),
    response: z.object({ isSlipNameRequired: z.boolean() }),
    handle: (dependencies, { body }) => checkInstitutionCode(dependencies, body.institutionCode),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/check-pin',
    operationId: 'checkRegistrationPin',
    summary: 'Verify a registration PIN without using it',
    body: pinCheckSchema,
    response: pinPreviewSchema,
    handle: (dependencies, { body }) => checkPin(dependencies, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/register',
    operationId: 'registerUser',
    summary: 'Create an account with a registration PIN',
    body: registrationSchema,
    response: authSessionSchema,
    handle: (dependencies, { body }) => registerUser(dependencies, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset-password',
    operationId: 'resetPassword',
    summary: 'Set a new password with a reset PIN',
    body: resetPasswordSchema,
    response: authSessionSchema,
    handle: (dependencies, { body }) => resetPassword(dependencies, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/create-institution',
    operationId: 'createInstitution',
    summary: 'Create an institution and its first admin with a setup code',
    body: newInstitutionSchema,
    response: authSessionSchema,
    handle: (dependencies, { body }) => createInstitution(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/children',
    operationId: 'addChild',
    summary: 'Link another child with a parent PIN',
    roles: ['parent'],
    body: pinAttemptSchema,
    response: addedChildSchema,
    handle: (context, { body }) => addChild(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/users/{userId}/reset-pins',
    operationId: 'issueResetPin',
    summary: 'Issue a password reset PIN',
    roles: ['teacher', 'admin'],
    params: userParams,
    response: resetPinSchema,
    handle: (context, { params }) => issueResetPin(context, params.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/password-resets',
    operationId: 'listOwnPasswordResets',
    summary: "List the reset PINs issued for the caller's account",
    roles: roleEnum.enumValues,
    response: z.object({ items: z.array(passwordResetSchema) }),
    handle: async (context) => ({ items: await listOwnPasswordResets(context) }),
  }),
];
