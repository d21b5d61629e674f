import { z } from 'zod';
import type { Dependencies } from '../../context.js';
import type { Language } from '../../db/schema/users.js';
import { ApiError } from '../../errors/apiError.js';
import { foldText } from '../../utils/foldText.js';
import { languageSchema } from '../sessions/currentUser.js';
import { hashPassword } from '../sessions/passwords.js';
import type { AuthSession } from '../sessions/sessions.js';
import { signIn, type signInSchema } from '../sessions/signIn.js';

export const newPasswordSchema = z.string().min(8).max(200);
export const accountNameSchema = z.string().trim().min(1).max(100);

export const newAccountSchema = z.object({
  username: z
    .string()
    .trim()
    .regex(/^[A-Za-z0-9ÇĞİÖŞÜÂÎÛçğıöşüâîû._-]{3,30}$/),
  password: newPasswordSchema,
  language: languageSchema.optional(),
});

export interface AccountColumns {
  username: string;
  usernameKey: string;
  passwordHash: string;
  language?: Language;
}

/** Hashing is slow, so call this outside a transaction. */
export async function buildAccountColumns({
  username,
  password,
  language,
}: z.infer<typeof newAccountSchema>): Promise<AccountColumns> {
  const passwordHash = await hashPassword(password);
  return { username, usernameKey: foldText(username), passwordHash, language };
}

/**
 * Answers the retry of a request whose reply was lost. Its single-use code is spent, but the
 * credentials that it set now sign in. Throws `refusal` if they do not.
 */
export async function signInAfterRetry(
  dependencies: Dependencies,
  credentials: z.infer<typeof signInSchema>,
  refusal: ApiError,
): Promise<AuthSession> {
  try {
    return await signIn(dependencies, credentials);
  } catch (error) {
    throw error instanceof ApiError && error.code === 'invalidCredentials' ? refusal : error;
  }
}
