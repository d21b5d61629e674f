import { errors, jwtVerify, SignJWT } from 'jose';
import type { Adapters } from '../../context.js';
import type { Role } from '../../db/schema/users.js';
import { ApiError } from '../../errors/apiError.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const ALGORITHM = 'HS256';

type TokenDependencies = Pick<Adapters, 'config' | 'clock'>;

export interface TokenSubject {
  userId: string;
  institutionId: string;
  role: Role;
  sessionId: string;
}

export interface AccessClaims extends TokenSubject {
  expiresAt: Date;
}

export function signAccessToken(
  { config, clock }: TokenDependencies,
  { userId, institutionId, role, sessionId }: TokenSubject,
): Promise<string> {
  return new SignJWT({ userId, institutionId, role, sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.tokenSecret));
}

/** Checks signature and expiry. `runAsCaller` checks that the session still exists. */
export async function verifyAccessToken(
  { config, clock }: TokenDependencies,
  token: string,
): Promise<AccessClaims> {
  try {
    const { payload } = await jwtVerify<TokenSubject & { exp: number }>(
      token,
      Buffer.from(config.tokenSecret),
      { algorithms: [ALGORITHM], currentDate: clock.now() },
    );
    const { userId, institutionId, role, sessionId, exp } = payload;
    return { userId, institutionId, role, sessionId, expiresAt: new Date(exp * 1000) };
  } catch (error) {
    throw error instanceof errors.JOSEError ? new ApiError('unauthenticated') : error;
  }
}
