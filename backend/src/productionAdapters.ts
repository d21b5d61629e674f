import { createAnalyzer } from './analysis/createAnalyzer.js';
import type { Config } from './config.js';
import type { Adapters } from './context.js';
import { createOneRosterClient } from './k12/oneRosterClient.js';
import { createLogger } from './logger.js';
import { socketPushGateway } from './push/socketPushGateway.js';
import { createReasonGenerator } from './radar/createReasonGenerator.js';
import { createDiskStorage } from './storage/diskStorage.js';

export function createProductionAdapters(config: Config, analyzer = createAnalyzer()): Adapters {
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    clock: { now: () => new Date() },
    analyzer,
    storage: createDiskStorage(config.storageDirectory),
    pushGateway: socketPushGateway,
    k12Client: createOneRosterClient({ allowedHosts: config.k12AllowedHosts }),
    radarReasonGenerator: createReasonGenerator(config, logger),
  };
}
