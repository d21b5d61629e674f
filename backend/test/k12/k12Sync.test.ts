import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { createFakeK12Client } from '../../dev/k12/fakeK12Client.js';
import { createOneRosterClient } from '../../src/k12/oneRosterClient.js';
import { encryptClientSecret } from '../../src/services/k12/clientSecret.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { startOneRosterServer } from './oneRosterServer.js';

const ADDRESSES = {
  baseUrl: 'https://k12.example',
  tokenUrl: 'https://k12.example/token',
  clientId: 'rahle',
};
const SETTINGS = { ...ADDRESSES, clientSecret: 'plain-text-secret' };
const CLASS_5A = { name: '5/A', grade: 5, k12ExternalId: 'c1' };
const ZEYNEP = {
  className: '5/A',
  grade: 5,
  studentNumber: '101',
  displayName: 'Zeynep Demir',
  k12ExternalId: 's1',
};

const fakeClient = createFakeK12Client({ slowTimeoutMs: 0 });
const k12Client = {
  isUrlAllowed: vi.fn(fakeClient.isUrlAllowed),
  fetchRoster: vi.fn(fakeClient.fetchRoster),
};
const server = await startTestServer({ adapters: { k12Client } });
let school;

const saveConnection = (settings) => server.put(school.admin, '/k12/connection', settings);
const startSync = () => server.post(school.admin, '/k12/sync');
const getConnection = async () =>
  (await server.get(school.admin, '/k12/connection')).body.connection;

beforeEach(async () => {
  vi.resetAllMocks();
  school = await server.createSchool();
  await saveConnection(SETTINGS);
});

async function waitUntilSyncEnds() {
  await waitUntil(async () => expect((await getConnection()).status).not.toBe('running'));
  return getConnection();
}

async function runSync() {
  await startSync();
  return waitUntilSyncEnds();
}

function syncRoster(classes, students) {
  k12Client.fetchRoster.mockResolvedValueOnce({ classes, students, skippedRows: [] });
  return runSync();
}

/** Starts a sync whose download stays pending. Returns the function that completes it. */
async function startPendingSync() {
  let completeDownload;
  const download = new Promise((resolve) => (completeDownload = resolve));
  onTestFinished(completeDownload);
  k12Client.fetchRoster.mockImplementationOnce((connection, signal) =>
    download.then(() => fakeClient.fetchRoster(connection, signal)),
  );
  await startSync();
  await waitUntil(() => expect(k12Client.fetchRoster).toHaveBeenCalled());
  return completeDownload;
}

async function connectToOneRosterServer(interceptRequest?) {
  const { host, agent, connection } = await startOneRosterServer(interceptRequest);
  const client = createOneRosterClient({ allowedHosts: [host], agent });
  k12Client.isUrlAllowed.mockImplementation(client.isUrlAllowed);
  k12Client.fetchRoster.mockImplementation(client.fetchRoster);
  await saveConnection(connection);
}

async function listStudents() {
  const { body } = await server.get(school.admin, '/admin/students?limit=200');
  return body.items.map(({ className, displayName }) => `${className} ${displayName}`);
}

function listQueuedJobs(name) {
  return server.queryRows('select id from graphile_worker.jobs where task_identifier = $1', [name]);
}

describe('the connection', () => {
  it('never returns its secret', async () => {
    const responses = [
      await saveConnection(SETTINGS),
      await server.get(school.admin, '/admin/institution'),
    ];

    expect(JSON.stringify(responses.map(({ body }) => body))).not.toMatch(/secret/i);
  });

  it('stores its secret encrypted', async () => {
    const rows = await server.queryRows('select * from k12_connections');

    expect(JSON.stringify(rows)).not.toContain(SETTINGS.clientSecret);
  });

  it('keeps its secret while the addresses are unchanged', async () => {
    await saveConnection({ ...ADDRESSES, clientId: 'other' });

    await runSync();

    expect(k12Client.fetchRoster.mock.calls[0]?.[0]).toEqual({ ...SETTINGS, clientId: 'other' });
  });

  it.each(['baseUrl', 'tokenUrl'])('requires the secret again when %s changes', async (field) => {
    const { body } = await saveConnection({ ...ADDRESSES, [field]: 'https://down.k12.example' });

    expect(body.code).toBe('k12SecretRequired');
  });

  it.each(['baseUrl', 'tokenUrl'])(
    'refuses a %s that the operator has not allowed',
    async (field) => {
      const { body } = await saveConnection({ ...SETTINGS, [field]: 'https://other.example' });

      expect(body.code).toBe('k12UrlNotAllowed');
    },
  );

  it('cannot sync once deleted', async () => {
    await server.delete(school.admin, '/k12/connection');

    expect((await startSync()).body.code).toBe('k12NotConnected');
  });
});

