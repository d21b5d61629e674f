import type { ErrorDefinitions } from './errorDefinitions.js';

export const adminErrors = {} satisfies ErrorDefinitions;
