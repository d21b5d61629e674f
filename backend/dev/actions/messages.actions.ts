import { createConversation, type ConversationOptions } from '../fixtures/messages.js';
import type { DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  createConversation: (server, options: ConversationOptions) =>
    createConversation(server.dependencies, options),
};
