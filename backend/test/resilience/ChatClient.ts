import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';
import type { Person } from '../../dev/fixtures/people.js';
import { createApiClient } from '../support/testServer.js';

const RECONNECT_DELAY_MS = 250;
const RETRY_OPTIONS = { timeout: 120_000, interval: 50 };

/** Follows the app's protocol: reconnect with a new token, resend by `clientId`, catch up. */
export class ChatClient {
  /** The bodies of the thread, in the order in which this client accepted them. */
  readonly receivedBodies: string[] = [];
  /** How often the server closed the socket, which it does when the token expires. */
  expiryCount = 0;
  private readonly socket: Socket;
  private readonly api: ReturnType<typeof createApiClient>;
  private isClosed = false;

  constructor(
    url: string,
    private readonly person: Person,
    private readonly threadId: string,
    createToken: (person: Person) => string,
  ) {
    this.api = createApiClient(url, createToken);
    this.socket = io(url, {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      auth: (setAuth) => setAuth({ token: createToken(person) }),
    });
    this.socket.on('connect', () => this.catchUp());
    this.socket.on('connect_error', () => this.scheduleRetry(() => this.socket.connect()));
    this.socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') this.expiryCount += 1;
      this.scheduleRetry(() => this.socket.connect());
    });
    this.socket.on('message:new', (message) => this.acceptMessage(message));
    onTestFinished(() => {
      this.isClosed = true;
      this.socket.close();
    });
  }

  async sendMessage(body: string) {
    const payload = { threadId: this.threadId, clientId: randomUUID(), body };
    await vi.waitFor(async () => {
      expect(await this.socket.emitWithAck('message:send', payload)).toHaveProperty('result');
    }, RETRY_OPTIONS);
  }

  private acceptMessage({ sequence, body }) {
    const expectedSequence = this.receivedBodies.length + 1;
    if (sequence === expectedSequence) this.receivedBodies.push(body);
    if (sequence > expectedSequence) this.catchUp();
  }

  private catchUp() {
    const path = `/threads/${this.threadId}/messages?after=${this.receivedBodies.length}&limit=200`;
    this.api
      .get(this.person, path)
      .then(({ body }) => body.items.forEach((message) => this.acceptMessage(message)))
      .catch(() => this.scheduleRetry(() => this.catchUp()));
  }

  private scheduleRetry(retry: () => unknown) {
    setTimeout(() => {
      if (!this.isClosed) retry();
    }, RECONNECT_DELAY_MS);
  }
}
