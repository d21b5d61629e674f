import { z } from 'zod';

const MAX_BODY_LENGTH = 4000;

export const messageContentSchema = z.object({
  /** Chosen by the phone. Sending it again returns the stored message and delivers nothing. */
  clientId: z.uuid(),
  body: z.string().trim().min(1).max(MAX_BODY_LENGTH, 'messageTooLong'),
});

export type MessageContent = z.infer<typeof messageContentSchema>;

export const messageSchema = z
  .object({
    threadId: z.uuid(),
    sequence: z.int(),
    clientId: z.uuid(),
    senderId: z.uuid(),
    body: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Message' });

export type Message = z.infer<typeof messageSchema>;

export const threadReferenceSchema = z.object({ threadId: z.uuid() });

export type ThreadReference = z.infer<typeof threadReferenceSchema>;

export const readPositionSchema = z.object({ sequence: z.int32().min(1) });

/** `userId` has read the thread up to and including `sequence`. */
export const readReceiptSchema = z
  .object({ threadId: z.uuid(), userId: z.uuid(), sequence: z.int() })
  .meta({ id: 'ReadReceipt' });

export type ReadReceipt = z.infer<typeof readReceiptSchema>;
