import { describe, expect, it } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { arrangeSampleRequest } from '../../dev/sampleRequests/index.js';
import type { SampleRequest } from '../../dev/sampleRequests/sampleRequest.js';
import { getOperation } from '../access/operations.js';
import { sendRequest } from '../access/sendRequest.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ config: { processRole: 'api' } });

/** Sends the sample request, and then sends it again with `changes`, as after a lost reply. */
async function retryWithChanges(operationId: string, changes: SampleRequest) {
  const school = await server.createSchool();
  const operation = getOperation(operationId);
  const request = await arrangeSampleRequest(operationId, server.dependencies, school);
  await sendRequest(server.url, operation, request);

  const retry = { ...request, ...changes, body: { ...request.body, ...changes.body } };
  return { school, reply: await sendRequest(server.url, operation, retry) };
}

describe('a retry with the same client-chosen id and other values', () => {
  it.each([
    ['createDeposits', { virtue: 'patience' }, 'character_deposits', { virtue: 'patience' }],
    ['createDeposits', { points: 8 }, 'students', { points: 8 }],
    ['createChallenge', { target: 9 }, 'challenges', { target: 9 }],
    ['recordCoStudy', { minutes: 45 }, 'co_studies', { minutes: 45 }],
    ['createGoal', { title: 'Her gün oku' }, 'goals', { title: 'Her gün oku' }],
    ['recordInClassRecitation', { teacherGrade: 40 }, 'recitations', { teacher_grade: 40 }],
    ['recordPracticeSession', { durationSec: 300 }, 'practice_sessions', { counted_seconds: 300 }],
  ])('%s applies %o to its one row in %s', async (operationId, body, table, expectedRow) => {
    const { school } = await retryWithChanges(operationId, { body });

    const query = `select * from ${table} where institution_id = $1`;
    expect(await server.queryRows(query, [school.institutionId])).toMatchObject([expectedRow]);
  });

  it.each([
    ['createClass', { grade: 8 }],
    ['createStudent', { displayName: 'Elif Nur Kaya' }],
    ['createStaffMember', { displayName: 'Fatma Nur Şahin' }],
  ])('%s applies %o', async (operationId, body) => {
    const { reply } = await retryWithChanges(operationId, { body });

    expect(JSON.parse(reply.text)).toMatchObject(body);
  });

  it.each([
    ['createStaffMember', { body: { role: 'admin', classIds: [] } }],
    ['submitRecitation', { file: { name: 'kayit.wav', bytes: createToneWav(5) } }],
    ['sendMessage', { body: { body: 'Başka bir metin' } }],
    ['postAnnouncement', { body: { body: 'Başka bir metin' } }],
  ])('%s refuses a change that it cannot apply', async (operationId, changes) => {
    const { reply } = await retryWithChanges(operationId, changes);

    expect(JSON.parse(reply.text).code).toBe('idAlreadyUsed');
  });
});
