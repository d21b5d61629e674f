import type { ErrorDefinitions } from './errorDefinitions.js';

export const rosterErrors = {} satisfies ErrorDefinitions;
