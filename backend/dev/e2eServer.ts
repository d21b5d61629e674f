import { readdir } from 'node:fs/promises';
import cors from 'cors';
import express from 'express';
import { createRequestListener } from '../src/server.js';
import { stopOnSignal } from '../src/stopOnSignal.js';
import type { DevAction } from './actions/devAction.js';
import { startTemporaryServer, type TemporaryServer } from './temporaryServer.js';

/** Merges the `actions` export of every `actions/*.actions.ts`. */
async function loadActions(): Promise<Record<string, DevAction>> {
  const fileNames = await readdir(new URL('actions', import.meta.url));
  const actions: Record<string, DevAction> = {};
  for (const fileName of fileNames.filter((name) => name.endsWith('.actions.ts'))) {
    const actionModule = (await import(`./actions/${fileName}`)) as { actions: typeof actions };
    Object.assign(actions, actionModule.actions);
  }
  return actions;
}

const actions = await loadActions();

const server: TemporaryServer = await startTemporaryServer({
  analyzerBehavior: 'real',
  config: { port: Number(process.env.PORT ?? 0) },
  createListener: (dependencies) =>
    express()
      .use(cors({ maxAge: 600 }))
      .post('/dev/actions/:name', express.json(), async (request, response) => {
        const action = actions[request.params.name];
        if (!action) throw new Error(`No action has the name "${request.params.name}"`);
        response.json((await action(server, (request.body ?? {}) as never)) ?? null);
      })
      .use(createRequestListener(dependencies)),
});
stopOnSignal(() => server.stop());
