import type { ManagerOptions, Socket } from 'socket.io-client';

import { ApiError } from '../api/ApiError';
import type { TokenManager } from '../api/TokenManager';
import type { Schemas } from '../api/types';
import { Backoff } from './Backoff';
import type { Unsubscribe } from './platformServices';
import { createStore, type ReadonlyStore } from './store';

export type ServerEvents = Schemas['ServerEvents'];
type ClientEvents = Schemas['ClientEvents'];
type Acknowledgement<Result> = { result: Result } | { error: Schemas['ErrorResponse'] };

type ConnectionState = 'disconnected' | 'connecting' | 'connected';

/** The signature of socket.io-client's `io`. */
export type SocketFactory = (url: string, options: Partial<ManagerOptions>) => Socket;

const MAX_RECONNECT_DELAY_MS = 30_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** One user's Socket.IO connection. */
export class SocketService {
  private readonly stateStore = createStore<ConnectionState>('disconnected');
  readonly connectionState: ReadonlyStore<ConnectionState> = this.stateStore;
  private readonly backoff = new Backoff(MAX_RECONNECT_DELAY_MS);
  private readonly socket: Socket;
  private isStopped = false;

  constructor(
    apiUrl: string,
    private readonly tokenManager: TokenManager,
    createSocket: SocketFactory,
  ) {
    this.socket = createSocket(apiUrl, {
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      // The built-in reconnection stops at a refused token and at a disconnect by the server.
      reconnection: false,
    });
    this.socket.on('connect', () => {
      this.backoff.reset();
      this.stateStore.setState('connected');
    });
    this.socket.on('disconnect', () => this.scheduleReconnect());
  }

  /** Connects now, without waiting for a scheduled attempt. */
  connect(): void {
    this.isStopped = false;
    if (this.stateStore.getState() !== 'disconnected') return;
    this.stateStore.setState('connecting');
    this.tokenManager
      .runAuthorized((accessToken) => this.openConnection(accessToken))
      .catch(() => this.scheduleReconnect());
  }

  subscribe<Event extends keyof ServerEvents>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
  ): Unsubscribe {
    this.socket.on<string>(event, listener);
    return () => void this.socket.off<string>(event, listener);
  }

  /** Resolves to the acknowledged result. Nothing is buffered while the socket is disconnected. */
  async emit<Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event]['payload'],
  ): Promise<ClientEvents[Event]['result']> {
    if (!this.socket.connected) {
      throw new ApiError('networkUnavailable', `Cannot emit "${event}" while disconnected`);
    }
    const acknowledgement = (await this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck<string>(event, payload)
      .catch((cause: unknown) => {
        throw new ApiError('networkUnavailable', `"${event}" was not acknowledged`, { cause });
      })) as Acknowledgement<ClientEvents[Event]['result']>;

    if ('error' in acknowledgement) {
      const { code, message, details } = acknowledgement.error;
      throw new ApiError(code, message, { details });
    }
    return acknowledgement.result;
  }

  /** Stays disconnected until the next `connect`. */
  disconnect(): void {
    this.isStopped = true;
    this.backoff.reset();
    this.socket.disconnect();
    this.stateStore.setState('disconnected');
  }

  private openConnection(accessToken: string): Promise<void> {
    const { socket } = this;
    if (this.isStopped) return Promise.resolve();

    return new Promise((resolve, reject) => {
      function settleAttempt(error?: unknown) {
        socket.off('connect', settleAttempt);
        socket.off('connect_error', settleAttempt);
        socket.off('disconnect', settleAttempt);
        if (!(error instanceof Error)) return resolve();
        const code = error.message === 'unauthenticated' ? error.message : 'networkUnavailable';
        reject(new ApiError(code, 'The socket connection failed', { cause: error }));
      }

      socket.on('connect', settleAttempt);
      socket.on('connect_error', settleAttempt);
      socket.on('disconnect', settleAttempt);
      socket.auth = { token: accessToken };
      socket.connect();
    });
  }

  private scheduleReconnect(): void {
    this.stateStore.setState('disconnected');
    if (!this.isStopped) this.backoff.scheduleRetry(() => this.connect());
  }
}
