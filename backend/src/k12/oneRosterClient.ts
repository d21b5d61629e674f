import type { Agent } from 'node:https';
import { assembleRoster } from '../roster/assembleRoster.js';
import { MAX_ROSTER_FILE_BYTES, MAX_STUDENT_COUNT, MAX_UNPACKED_BYTES } from '../roster/limits.js';
import {
  CLASS_FIELDS,
  ENROLLMENT_FIELDS,
  USER_FIELDS,
  mapOneRoster,
} from '../roster/oneRoster/mapOneRoster.js';
import type { Roster } from '../roster/roster.js';
import { createHttpsTransport } from './httpsTransport.js';
import { K12Error, type K12Client, type K12Connection } from './k12Client.js';
import { createOneRosterApi } from './oneRosterApi.js';
import { isK12UrlAllowed } from './urlPolicy.js';

const DEFAULT_LIMITS = {
  totalTimeoutMs: 300_000,
  idleTimeoutMs: 30_000,
  /** For each collection. */
  maxPageCount: 5_000,
  maxResponseBytes: MAX_ROSTER_FILE_BYTES,
  maxTotalBytes: MAX_UNPACKED_BYTES,
};

// No request has a `filter`: K12NET is reported to answer status='active' with status 500.
const STUDENTS = {
  path: 'students',
  responseKeys: ['users', 'students'],
  fields: USER_FIELDS,
  maxItemCount: MAX_STUDENT_COUNT,
};
const CLASSES = {
  path: 'classes',
  responseKeys: ['classes'],
  fields: CLASS_FIELDS,
  maxItemCount: MAX_STUDENT_COUNT,
};
const ENROLLMENTS = {
  path: 'enrollments',
  responseKeys: ['enrollments'],
  fields: ENROLLMENT_FIELDS,
  maxItemCount: 500_000,
};

interface OneRosterClientOptions {
  /** The operator's list of hosts. If it is empty, every connection is refused. */
  allowedHosts: readonly string[];
  /** Replaces Node's global agent, for example to trust another certificate authority. */
  agent?: Agent;
  limits?: Partial<typeof DEFAULT_LIMITS>;
}

/** A OneRoster 1.1 REST client that signs in with OAuth 2 client credentials. */
export function createOneRosterClient({
  allowedHosts,
  agent,
  limits,
}: OneRosterClientOptions): K12Client {
  const { totalTimeoutMs, maxPageCount, ...transportLimits } = { ...DEFAULT_LIMITS, ...limits };
  const isUrlAllowed = (url: string): boolean => isK12UrlAllowed(url, allowedHosts);

  async function downloadRoster(connection: K12Connection, signal: AbortSignal): Promise<Roster> {
    const sendRequest = createHttpsTransport({ agent, signal, ...transportLimits });
    const api = createOneRosterApi(connection, sendRequest, maxPageCount);
    const students = await api.fetchCollection(STUDENTS);
    const classes = await api.fetchCollection(CLASSES);
    const enrollments = await api.fetchCollection(ENROLLMENTS);

    const roster = assembleRoster(mapOneRoster({ students, classes, enrollments }));
    if (roster.students.length === 0) {
      throw new K12Error(
        'k12RosterEmpty',
        `None of ${students.length} students is active in a homeroom class of grades 1-12`,
      );
    }
    return roster;
  }

  return {
    isUrlAllowed,
    async fetchRoster(connection, signal) {
      if (!isUrlAllowed(connection.baseUrl) || !isUrlAllowed(connection.tokenUrl)) {
        throw new K12Error(
          'k12UrlNotAllowed',
          'baseUrl and tokenUrl must be HTTPS addresses on one of allowedHosts',
        );
      }
      // On Node 20, `AbortSignal.any` lets an `AbortSignal.timeout` be collected before it fires.
      const timeoutController = new AbortController();
      const timer = setTimeout(() => timeoutController.abort(), totalTimeoutMs);
      try {
        return await downloadRoster(
          connection,
          AbortSignal.any([signal, timeoutController.signal]),
        );
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
