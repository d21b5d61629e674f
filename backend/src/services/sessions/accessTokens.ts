import { createSigner, createVerifier } from 'fast-jwt';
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

type TokenPayload = TokenSubject & { exp: number };

export interface AccessClaims extends TokenSubject {
  expiresAt: Date;
}

const verifierBySecret = new Map<string, (token: string) => unknown>();

/** The library compares `exp` with the system time, so the caller checks it with the injected clock. */
function verifySignature(token: string, secret: string): TokenPayload {
  const verifier =
    verifierBySecret.get(secret) ??
    createVerifier({
      key: secret,
      algorithms: [ALGORITHM],
      requiredClaims: ['exp'],
      ignoreExpiration: true,
    });
  verifierBySecret.set(secret, verifier);
  try {
    return verifier(token) as TokenPayload;
  } catch {
    throw new ApiError('unauthenticated');
  }
}

export function signAccessToken(
  { config, clock }: TokenDependencies,
  { userId, institutionId, role, sessionId }: TokenSubject,
): string {
  const signPayload = createSigner({
    key: config.tokenSecret,
    algorithm: ALGORITHM,
    clockTimestamp: clock.now().getTime(),
    expiresIn: ACCESS_TOKEN_LIFETIME_MS,
  });
  return signPayload({ userId, institutionId, role, sessionId });
}

/** Checks signature and expiry. `runAsCaller` checks that the session still exists. */
export function verifyAccessToken(
  { config, clock }: TokenDependencies,
  token: string,
): AccessClaims {
  const { userId, institutionId, role, sessionId, exp } = verifySignature(
    token,
    config.tokenSecret,
  );
  const expiresAt = new Date(exp * 1000);
  if (expiresAt <= clock.now()) throw new ApiError('unauthenticated');
  return { userId, institutionId, role, sessionId, expiresAt };
}
