import type { ErrorDefinitions } from './errorDefinitions.js';

export const journeyErrors = {} satisfies ErrorDefinitions;
