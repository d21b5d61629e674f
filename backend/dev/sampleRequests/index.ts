import type { Dependencies } from '../../src/context.js';
import { runAsCaller } from '../../src/db/transaction.js';
import type { School } from '../fixtures/school.js';
import { accountSamples } from './accountSamples.js';
import { adminSamples } from './adminSamples.js';
import { classroomSamples } from './classroomSamples.js';
import { journeySamples } from './journeySamples.js';
import { messageSamples } from './messageSamples.js';
import { planSamples } from './planSamples.js';
import { recitationSamples } from './recitationSamples.js';
import type { SampleBuilders, SampleRequest } from './sampleRequest.js';

const sampleBuilders: SampleBuilders = {
  ...accountSamples,
  ...adminSamples,
  ...classroomSamples,
  ...journeySamples,
  ...messageSamples,
  ...planSamples,
  ...recitationSamples,
};

/**
 * Creates the rows that `operationId` (or a socket event) needs in `school`, and returns a request
 * that succeeds. It can be called repeatedly for one school.
 */
export async function arrangeSampleRequest(
  operationId: string,
  dependencies: Dependencies,
  school: School,
): Promise<SampleRequest> {
  const buildSample = sampleBuilders[operationId];
  if (!buildSample) throw new Error(`dev/sampleRequests has no entry for "${operationId}"`);

  return buildSample({
    ...school,
    dependencies,
    runAs: (person, work) => runAsCaller(dependencies, person, work),
  });
}
