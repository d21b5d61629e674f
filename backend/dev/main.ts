import cors from 'cors';
import express from 'express';
import { readConfig } from '../src/config.js';
import { createProductionAdapters } from '../src/productionAdapters.js';
import { createRequestListener, startServer } from '../src/server.js';
import { stopOnSignal } from '../src/stopOnSignal.js';
import { createDatabaseIfMissing, DatabaseUnreachableError } from './databases.js';
import { printDemoLogins } from './demo/printDemoLogins.js';
import { seedDemoSchoolOnce } from './demo/seedDemoSchool.js';
import { devEnvironment } from './environment.js';
import { createFakeK12Client } from './k12/fakeK12Client.js';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const config = readConfig(devEnvironment);
await createDatabaseIfMissing(config.databaseUrl).catch((error: unknown) => {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
});
const demoInstitutionId = await seedDemoSchoolOnce(config);

const adapters = { ...createProductionAdapters(config), k12Client: createFakeK12Client() };
const server = await startServer(adapters, (dependencies) =>
  express()
    .use(cors({ origin: PREVIEW_ORIGIN, maxAge: 600 }))
    .use(createRequestListener(dependencies)),
);
stopOnSignal(() => server.stop());

console.log(`Rahle API and worker: http://localhost:${server.port}`);
await printDemoLogins(server.dependencies, demoInstitutionId);
