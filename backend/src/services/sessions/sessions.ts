import { createHmac, hash, randomBytes, randomUUID } from 'node:crypto';
import { and, eq, gt, lte, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies, TenantContext } from '../../context.js';
import { sessions } from '../../db/schema/users.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { runInInstitution, type SessionReference } from '../../db/transaction.js';
import { ApiError } from '../../errors/apiError.js';
import { disconnectSessions } from '../../realtime/emit.js';
import { MS_PER_DAY } from '../../utils/calendar.js';
import { signAccessToken } from './accessTokens.js';
import { currentUserSchema, getCurrentUser } from './currentUser.js';

/** Counted from the last refresh, and longer than the summer holiday. */
const SESSION_LIFETIME_MS = 120 * MS_PER_DAY;

export const authSessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: currentUserSchema })
  .meta({ id: 'AuthSession' });

export type AuthSession = z.infer<typeof authSessionSchema>;

/** A refresh token is `institutionId.sessionId.secret`. */
const refreshTokenPartsSchema = z.tuple([z.uuid(), z.uuid(), z.string()]);

function parseRefreshToken(refreshToken: string): SessionReference {
  const parts = refreshTokenPartsSchema.safeParse(refreshToken.split('.'));
  if (!parts.success) throw new ApiError('unauthenticated');
  const [institutionId, sessionId] = parts.data;
  return { institutionId, sessionId };
}

function hashToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}

function matchesRefreshToken(sessionId: string, refreshToken: string): SQL | undefined {
  const tokenHash = hashToken(refreshToken);
  return and(
    eq(sessions.id, sessionId),
    or(eq(sessions.refreshTokenHash, tokenHash), eq(sessions.previousRefreshTokenHash, tokenHash)),
  );
}

function getSessionExpiry({ now }: TenantContext): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

async function buildAuthSession(
  context: TenantContext,
  { sessionId, userId, refreshToken }: { sessionId: string; userId: string; refreshToken: string },
): Promise<AuthSession> {
  const user = await getCurrentUser(context, userId);
  const subject = { userId, sessionId, role: user.role, institutionId: context.institutionId };
  return { accessToken: signAccessToken(context.dependencies, subject), refreshToken, user };
}

export async function createSession(context: TenantContext, userId: string): Promise<AuthSession> {
  const sessionId = randomUUID();
  const secret = randomBytes(32).toString('base64url');
  const refreshToken = [context.institutionId, sessionId, secret].join('.');
  await context.db.insert(sessions).values({
    id: sessionId,
    userId,
    refreshTokenHash: hashToken(refreshToken),
    createdAt: context.now,
    expiresAt: getSessionExpiry(context),
  });
  return buildAuthSession(context, { sessionId, userId, refreshToken });
}

/**
 * Rotates the refresh token. The next token is derived from the presented one, and the presented
 * one stays valid until the next is used, so a retry after a lost reply gets the same answer.
 */
export async function refreshSession(
  dependencies: Dependencies,
  presentedToken: string,
): Promise<AuthSession> {
  const { institutionId, sessionId } = parseRefreshToken(presentedToken);
  const secret = createHmac('sha256', dependencies.config.tokenSecret)
    .update(`refresh:${presentedToken}`)
    .digest('base64url');
  const refreshToken = [institutionId, sessionId, secret].join('.');

  return runInInstitution(dependencies, institutionId, async (context) => {
    const [session] = await context.db
      .update(sessions)
      .set({
        refreshTokenHash: hashToken(refreshToken),
        previousRefreshTokenHash: hashToken(presentedToken),
        expiresAt: getSessionExpiry(context),
      })
      .where(
        and(matchesRefreshToken(sessionId, presentedToken), gt(sessions.expiresAt, context.now)),
      )
      .returning({ userId: sessions.userId });
    if (!session) throw new ApiError('unauthenticated');
    return buildAuthSession(context, { sessionId, userId: session.userId, refreshToken });
  });
}

/** Deletes the sessions that match `condition` and disconnects their sockets. */
export async function deleteSessions(
  context: TenantContext,
  condition: SQL | undefined,
): Promise<void> {
  const rows = await context.db.delete(sessions).where(condition).returning({ id: sessions.id });
  const sessionIds = rows.map((row) => row.id);
  disconnectSessions(context, sessionIds);
}

export async function signOut(dependencies: Dependencies, refreshToken: string): Promise<void> {
  const { institutionId, sessionId } = parseRefreshToken(refreshToken);
  await runInInstitution(dependencies, institutionId, (context) =>
    deleteSessions(context, matchesRefreshToken(sessionId, refreshToken)),
  );
}

/** Signs the users out everywhere. */
export function revokeUserSessions(
  context: TenantContext,
  userIds: readonly string[],
): Promise<void> {
  return deleteSessions(context, isAnyId(sessions.userId, userIds));
}

export function deleteExpiredSessions(
  dependencies: Dependencies,
  institutionId: string,
): Promise<void> {
  return runInInstitution(dependencies, institutionId, (context) =>
    deleteSessions(context, lte(sessions.expiresAt, context.now)),
  );
}