describe('a successful sync', () => {
  it('adds the students of a OneRoster server', async () => {
    await connectToOneRosterServer();

    expect(await runSync()).toMatchObject({
      status: 'succeeded',
      lastResult: { addedStudentCount: 3 },
    });
    expect(await listStudents()).toEqual([
      '5/A Çağrı Işık',
      '5/A İrem Işık',
      '5/A Oğuz Işık',
      '5/A Zeynep Demir',
    ]);
  });

  it('creates no duplicate when repeated', async () => {
    await runSync();

    expect((await runSync()).lastResult).toMatchObject({
      addedClassCount: 0,
      addedStudentCount: 0,
      updatedStudentCount: 0,
    });
    expect(await listStudents()).toHaveLength(37);
  });

  it('links an imported student by number and name, and then follows the external id', async () => {
    await syncRoster([CLASS_5A], [ZEYNEP]);

    await syncRoster(
      [CLASS_5A],
      [{ ...ZEYNEP, studentNumber: '900', displayName: 'Zeynep Aksoy' }],
    );

    expect(await listStudents()).toEqual(['5/A Zeynep Aksoy']);
  });

  it('renames classes by external id, even when they swap names', async () => {
    const class5B = { name: '5/B', grade: 5, k12ExternalId: 'c2' };
    await syncRoster([CLASS_5A, class5B], [ZEYNEP]);

    await syncRoster(
      [
        { ...CLASS_5A, name: '5/B' },
        { ...class5B, name: '5/A' },
      ],
      [{ ...ZEYNEP, className: '5/B' }],
    );

    expect((await server.get(school.admin, `/admin/classes/${school.classId}`)).body).toMatchObject(
      { name: '5/B', studentCount: 1 },
    );
  });

  it('leaves a conflict unchanged and reports it', async () => {
    const { review } = await syncRoster([CLASS_5A], [{ ...ZEYNEP, displayName: 'Ali Kaya' }]);

    expect(review.counts.conflict).toBe(1);
    expect(await listStudents()).toEqual(['5/A Zeynep Demir']);
  });

  it('reports a missing student and keeps their progress', async () => {
    await createRecitation(server, school);

    const { review } = await syncRoster(
      [CLASS_5A],
      [{ ...ZEYNEP, studentNumber: '7', displayName: 'Ali Kaya' }],
    );

    expect(review.counts).toMatchObject({ missing: 1, new: 0 });
    expect((await server.get(school.student, '/recitations')).body.items).toHaveLength(1);
  });

  it('lets the admin settle a conflict as in an import', async () => {
    const { review } = await syncRoster([CLASS_5A], [{ ...ZEYNEP, displayName: 'Ali Kaya' }]);
    const path = `/roster-imports/${review.rosterImportId}`;
    const { revision } = (await server.get(school.admin, path)).body;

    await server.post(school.admin, `${path}/apply`, { revision });

    expect(await listStudents()).toEqual(['5/A Ali Kaya', '5/A Zeynep Demir']);
    expect((await getConnection()).review).toBeNull();
  });
});

describe('a running sync', () => {
  it('is not started a second time', async () => {
    await startPendingSync();

    expect((await startSync()).body.connection.status).toBe('running');
    await waitUntil(async () => expect(await listQueuedJobs('runK12Sync')).toHaveLength(1));
    expect(k12Client.fetchRoster).toHaveBeenCalledOnce();
  });

  it('changes nothing if the connection is deleted meanwhile', async () => {
    const completeDownload = await startPendingSync();
    await server.delete(school.admin, '/k12/connection');

    completeDownload();

    await waitUntil(async () => expect(await listQueuedJobs('runK12Sync')).toEqual([]));
    expect(await listStudents()).toEqual(['5/A Zeynep Demir']);
  });

  it('fails at its deadline if its worker never finishes', async () => {
    await startPendingSync();

    const jobIds = (await listQueuedJobs('expireK12Sync')).map(({ id }) => id);
    await server.queryRows('select graphile_worker.reschedule_jobs($1, run_at => now())', [jobIds]);

    expect(await waitUntilSyncEnds()).toMatchObject({
      status: 'failed',
      failureReason: 'k12Interrupted',
    });
  });
});

describe('a failed sync', () => {
  it.each([
    ['slow', 'k12Timeout'],
    ['down', 'k12Unreachable'],
  ])('reports a %s system as %s', async (hostPrefix, failureReason) => {
    await saveConnection({ ...SETTINGS, baseUrl: `https://${hostPrefix}.k12.example` });

    expect(await runSync()).toMatchObject({ status: 'failed', failureReason });
  });

  it('changes nothing when the second page fails', async () => {
    await connectToOneRosterServer((request, response, next) =>
      request.query.offset === '2' ? response.sendStatus(500) : next(),
    );

    expect(await runSync()).toMatchObject({ status: 'failed', failureReason: 'k12ServerError' });
    expect(await listStudents()).toEqual(['5/A Zeynep Demir']);
  });

  it('reports a secret that was encrypted under another server key', async () => {
    const config = { ...server.dependencies.config, encryptionSecret: 'previous' };
    const query = 'update k12_connections set encrypted_client_secret = $1';
    await server.queryRows(query, [await encryptClientSecret(config, 'secret')]);

    expect((await runSync()).failureReason).toBe('k12SecretUnreadable');
  });
});
