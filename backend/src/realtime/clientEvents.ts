import { JOURNEY_ROLES } from '../services/access/studentAccess.js';
import { markThreadRead } from '../services/messages/markThreadRead.js';
import {
  messageContentSchema,
  messageSchema,
  readPositionSchema,
  readReceiptSchema,
  threadReferenceSchema,
} from '../services/messages/messageSchemas.js';
import { sendMessage } from '../services/messages/sendMessage.js';
import { defineClientEvent, type ClientEvent } from './clientEvent.js';

export const clientEvents: ClientEvent[] = [
  defineClientEvent({
    name: 'message:send',
    roles: JOURNEY_ROLES,
    payload: threadReferenceSchema.extend(messageContentSchema.shape),
    result: messageSchema,
    handle: sendMessage,
  }),
  defineClientEvent({
    name: 'thread:read',
    roles: JOURNEY_ROLES,
    payload: threadReferenceSchema.extend(readPositionSchema.shape),
    result: readReceiptSchema,
    handle: markThreadRead,
  }),
];
