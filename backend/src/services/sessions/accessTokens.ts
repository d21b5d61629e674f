import { createSecretKey, type KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { Adapters } from '../../context.js';
import type { Role } from '../../db/schema/users.js';
import { ApiError } from '../../errors/apiError.js';

const ACCESS_TOKEN_LIFETIME_SEC = 15 * 60;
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

/** Given a string, the library first tries to parse it as an asymmetric key, which is slow. */
function createTokenKey(config: TokenDependencies['config']): KeyObject {
  return createSecretKey(config.tokenSecret, 'utf8');
}

function getEpochSeconds(clock: TokenDependencies['clock']): number {
  return Math.floor(clock.now().getTime() / 1000);
}

export function signAccessToken(
  { config, clock }: TokenDependencies,
  { userId, institutionId, role, sessionId }: TokenSubject,
): string {
  const exp = getEpochSeconds(clock) + ACCESS_TOKEN_LIFETIME_SEC;
  return jwt.sign({ userId, institutionId, role, sessionId, exp }, createTokenKey(config), {
    algorithm: ALGORITHM,
    noTimestamp: true,
  });
}

/** Checks signature and expiry. `runAsCaller` checks that the session still exists. */
export function verifyAccessToken(
  { config, clock }: TokenDependencies,
  token: string,
): AccessClaims {
  try {
    const { userId, institutionId, role, sessionId, exp } = jwt.verify(
      token,
      createTokenKey(config),
      {
        algorithms: [ALGORITHM],
        clockTimestamp: getEpochSeconds(clock),
      },
    ) as TokenSubject & { exp: number };
    return { userId, institutionId, role, sessionId, expiresAt: new Date(exp * 1000) };
  } catch {
    throw new ApiError('unauthenticated');
  }
}
