import { afterAll, describe, expect, it } from 'vitest';
import { startCappedServerProcess } from '../../dev/cappedServerProcess.js';
import { limitCases } from '../../dev/sampleRequests/overLimitRequests.js';
import { createChangeRecorder } from '../access/snapshot.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ config: { processRole: 'api' } });
const recordChanges = await createChangeRecorder(server);
const cappedProcess = await startCappedServerProcess(server.dependencies.config);
afterAll(() => cappedProcess.stop('SIGKILL'));

describe('the production entry point under a memory cap', () => {
  it.each(limitCases)('refuses $name and stores nothing', async ({ arrangeRequest, refusal }) => {
    const { path, init } = await arrangeRequest(await server.createSchool(), server.dependencies);

    const { result: response, changedLines } = await recordChanges(() =>
      fetch(cappedProcess.url + path, init),
    );

    expect(await response.json()).toMatchObject(refusal);
    expect(changedLines).toEqual([]);
  });
});
