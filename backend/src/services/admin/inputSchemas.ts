import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../roster/limits.js';
import { createLineSchema } from '../../utils/textSchemas.js';

const MAX_ASSIGNMENT_COUNT = 1_000;

export const personNameSchema = createLineSchema(MAX_NAME_LENGTH);
export const assignedIdsSchema = z.array(z.uuid()).max(MAX_ASSIGNMENT_COUNT);
