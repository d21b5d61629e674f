import { describe, expect, it } from 'vitest';
import { createFakeK12Client } from '../../dev/k12/fakeK12Client.js';

function fetchFakeRoster(host: string) {
  const connection = {
    baseUrl: `https://${host}`,
    tokenUrl: `https://${host}/token`,
    clientId: 'demo',
    clientSecret: 'demo',
  };
  return createFakeK12Client({ slowTimeoutMs: 0 }).fetchRoster(
    connection,
    new AbortController().signal,
  );
}

describe('createFakeK12Client', () => {
  it('returns 36 students with distinct names', async () => {
    const { students } = await fetchFakeRoster('k12.example');

    expect(new Set(students.map(({ displayName }) => displayName)).size).toBe(36);
  });

  it.each([
    ['slow.k12.example', 'k12Timeout'],
    ['down.k12.example', 'k12Unreachable'],
    ['failing.k12.example', 'k12ServerError'],
    ['other.example', 'k12UrlNotAllowed'],
  ])('fails for %s with %s', async (host, code) => {
    await expect(fetchFakeRoster(host)).rejects.toMatchObject({ code });
  });
});
