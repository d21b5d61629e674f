import type { Roster } from '../roster/roster.js';

export interface K12Connection {
  /** The OneRoster base address, such as `https://host/ims/oneroster/v1p1`. */
  baseUrl: string;
  /** The OAuth 2 client credentials endpoint. */
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
}

export interface K12Client {
  /** Whether `url` may be a connection's `baseUrl` or `tokenUrl`. Sends no request. */
  isUrlAllowed(url: string): boolean;
  /**
   * Returns the whole roster, never a part of it.
   * @throws K12Error, with code `k12Timeout` when `signal` aborts.
   */
  fetchRoster(connection: K12Connection, signal: AbortSignal): Promise<Roster>;
}

export const K12_ERROR_CODES = [
  'k12UrlNotAllowed',
  'k12Unreachable',
  'k12Timeout',
  'k12Unauthorized',
  'k12RateLimited',
  'k12ServerError',
  'k12InvalidResponse',
  'k12RosterTooLarge',
  'k12RosterEmpty',
] as const;

export type K12ErrorCode = (typeof K12_ERROR_CODES)[number];

export class K12Error extends Error {
  override readonly name = 'K12Error';

  constructor(
    readonly code: K12ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
