import type { ErrorDefinitions } from './errorDefinitions.js';

export const messageErrors = {} satisfies ErrorDefinitions;
