import { mkdtemp, rm } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig, type Config } from '../src/config.js';
import type { Adapters, Dependencies } from '../src/context.js';
import { createLogger } from '../src/logger.js';
import { createReasonGenerator } from '../src/radar/createReasonGenerator.js';
import { startServer, type RunningServer } from '../src/server.js';
import { createDiskStorage } from '../src/storage/diskStorage.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { devEnvironment } from './environment.js';
import { createFakeK12Client } from './k12/fakeK12Client.js';
import { createAdjustableClock, type AdjustableClock } from './standIns/adjustableClock.js';
import {
  createRecordingPushGateway,
  type RecordingPushGateway,
} from './standIns/recordingPushGateway.js';
import {
  createStandInAnalyzer,
  type AnalyzerBehavior,
  type StandInAnalyzer,
} from './standIns/standInAnalyzer.js';

export interface TemporaryServerOptions {
  /** Defaults to a score of 85. */
  analyzerBehavior?: AnalyzerBehavior;
  config?: Partial<Config>;
  adapters?: Partial<Adapters>;
  createListener?: (dependencies: Dependencies) => RequestListener;
}

export interface TemporaryServer extends RunningServer {
  url: string;
  clock: AdjustableClock;
  analyzer: StandInAnalyzer;
  pushGateway: RecordingPushGateway;
}

/** The real API and worker on a loopback port, with a database and storage that `stop` deletes. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  const databaseUrl = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'rahle-storage-'));
  const config: Config = {
    ...readConfig(devEnvironment),
    databaseUrl,
    storageDirectory,
    host: '127.0.0.1',
    port: 0,
    // Tests run scheduled jobs themselves, at the time they choose.
    runsScheduledJobs: false,
    ...options.config,
  };
  const standIns = {
    clock: createAdjustableClock(),
    analyzer: createStandInAnalyzer(options.analyzerBehavior ?? { score: 85 }),
    pushGateway: createRecordingPushGateway(),
  };
  const logger = createLogger(config.logLevel);
  const adapters: Adapters = {
    ...standIns,
    config,
    logger,
    storage: createDiskStorage(storageDirectory),
    k12Client: createFakeK12Client(),
    // LLM_BASE_URL in the environment is ignored, so only a test's own server is ever called.
    radarReasonGenerator: createReasonGenerator(options.config ?? {}, logger),
    ...options.adapters,
  };
  const server = await startServer(adapters, options.createListener);

  return {
    ...server,
    ...standIns,
    url: `http://127.0.0.1:${server.port}`,
    async stop() {
      standIns.analyzer.releaseStalls();
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
