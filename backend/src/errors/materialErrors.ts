import type { ErrorDefinitions } from './errorDefinitions.js';

export const materialErrors = {} satisfies ErrorDefinitions;
