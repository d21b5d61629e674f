import { randomUUID } from 'expo-crypto';

import { createUserClient } from '../../api/client';
import { FileTransfers } from '../../api/FileTransfers';
import type { TokenManager } from '../../api/TokenManager';
import { subscribeToResume } from '../appLifecycle';
import type { PlatformServices } from '../platformServices';
import { persistQueryCache } from '../query/persistQueryCache';
import { createQueryClient } from '../query/queryClient';
import { QueryInvalidator } from '../query/QueryInvalidator';
import { QueueRegistry, type QueueContext, type QueueDefinition } from '../queues/QueueRegistry';
import { SocketService, type SocketFactory } from '../SocketService';
import { getDownloadDirectory, getUserStorageKey } from './sessionStorage';

export interface SessionDependencies {
  platform: PlatformServices;
  createSocket: SocketFactory;
  queueDefinitions: readonly QueueDefinition<unknown>[];
}

/** Everything that acts on behalf of one user. Nothing in it is shared between accounts. */
export interface UserServices extends QueueContext {
  /** Differs for each activation, including two activations of the same user. */
  instanceId: string;
  queues: QueueRegistry;
  /** Connects the socket and sends the queued entries. */
  resume: () => void;
  dispose: () => void;
}

/** Loads the user's cache and queues from the device. It makes no request until `resume`. */
export async function createUserServices(
  { platform, createSocket, queueDefinitions }: SessionDependencies,
  userId: string,
  tokenManager: TokenManager,
): Promise<UserServices> {
  const invalidateQueries = () => invalidator.invalidateQueries();
  const queryClient = createQueryClient(invalidateQueries);
  const invalidator: QueryInvalidator = new QueryInvalidator(queryClient);
  const socket = new SocketService(platform.apiUrl, tokenManager, createSocket);
  const transfers = new FileTransfers(platform, tokenManager, getDownloadDirectory(userId));
  const context: QueueContext = {
    userId,
    client: createUserClient(platform.apiUrl, tokenManager),
    transfers,
    socket,
    files: platform.files,
    queryClient,
    invalidateQueries,
  };
  const queues = new QueueRegistry(queueDefinitions, context);
  await queues.restore();

  function resume() {
    socket.connect();
    queues.resume();
  }

  const subscriptions = [
    await persistQueryCache(queryClient, getUserStorageKey(userId, 'queryCache')),
    subscribeToResume(resume),
    socket.subscribe('data:changed', invalidateQueries),
    socket.subscribe('recitation:updated', invalidateQueries),
    socket.connectionState.subscribe((state) => {
      if (state !== 'connected') return;
      // The server does not replay events that were emitted while the socket was disconnected.
      invalidateQueries();
      queues.resume();
    }),
  ];

  function dispose() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    [queues, socket, transfers, invalidator, tokenManager].forEach((service) => service.dispose());
    queryClient.clear();
  }

  return { ...context, instanceId: randomUUID(), queues, resume, dispose };
}
