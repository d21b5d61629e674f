import { EventEmitter } from 'node:events';
import type { Socket } from 'socket.io-client';

/** Stands in for socket.io-client's `io`. Its controls act on the most recently created socket. */
export function createFakeSocket() {
  /** Receives `(event, payload)` and resolves to `{ result }` or `{ error }`. */
  const acknowledgeEvent = jest.fn().mockResolvedValue({ result: {} });

  class FakeSocket extends EventEmitter {
    connected = false;

    connect() {
      this.connected = true;
      this.emit('connect');
    }

    disconnect() {
      this.connected = false;
      this.emit('disconnect');
    }

    timeout() {
      return { emitWithAck: acknowledgeEvent };
    }
  }

  let socket = new FakeSocket();

  return {
    acknowledgeEvent,
    createSocket() {
      socket = new FakeSocket();
      return socket as unknown as Socket;
    },
    emitServerEvent: (event: string, payload: unknown = {}) => void socket.emit(event, payload),
    disconnect: () => socket.disconnect(),
    connect: () => socket.connect(),
  };
}
