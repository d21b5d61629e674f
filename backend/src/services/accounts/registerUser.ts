import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies, TenantContext } from '../../context.js';
import { parentLinks, students } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { getDatabaseError, requireRow } from '../../db/sqlHelpers.js';
import { runInInstitution } from '../../db/transaction.js';
import { ApiError } from '../../errors/apiError.js';
import { foldText } from '../../utils/foldText.js';
import { isStaffRole, type StoredPin } from '../pins/findPins.js';
import { PinRefusedError, verifyPin } from '../pins/pinGuard.js';
import { redeemPin } from '../pins/redeemPin.js';
import { createSession, type AuthSession } from '../sessions/sessions.js';
import { pinCheckSchema, requireInstitutionId } from './checkRegistration.js';
import {
  accountNameSchema,
  buildAccountColumns,
  newAccountSchema,
  signInAfterRetry,
  type AccountColumns,
} from './credentials.js';

export const registrationSchema = z.object({
  ...pinCheckSchema.shape,
  ...newAccountSchema.shape,
  displayName: accountNameSchema
    .optional()
    .describe("Required of a parent. Students and staff keep the name in the school's records."),
});

type Registration = z.infer<typeof registrationSchema>;

/** Returns the new user's id. */
export async function insertRegisteredUser(
  { db, now }: TenantContext,
  user: AccountColumns & Pick<typeof users.$inferInsert, 'role' | 'displayName'>,
): Promise<string> {
  const values = { ...user, createdAt: now, registeredAt: now };
  return requireRow(await db.insert(users).values(values).returning({ id: users.id })).id;
}

async function registerStaff(
  { db, now }: TenantContext,
  pin: StoredPin,
  account: AccountColumns,
): Promise<string> {
  const { rowCount } = await db
    .update(users)
    .set({ ...account, registeredAt: now })
    .where(and(eq(users.id, pin.holderId), isNull(users.registeredAt)));
  if (rowCount === 0) throw new ApiError('pinUsed');
  return pin.holderId;
}

async function registerStudent(
  context: TenantContext,
  { holderId, displayName }: StoredPin,
  account: AccountColumns,
): Promise<string> {
  const userId = await insertRegisteredUser(context, { ...account, role: 'student', displayName });
  const { rowCount } = await context.db
    .update(students)
    .set({ userId })
    .where(and(eq(students.id, holderId), isNull(students.userId)));
  if (rowCount === 0) throw new ApiError('pinUsed');
  return userId;
}

async function registerParent(
  context: TenantContext,
  pin: StoredPin,
  account: AccountColumns,
  displayName: string | undefined,
): Promise<string> {
  if (!displayName) throw new ApiError('displayNameRequired');
  const userId = await insertRegisteredUser(context, { ...account, role: 'parent', displayName });
  await context.db
    .insert(parentLinks)
    .values({ parentUserId: userId, studentId: pin.holderId, createdAt: context.now });
  return userId;
}

/** The password is hashed between two transactions, so it holds no connection and no lock. */
async function createAccount(
  dependencies: Dependencies,
  institutionId: string,
  input: Registration,
): Promise<AuthSession> {
  const pin = await runInInstitution(dependencies, institutionId, (context) =>
    verifyPin(context, input),
  );
  const account = await buildAccountColumns(input);

  return runInInstitution(dependencies, institutionId, async (context) => {
    const userId = await redeemPin(context, pin, () => {
      if (isStaffRole(pin.role)) return registerStaff(context, pin, account);
      if (pin.role === 'student') return registerStudent(context, pin, account);
      return registerParent(context, pin, account, input.displayName);
    });
    return createSession(context, userId);
  });
}

export async function registerUser(
  dependencies: Dependencies,
  input: Registration,
): Promise<AuthSession> {
  const institutionId = await requireInstitutionId(dependencies, input.institutionCode);
  try {
    return await createAccount(dependencies, institutionId, input);
  } catch (error) {
    if (getDatabaseError(error)?.constraint === 'users_username_unique') {
      throw new ApiError('usernameTaken');
    }
    if (!(error instanceof PinRefusedError) || !error.pin?.usedByUserId) throw error;

    const isSameAccount = and(
      eq(users.id, error.pin.usedByUserId),
      eq(users.usernameKey, foldText(input.username)),
    );
    const matchCount = await runInInstitution(dependencies, institutionId, ({ db }) =>
      db.$count(users, isSameAccount),
    );
    if (matchCount === 0) throw error;
    return signInAfterRetry(dependencies, input, error);
  }
}
