import { hash, randomUUID } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies, TenantContext } from '../../context.js';
import { setupCodes } from '../../db/schema/pins.js';
import { runInInstitution } from '../../db/transaction.js';
import { ApiError } from '../../errors/apiError.js';
import { MS_PER_DAY } from '../../utils/calendar.js';
import { foldText } from '../../utils/foldText.js';
import { generateCode, insertInstitution } from '../institutions/insertInstitution.js';
import { createSession, type AuthSession } from '../sessions/sessions.js';
import {
  accountNameSchema,
  buildAccountColumns,
  newAccountSchema,
  signInAfterRetry,
} from './credentials.js';
import { insertRegisteredUser } from './registerUser.js';

const SETUP_CODE_LIFETIME_MS = 14 * MS_PER_DAY;
/** Twelve characters hold 59 bits, which cannot be guessed, so attempts are not limited. */
const SETUP_CODE_GROUP_LENGTHS = [4, 4, 4];

export const newInstitutionSchema = z.object({
  setupCode: z.string().min(1).max(40),
  institutionName: z.string().trim().min(1).max(120),
  displayName: accountNameSchema,
  ...newAccountSchema.shape,
});

function hashSetupCode(setupCode: string): string {
  return hash('sha256', foldText(setupCode).replaceAll('-', ''));
}

export async function createSetupCode({
  requestPool,
  clock,
}: Dependencies): Promise<{ setupCode: string; expiresAt: Date }> {
  const setupCode = SETUP_CODE_GROUP_LENGTHS.map(generateCode).join('-');
  const expiresAt = new Date(clock.now().getTime() + SETUP_CODE_LIFETIME_MS);
  await requestPool.query('INSERT INTO setup_codes (code_hash, expires_at) VALUES ($1, $2)', [
    hashSetupCode(setupCode),
    expiresAt,
  ]);
  return { setupCode, expiresAt };
}

async function lockSetupCode(
  { db, now }: TenantContext,
  setupCode: string,
): Promise<typeof setupCodes.$inferSelect> {
  const [row] = await db
    .select()
    .from(setupCodes)
    .where(and(eq(setupCodes.codeHash, hashSetupCode(setupCode)), gt(setupCodes.expiresAt, now)))
    .for('update');
  if (!row) throw new ApiError('invalidSetupCode');
  return row;
}

/** Creates an institution and its first admin, and signs that admin in. */
export async function createInstitution(
  dependencies: Dependencies,
  { setupCode, institutionName, displayName, ...credentials }: z.infer<typeof newInstitutionSchema>,
): Promise<AuthSession> {
  const account = await buildAccountColumns(credentials);

  const result = await runInInstitution(dependencies, randomUUID(), async (context) => {
    const { codeHash, institutionCode } = await lockSetupCode(context, setupCode);
    if (institutionCode) return { institutionCode };

    const { code } = await insertInstitution(context, { name: institutionName });
    await context.db
      .update(setupCodes)
      .set({ institutionCode: code })
      .where(eq(setupCodes.codeHash, codeHash));
    const userId = await insertRegisteredUser(context, { ...account, role: 'admin', displayName });
    return createSession(context, userId);
  });

  if ('accessToken' in result) return result;
  const refusal = new ApiError('setupCodeUsed');
  return signInAfterRetry(dependencies, { ...credentials, ...result }, refusal);
}
