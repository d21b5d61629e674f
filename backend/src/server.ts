import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { connectDependencies } from './connect.js';
import type { Adapters, Dependencies } from './context.js';
import { createApp } from './http/createApp.js';
import { startWorker } from './jobs/startWorker.js';
import { acceptSockets } from './realtime/acceptSockets.js';
import { healthRoutes } from './routes/healthRoutes.js';
import { routes } from './routes/index.js';

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Finishes requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** A process with the `worker` role answers only the health check. */
export function createRequestListener(dependencies: Dependencies): RequestListener {
  const isWorkerOnly = dependencies.config.processRole === 'worker';
  return createApp(dependencies, isWorkerOnly ? healthRoutes : routes);
}

export async function startServer(
  adapters: Adapters,
  createListener: (dependencies: Dependencies) => RequestListener = createRequestListener,
): Promise<RunningServer> {
  const { processRole, port, host } = adapters.config;
  const connection = await connectDependencies(adapters);
  const { dependencies, systemPool } = connection;

  const httpServer = createServer(createListener(dependencies));
  acceptSockets(dependencies, httpServer);
  await once(httpServer.listen(port, host), 'listening');
  const worker = processRole === 'api' ? null : await startWorker(dependencies, systemPool);

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await worker?.stop();
      // Closes the sockets and then the HTTP server.
      await dependencies.socketServer.close();
      await connection.close();
    },
  };
}
