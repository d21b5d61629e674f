import { readConfig } from './config.js';
import { createProductionAdapters } from './productionAdapters.js';
import { startServer } from './server.js';
import { stopOnSignal } from './stopOnSignal.js';

const adapters = createProductionAdapters(readConfig(process.env));
const server = await startServer(adapters);
stopOnSignal(() => server.stop());
adapters.logger.info({ port: server.port, role: adapters.config.processRole }, 'Server started');
