import { z } from 'zod';
import { accountErrors } from './accountErrors.js';
import { adminErrors } from './adminErrors.js';
import { classroomErrors } from './classroomErrors.js';
import { commonErrors } from './commonErrors.js';
import { journeyErrors } from './journeyErrors.js';
import { materialErrors } from './materialErrors.js';
import { messageErrors } from './messageErrors.js';
import { planErrors } from './planErrors.js';
import { recitationErrors } from './recitationErrors.js';
import { rosterErrors } from './rosterErrors.js';

const errorDefinitions = {
  ...commonErrors,
  ...accountErrors,
  ...adminErrors,
  ...rosterErrors,
  ...planErrors,
  ...recitationErrors,
  ...journeyErrors,
  ...classroomErrors,
  ...messageErrors,
  ...materialErrors,
};

export type ErrorCode = keyof typeof errorDefinitions;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(errorDefinitions) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal. The app interpolates `details` into its translation of `code`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorResponse['details'],
  ) {
    super(errorDefinitions[code].message);
    this.status = errorDefinitions[code].status;
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** A refusal whose transaction is committed, so that a recorded failed attempt persists. */
export class CommittingApiError extends ApiError {}
