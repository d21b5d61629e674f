import type { TenantContext } from '../../src/context.js';
import { runInInstitution } from '../../src/db/transaction.js';
import type { TemporaryServer } from '../temporaryServer.js';

/** Arranges data for an end-to-end test. Input and result travel as JSON. */
export type DevAction = (server: TemporaryServer, input: never) => unknown;

/** Exposes a fixture as an action whose input also names the `institutionId`. */
export function exposeFixture<Options>(
  fixture: (context: TenantContext, options: Options) => Promise<unknown>,
): DevAction {
  return ({ dependencies }, input: Options & { institutionId: string }) =>
    runInInstitution(dependencies, input.institutionId, (context) => fixture(context, input));
}
