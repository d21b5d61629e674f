import { z } from 'zod';
import type { OneRosterRecord } from '../roster/oneRoster/mapOneRoster.js';
import { normalizeCell } from '../roster/table.js';
import type { HttpsResponse, SendRequest } from './httpsTransport.js';
import { K12Error, type K12Connection, type K12ErrorCode } from './k12Client.js';

const PAGE_SIZE = 1_000;

const tokenSchema = z.object({ access_token: z.string().regex(/^[!-~]+$/) });
const referenceSchema = z.object({ sourcedId: z.union([z.string().min(1), z.number()]) });
const itemSchema = z.looseObject({
  ...referenceSchema.shape,
  user: referenceSchema.nullish(),
  class: referenceSchema.nullish(),
});

interface Collection<Fields> {
  path: string;
  /** The properties under which servers return the items. */
  responseKeys: string[];
  fields: Fields;
  maxItemCount: number;
}

interface OneRosterApi {
  fetchCollection<Fields extends readonly string[]>(
    collection: Collection<Fields>,
  ): Promise<OneRosterRecord<Fields>[]>;
}

function getStatusErrorCode(status: number): K12ErrorCode {
  if (status === 401 || status === 403) return 'k12Unauthorized';
  return status >= 500 ? 'k12ServerError' : 'k12InvalidResponse';
}

/** The error omits the body and the parser's message, which can quote personal data. */
function parseResponse<Body>(url: URL, response: HttpsResponse, schema: z.ZodType<Body>): Body {
  if (response.status !== 200) {
    throw new K12Error(
      getStatusErrorCode(response.status),
      `${url.pathname} returned status ${response.status}`,
    );
  }
  try {
    return schema.parse(JSON.parse(response.body));
  } catch {
    throw new K12Error('k12InvalidResponse', `${url.pathname} returned an unexpected body`);
  }
}

function createPageSchema(responseKeys: string[]): z.ZodType<z.infer<typeof itemSchema>[]> {
  return z
    .record(z.string(), z.unknown())
    .transform((body) => responseKeys.map((key) => body[key]).find(Boolean))
    .pipe(z.array(itemSchema));
}

function formatValue(value: unknown): string {
  const scalars = [value]
    .flat()
    .filter((item) => ['string', 'number', 'boolean'].includes(typeof item));
  return normalizeCell(scalars.join(','));
}

/** Flattens a JSON item to the form of a OneRoster CSV row, keeping only `fields`. */
function toRecord<Fields extends readonly string[]>(
  item: z.infer<typeof itemSchema>,
  fields: Fields,
): OneRosterRecord<Fields> {
  const flatItem: Record<string, unknown> = {
    ...item,
    userSourcedId: item.user?.sourcedId,
    classSourcedId: item.class?.sourcedId,
  };
  const values = Object.fromEntries(fields.map((field) => [field, formatValue(flatItem[field])]));
  return { ...values, sheet: null, row: null } as OneRosterRecord<Fields>;
}

async function fetchAccessToken(
  connection: K12Connection,
  sendRequest: SendRequest,
): Promise<string> {
  const url = new URL(connection.tokenUrl);
  // RFC 6749, section 2.3.1: both values are URL-encoded before Basic encoding.
  const credentials = [connection.clientId, connection.clientSecret]
    .map(encodeURIComponent)
    .join(':');
  const response = await sendRequest({
    url,
    headers: {
      accept: 'application/json',
      authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
      'content-type': 'application/x-www-form-urlencoded',
    },
    body: 'grant_type=client_credentials',
  });
  // OAuth 2 reports a refused client with status 400 as well as 401.
  if (response.status === 400)
    throw new K12Error('k12Unauthorized', `${url.pathname} returned status 400`);
  return parseResponse(url, response, tokenSchema).access_token;
}

export function createOneRosterApi(
  connection: K12Connection,
  sendRequest: SendRequest,
  maxPageCount: number,
): OneRosterApi {
  let accessToken: string | undefined;

  async function sendWithToken(url: URL): Promise<HttpsResponse> {
    accessToken ??= await fetchAccessToken(connection, sendRequest);
    return sendRequest({
      url,
      headers: { accept: 'application/json', authorization: `Bearer ${accessToken}` },
    });
  }

  /** A token can expire during a sync, so a 401 response is retried once with a new one. */
  async function sendAuthorized(url: URL): Promise<HttpsResponse> {
    const response = await sendWithToken(url);
    if (response.status !== 401) return response;
    accessToken = undefined;
    return sendWithToken(url);
  }

  function buildPageUrl(path: string, offset: number): URL {
    const url = new URL(connection.baseUrl);
    url.pathname = `${url.pathname.replace(/\/$/, '')}/${path}`;
    url.search = `limit=${PAGE_SIZE}&offset=${offset}`;
    return url;
  }

  return {
    async fetchCollection({ path, responseKeys, fields, maxItemCount }) {
      const pageSchema = createPageSchema(responseKeys);
      const recordsById = new Map<string | number, OneRosterRecord<typeof fields>>();

      for (let pageCount = 0; pageCount < maxPageCount; pageCount++) {
        // A server may cap `limit`, so the offset advances by the items received.
        const offset = recordsById.size;
        const url = buildPageUrl(path, offset);
        const response = await sendAuthorized(url);
        const items = parseResponse(url, response, pageSchema);
        for (const item of items) recordsById.set(item.sourcedId, toRecord(item, fields));
        if (recordsById.size > maxItemCount) break;

        // A repeated item means that pages overlap, and then other items may be missing.
        const hasRepeatedItem = recordsById.size < offset + items.length;
        const hasEndedEarly =
          items.length === 0 && offset < Number(response.headers['x-total-count']);
        if (hasRepeatedItem || hasEndedEarly) {
          throw new K12Error(
            'k12InvalidResponse',
            `/${path} returned an inconsistent page at offset ${offset}`,
          );
        }
        if (items.length === 0) return [...recordsById.values()];
      }
      throw new K12Error(
        'k12RosterTooLarge',
        `/${path} exceeds maxPageCount ${maxPageCount} or maxItemCount ${maxItemCount}`,
      );
    },
  };
}
