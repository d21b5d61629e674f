import { extractTokens, TokenManager } from '../src/api/TokenManager';
import { createAuthSession, createUser } from './sessionFixtures';

/** Starts with the token `access-old`. A refresh yields `access-new`. */
export function createTokenManager() {
  const callbacks = {
    requestRefresh: jest.fn(async () => createAuthSession(createUser(), 'new')),
    onRefreshed: jest.fn(async () => {}),
    onRefreshRefused: jest.fn(),
  };
  const tokens = extractTokens(createAuthSession(createUser(), 'old'));
  return { tokenManager: new TokenManager({ tokens, ...callbacks }), ...callbacks };
}
