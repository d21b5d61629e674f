import type { Server as HttpServer } from 'node:http';
import type { Socket } from 'socket.io';
import type { Dependencies } from '../context.js';
import { runAsCaller } from '../db/transaction.js';
import { ApiError, type ErrorResponse } from '../errors/apiError.js';
import { toApiError } from '../errors/toApiError.js';
import { parseInput } from '../http/parseInput.js';
import { verifyAccessToken, type AccessClaims } from '../services/sessions/accessTokens.js';
import type { ClientEvent } from './clientEvent.js';
import { clientEvents } from './clientEvents.js';
import { getSessionRoom } from './emit.js';

const MAX_PACKET_BYTES = 256 * 1024;

type Acknowledgement = { result: unknown } | { error: ErrorResponse };

export function acceptSockets(dependencies: Dependencies, httpServer: HttpServer): void {
  const { socketServer, logger } = dependencies;
  // Without the polling transport, several processes need no sticky sessions.
  socketServer.attach(httpServer, {
    transports: ['websocket'],
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });

  socketServer.use((socket, next) => {
    authenticateSocket(dependencies, socket).then(
      () => next(),
      (error: unknown) => next(new Error(toApiError(error, logger).code)),
    );
  });
  socketServer.on('connection', (socket) => serveSocket(dependencies, socket));
}

async function authenticateSocket(dependencies: Dependencies, socket: Socket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const claims = verifyAccessToken(dependencies, typeof token === 'string' ? token : '');
  socket.data = await runAsCaller(dependencies, claims, () => Promise.resolve(claims));
}

function serveSocket(dependencies: Dependencies, socket: Socket): void {
  const claims = socket.data as AccessClaims;
  void socket.join(getSessionRoom(claims.sessionId));
  // A sign-out between authentication and the join has found the session's room empty.
  runAsCaller(dependencies, claims, () => Promise.resolve()).catch(() => socket.disconnect(true));

  const remainingMs = claims.expiresAt.getTime() - dependencies.clock.now().getTime();
  const expiryTimer = setTimeout(() => socket.disconnect(true), remainingMs);
  socket.on('disconnect', () => clearTimeout(expiryTimer));

  for (const event of clientEvents) {
    socket.on(event.name, async (payload: unknown, acknowledge?: (a: Acknowledgement) => void) => {
      const acknowledgement = await handleEvent(dependencies, claims, event, payload);
      if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    });
  }
}

async function handleEvent(
  dependencies: Dependencies,
  claims: AccessClaims,
  event: ClientEvent,
  rawPayload: unknown,
): Promise<Acknowledgement> {
  try {
    if (claims.expiresAt <= dependencies.clock.now()) throw new ApiError('unauthenticated');
    if (!event.roles.includes(claims.role)) throw new ApiError('forbidden');
    const payload = parseInput(event.payload, rawPayload);
    const result = await runAsCaller(dependencies, claims, (context) =>
      event.handle(context, payload),
    );
    return { result: event.result.parse(result) };
  } catch (error) {
    return { error: toApiError(error, dependencies.logger).toResponse() };
  }
}
