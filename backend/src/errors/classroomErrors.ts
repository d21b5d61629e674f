import type { ErrorDefinitions } from './errorDefinitions.js';

export const classroomErrors = {} satisfies ErrorDefinitions;
