import type { z } from 'zod';
import type { CallerContext } from '../context.js';
import type { Role } from '../db/schema/users.js';

/** An event that the app emits. It is acknowledged with `{ result }` or `{ error }`. */
export interface ClientEvent<
  Payload extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  name: string;
  roles: readonly Role[];
  payload: Payload;
  result: Result;
  handle(context: CallerContext, payload: z.output<Payload>): Promise<z.input<Result>>;
}

export function defineClientEvent<Payload extends z.ZodType, Result extends z.ZodType>(
  event: ClientEvent<Payload, Result>,
): ClientEvent {
  return event;
}
