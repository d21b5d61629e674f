import type { ErrorDefinitions } from './errorDefinitions.js';

export const planErrors = {} satisfies ErrorDefinitions;
