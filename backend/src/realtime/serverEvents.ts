import { z } from 'zod';
import { recitationStatusEnum } from '../db/schema/recitations.js';
import { notificationSchema } from '../push/pushGateway.js';
import { messageSchema, readReceiptSchema } from '../services/messages/messageSchemas.js';

/** Socket.IO events that the server emits, by name. */
export const serverEventsSchema = z
  .object({
    /** Something that the recipient can see has changed; the app refetches what is on screen. */
    'data:changed': z.object({}),
    'recitation:updated': z.object({
      recitationId: z.uuid(),
      status: z.enum(recitationStatusEnum.enumValues),
    }),
    'notification:new': notificationSchema,
    'message:new': messageSchema,
    'announcement:new': messageSchema,
    'thread:read': readReceiptSchema,
  })
  .meta({ id: 'ServerEvents' });

export type ServerEvents = z.input<typeof serverEventsSchema>;
