/**
 * Node's export conditions select the server builds of socket.io and ws.
 *
 * @jest-environment node
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import { io } from 'socket.io-client';

import { createTokenManager } from '../../test/createTokenManager';
import { SocketService } from './SocketService';

let server: Server;
let service: SocketService;
let port: number;
let validToken: string;
let acknowledgement: object | null;

async function startServer(requestedPort: number) {
  const httpServer = createServer();
  server = new Server(httpServer);
  server.use((socket, next) => {
    next(socket.handshake.auth.token === validToken ? undefined : new Error('unauthenticated'));
  });
  server.on('connection', (socket) => {
    socket.on('thread:read', (_payload, acknowledge) =>
      acknowledgement ? acknowledge(acknowledgement) : socket.disconnect(true),
    );
  });
  await once(httpServer.listen(requestedPort, '127.0.0.1'), 'listening');
  port = (httpServer.address() as AddressInfo).port;
}

function waitForConnection() {
  return new Promise<void>((resolve) => {
    service.connectionState.subscribe((state) => state === 'connected' && resolve());
  });
}

function connectService() {
  service.connect();
  return waitForConnection();
}

function getConnectedTokens() {
  return [...server.sockets.sockets.values()].map((socket) => socket.handshake.auth.token);
}

const emitEvent = () => service.emit('thread:read', {} as never);

beforeEach(async () => {
  validToken = 'access-old';
  await startServer(0);
  service = new SocketService(`http://127.0.0.1:${port}`, createTokenManager().tokenManager, io);
});

afterEach(async () => {
  service.disconnect();
  await server.close();
});

it('delivers a server event to its subscriber', async () => {
  await connectService();
  const payload = new Promise((resolve) => service.subscribe('recitation:updated', resolve));

  server.emit('recitation:updated', { recitationId: '1' });

  expect(await payload).toEqual({ recitationId: '1' });
});

it('reconnects with a refreshed token after the server disconnects an expired one', async () => {
  await connectService();
  validToken = 'access-new';

  server.disconnectSockets(true);
  await waitForConnection();

  expect(getConnectedTokens()).toEqual(['access-new']);
});

it('reconnects after a server restart', async () => {
  await connectService();
  const reconnection = waitForConnection();

  await server.close();
  await startServer(port);
  await reconnection;

  expect(getConnectedTokens()).toEqual(['access-old']);
});

it('connects again after a disconnect that interrupted an attempt', async () => {
  service.connect();
  service.disconnect();

  await connectService();

  expect(service.connectionState.getState()).toBe('connected');
});

describe('emit', () => {
  it('resolves to the acknowledged result', async () => {
    acknowledgement = { result: { unreadCount: 0 } };
    await connectService();

    expect(await emitEvent()).toEqual({ unreadCount: 0 });
  });

  it('rejects with the acknowledged error', async () => {
    acknowledgement = { error: { code: 'notFound', message: 'No such thread' } };
    await connectService();

    await expect(emitEvent()).rejects.toMatchObject({ code: 'notFound', isRetryable: false });
  });

  it('is retryable if the connection closes before the acknowledgement', async () => {
    acknowledgement = null;
    await connectService();

    await expect(emitEvent()).rejects.toMatchObject({ isRetryable: true });
  });

  it('rejects while disconnected', async () => {
    await expect(emitEvent()).rejects.toMatchObject({ code: 'networkUnavailable' });
  });
});
