import type { Analyzer } from './analysis/analyzer.js';
import { createAnalyzer } from './analysis/createAnalyzer.js';
import type { Config } from './config.js';
import type { Adapters } from './context.js';
import { createOneRosterClient } from './k12/oneRosterClient.js';
import { createBufferedDestination, createLogger } from './logger.js';
import { socketPushGateway } from './push/socketPushGateway.js';
import { createReasonGenerator } from './radar/createReasonGenerator.js';
import { createDiskStorage } from './storage/diskStorage.js';

/** Only jobs analyze, so a process that runs none starts no analysis workers. */
const disabledAnalyzer: Analyzer = {
  analyze: () => Promise.reject(new Error('A process with PROCESS_ROLE=api runs no analysis')),
  close: () => Promise.resolve(),
};

export function createProductionAdapters(config: Config): Adapters {
  const logger = createLogger(config.logLevel, createBufferedDestination());
  return {
    config,
    logger,
    clock: { now: () => new Date() },
    analyzer: config.processRole === 'api' ? disabledAnalyzer : createAnalyzer(),
    storage: createDiskStorage(config.storageDirectory),
    pushGateway: socketPushGateway,
    k12Client: createOneRosterClient({ allowedHosts: config.k12AllowedHosts }),
    radarReasonGenerator: createReasonGenerator(config, logger),
  };
}
