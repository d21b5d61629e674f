import { expect, it, vi } from 'vitest';
import { EMPTY_RESULT } from '../../dev/standIns/standInAnalyzer.js';
import { referenceRecordings } from '../../src/db/schema/plans.js';
import { requireRow } from '../../src/db/sqlHelpers.js';
import { alignRecording } from '../../src/services/referenceAudio/alignRecording.js';
import { startProcess } from '../resilience/processes.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { getReferenceAudio, uploadReferenceAudio } from './support.js';

// This server runs no jobs, so each test decides when an alignment runs.
const server = await startTestServer({ config: { processRole: 'api' } });

function shortenText({ teacher, planItemId }) {
  const source = { type: 'quran', surahNumber: 112, firstVerse: 1, lastVerse: 2 };
  return server.put(teacher, `/plan-items/${planItemId}`, { source });
}

/** The recording's row lock keeps the worker from storing its result before it is killed. */
function killWorkerDuringAlignment(school) {
  return server.runIn(school, async ({ db }) => {
    await db.select().from(referenceRecordings).for('update');
    const worker = await startProcess(server, { PROCESS_ROLE: 'worker' });
    const deadlineQuery = `select from graphile_worker._private_jobs
                           where payload->>'institutionId' = $1 and run_at > now()`;
    await waitUntil(async () =>
      expect(await server.queryRows(deadlineQuery, [school.institutionId])).toHaveLength(1),
    );
    await worker.stop('SIGKILL');
  });
}

it('fails an alignment whose worker was killed', async () => {
  const school = await server.createSchool();
  await uploadReferenceAudio(server, school);
  await killWorkerDuringAlignment(school);

  await server.queryRows(
    `update graphile_worker._private_jobs set run_at = run_at - interval '60 seconds'`,
  );
  await startProcess(server, { PROCESS_ROLE: 'worker' });

  await waitUntil(async () =>
    expect((await getReferenceAudio(server, school)).alignmentStatus).toBe('failed'),
  );
});

it.each([
  ['file', (school) => uploadReferenceAudio(server, school)],
  ['text', shortenText],
])('ignores the result for a %s that was replaced during the analysis', async (_name, replace) => {
  const school = await server.createSchool();
  await uploadReferenceAudio(server, school);
  const recording = requireRow(
    await server.runIn(school, ({ db }) => db.select().from(referenceRecordings)),
  );
  vi.spyOn(server.analyzer, 'analyze').mockImplementationOnce(async () => {
    await replace(school);
    return { ...EMPTY_RESULT, score: 100 };
  });

  await alignRecording(server.dependencies, school.institutionId, recording);

  expect((await getReferenceAudio(server, school)).alignmentStatus).toBe('pending');
});
