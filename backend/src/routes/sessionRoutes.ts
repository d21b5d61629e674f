import { z } from 'zod';
import { definePublicRoute } from '../http/route.js';
import { authSessionSchema, refreshSession, signOut } from '../services/sessions/sessions.js';
import { signIn, signInSchema } from '../services/sessions/signIn.js';

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const sessionRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'signIn',
    summary: 'Sign in with an institution code, a username and a password',
    body: signInSchema,
    response: authSessionSchema,
    handle: (dependencies, { body }) => signIn(dependencies, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshTokenBodySchema,
    response: authSessionSchema,
    handle: (dependencies, { body }) => refreshSession(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'signOut',
    summary: "End a refresh token's session",
    body: refreshTokenBodySchema,
    handle: (dependencies, { body }) => signOut(dependencies, body.refreshToken),
  }),
];
