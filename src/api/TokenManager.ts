import { ApiError, hasErrorCode } from './ApiError';
import type { Schemas } from './types';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** Device time in milliseconds, so that a wrong device clock does not affect the token's age. */
  receivedAt: number;
}

interface TokenManagerOptions {
  tokens: Tokens;
  requestRefresh: (refreshToken: string) => Promise<Schemas['AuthSession']>;
  /** Stores the rotated tokens. They are used only after it resolves. */
  onRefreshed: (session: Schemas['AuthSession']) => Promise<void>;
  onRefreshRefused: (refreshToken: string) => void;
}

/** Access tokens last 15 minutes. Refreshing earlier avoids sending a large upload twice. */
const MAX_ACCESS_TOKEN_AGE_MS = 13 * 60_000;

export function extractTokens({ accessToken, refreshToken }: Schemas['AuthSession']): Tokens {
  return { accessToken, refreshToken, receivedAt: Date.now() };
}

/** Holds one user's tokens. Concurrent callers share a single refresh request. */
export class TokenManager {
  private tokens: Tokens;
  private pendingRefresh: Promise<string> | null = null;
  private isDisposed = false;

  constructor(private readonly options: TokenManagerOptions) {
    this.tokens = options.tokens;
  }

  /** Runs `call`, and once more with a refreshed token if it rejects with `unauthenticated`. */
  async runAuthorized<Result>(call: (accessToken: string) => Promise<Result>): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await call(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      return call(await this.replaceAccessToken(accessToken));
    }
  }

  /** Continues with the tokens of a new sign-in, also after the previous session was refused. */
  replaceSession(tokens: Tokens): void {
    this.tokens = tokens;
    this.isDisposed = false;
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private async getAccessToken(): Promise<string> {
    this.assertActive();
    const { accessToken, receivedAt } = this.tokens;
    const isExpiring = Date.now() - receivedAt > MAX_ACCESS_TOKEN_AGE_MS;
    return isExpiring ? this.replaceAccessToken(accessToken) : accessToken;
  }

  private async replaceAccessToken(staleToken: string): Promise<string> {
    this.assertActive();
    if (this.tokens.accessToken !== staleToken) return this.tokens.accessToken;
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refreshTokens(): Promise<string> {
    const staleTokens = this.tokens;
    const isSessionReplaced = () => this.tokens !== staleTokens;
    try {
      const session = await this.options.requestRefresh(staleTokens.refreshToken);
      // Dropping the response is safe: the server accepts the old refresh token again.
      this.assertActive();
      if (!isSessionReplaced()) await this.options.onRefreshed(session);
      if (!isSessionReplaced()) this.tokens = extractTokens(session);
    } catch (error) {
      if (isSessionReplaced()) return this.tokens.accessToken;
      if (hasErrorCode(error, 'unauthenticated') && !this.isDisposed) {
        this.dispose();
        this.options.onRefreshRefused(staleTokens.refreshToken);
      }
      throw error;
    }
    return this.tokens.accessToken;
  }

  private assertActive(): void {
    if (this.isDisposed) throw new ApiError('unauthenticated', 'The session is no longer active');
  }
}
