import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext, TenantContext } from '../../context.js';
import { students } from '../../db/schema/classes.js';
import { passwordResets } from '../../db/schema/pins.js';
import { users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { MS_PER_DAY } from '../../utils/calendar.js';
import { foldText } from '../../utils/foldText.js';
import { isTaughtBy } from '../access/classAccess.js';
import { generatePinDigits, hashResetPin } from '../pins/pinDigits.js';
import { roleSchema } from '../sessions/currentUser.js';

const RESET_PIN_LIFETIME_MS = MS_PER_DAY;
const MAX_LISTED_RESET_COUNT = 50;

export const resetPinSchema = z
  .object({ pin: z.string(), username: z.string(), expiresAt: z.date() })
  .meta({ id: 'ResetPin' });

export const passwordResetSchema = z
  .object({
    id: z.uuid(),
    issuer: z
      .object({ displayName: z.string(), role: roleSchema })
      .nullable()
      .describe("Null for the server's operator"),
    createdAt: z.date(),
    usedAt: z.date().nullable(),
  })
  .meta({ id: 'PasswordReset' });

type ResetPin = z.infer<typeof resetPinSchema>;

/** Issues a PIN to the account that matches `userCondition`, and revokes its earlier ones. */
async function insertResetPin(
  context: TenantContext,
  userCondition: SQL | undefined,
  issuerId: string | null,
): Promise<ResetPin> {
  const { db, now } = context;
  const { userId, username } = requireRow(
    await db
      .select({ userId: users.id, username: sql<string>`${users.username}` })
      .from(users)
      .leftJoin(students, eq(students.userId, users.id))
      .where(
        and(userCondition, isNotNull(users.passwordHash), sql`${students.isActive} is not false`),
      )
      .for('no key update', { of: users }),
  );
  await db
    .update(passwordResets)
    .set({ revokedAt: now })
    .where(and(eq(passwordResets.userId, userId), isNull(passwordResets.revokedAt)));

  const pin = generatePinDigits();
  const pinHash = hashResetPin(context, userId, pin);
  const expiresAt = new Date(now.getTime() + RESET_PIN_LIFETIME_MS);
  await db.insert(passwordResets).values({ userId, issuerId, pinHash, createdAt: now, expiresAt });
  return { pin, username, expiresAt };
}

/** An admin resets anyone, and a teacher their own students. */
export function issueResetPin(context: CallerContext, userId: string): Promise<ResetPin> {
  const { caller } = context;
  const isAllowed =
    caller.role === 'admin' ? undefined : isTaughtBy(students.classId, caller.userId);
  return insertResetPin(context, and(eq(users.id, userId), isAllowed), caller.userId);
}

export function issueOperatorResetPin(
  context: TenantContext,
  adminUsername: string,
): Promise<ResetPin> {
  const isAdmin = and(eq(users.usernameKey, foldText(adminUsername)), eq(users.role, 'admin'));
  return insertResetPin(context, isAdmin, null);
}

/** Used PINs come first, so that issuing more PINs cannot push a reset out of the list. */
export function listOwnPasswordResets({
  db,
  caller,
}: CallerContext): Promise<z.infer<typeof passwordResetSchema>[]> {
  return db
    .select({
      id: passwordResets.id,
      issuer: { displayName: users.displayName, role: users.role },
      createdAt: passwordResets.createdAt,
      usedAt: passwordResets.usedAt,
    })
    .from(passwordResets)
    .leftJoin(users, eq(users.id, passwordResets.issuerId))
    .where(eq(passwordResets.userId, caller.userId))
    .orderBy(isNull(passwordResets.usedAt), desc(passwordResets.createdAt))
    .limit(MAX_LISTED_RESET_COUNT);
}
