import { createUserClient } from '../../api/client';
import { FileTransfers } from '../../api/FileTransfers';
import type { TokenManager } from '../../api/TokenManager';
import { subscribeToResume } from '../appLifecycle';
import { subscribeToAppExit } from '../appLock/appExit';
import { AppLock } from '../appLock/AppLock';
import { subscribeToMessageEvents } from '../messages/messageCache';
import type { PlatformServices, Unsubscribe } from '../platformServices';
import { persistQueryCache } from '../query/persistQueryCache';
import { createQueryClient } from '../query/queryClient';
import { QueryInvalidator } from '../query/QueryInvalidator';
import { QueueRegistry, type QueueContext, type QueueDefinition } from '../queues/QueueRegistry';
import { RecordingDrafts } from '../RecordingDrafts';
import { SocketService, type SocketFactory } from '../SocketService';
import { getDownloadDirectory, getStoredLock, getUserStorageKey } from './sessionStorage';

export interface SessionDependencies {
  platform: PlatformServices;
  createSocket: SocketFactory;
  queueDefinitions: readonly QueueDefinition<unknown>[];
}

/**
 * Everything that acts on behalf of one user, from sign-in to sign-out. Nothing in it is shared
 * between accounts. The queues run while the account is inactive too, so a switch neither stops
 * nor repeats an upload.
 */
export interface UserServices extends QueueContext {
  tokenManager: TokenManager;
  queues: QueueRegistry;
  recordingDrafts: RecordingDrafts;
  appLock: AppLock;
  /** Sends the queued entries and, while the account is active, connects the socket. */
  resume: () => void;
  /** Loads the offline cache. */
  activate: () => Promise<void>;
  /** Locks the account, disconnects its socket and drops its data from memory. */
  deactivate: () => void;
  dispose: () => void;
}

/** Loads the user's lock, queues and drafts from the device. It makes no request until `resume`. */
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
  const recordingDrafts = new RecordingDrafts(platform.files, userId);
  await Promise.all([queues.restore(), recordingDrafts.restore()]);
  const appLock = await AppLock.restore(getStoredLock(platform.secureStore, userId));
  /** Null while the account is inactive. */
  let stopPersistingCache: Unsubscribe | null = null;

  function resume() {
    if (stopPersistingCache) socket.connect();
    queues.resume();
  }

  async function activate() {
    if (stopPersistingCache) return;
    // What a queue cached while the account was inactive would take precedence over stored data.
    queryClient.clear();
    const cacheKey = getUserStorageKey(userId, 'queryCache');
    stopPersistingCache = await persistQueryCache(queryClient, cacheKey);
  }

  function deactivate() {
    stopPersistingCache?.();
    stopPersistingCache = null;
    socket.disconnect();
    queryClient.clear();
    appLock.lock();
  }

  const subscriptions = [
    subscribeToResume(resume),
    subscribeToAppExit(() => appLock.lock()),
    subscribeToMessageEvents(socket, queryClient),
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
    deactivate();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    [queues, transfers, invalidator, tokenManager].forEach((service) => service.dispose());
  }

  return {
    ...context,
    tokenManager,
    queues,
    recordingDrafts,
    appLock,
    resume,
    activate,
    deactivate,
    dispose,
  };
}
