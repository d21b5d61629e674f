import { hash as hashBytes, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../../context.js';
import { ApiError } from '../../errors/apiError.js';

/** `points` attempts per account in `duration` seconds. Never per IP address: a school shares one. */
export const PASSWORD_ATTEMPT_LIMIT = { points: 10, duration: 15 * 60 };

interface AccountKey {
  institutionId: string;
  usernameKey: string;
}

let decoyHash: Promise<string> | undefined;

/** argon2id. Keyboards differ in how they compose letters such as `ğ`, hence the normalization. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

function getLimiterKey({ institutionId, usernameKey }: AccountKey): string {
  return hashBytes('sha256', `${institutionId}:${usernameKey}`);
}

export async function clearPasswordAttempts(
  { passwordAttemptLimiter }: Dependencies,
  account: AccountKey,
): Promise<void> {
  await passwordAttemptLimiter.delete(getLimiterKey(account));
}

/**
 * Counts the attempt and throws `rateLimited` past the limit. An unknown account (`passwordHash`
 * null) takes the same time and is limited in the same way as a known one.
 */
export async function verifyPassword(
  dependencies: Dependencies,
  account: AccountKey & { passwordHash: string | null },
  password: string,
): Promise<boolean> {
  try {
    await dependencies.passwordAttemptLimiter.consume(getLimiterKey(account));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('rateLimited', {
      retryAfterMinutes: Math.ceil(error.msBeforeNext / 60_000),
    });
  }

  const passwordHash = account.passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
  const isCorrect = await verify(passwordHash, password.normalize('NFC'));
  if (isCorrect) await clearPasswordAttempts(dependencies, account);
  return isCorrect;
}
