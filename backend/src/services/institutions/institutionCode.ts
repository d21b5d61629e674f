import { z } from 'zod';

export const INSTITUTION_CODE_LENGTH = 6;

/** Spaces are ignored, so the input can be longer than the code. */
export const institutionCodeSchema = z
  .string()
  .min(1)
  .max(20)
  .meta({ 'x-code-length': INSTITUTION_CODE_LENGTH });
