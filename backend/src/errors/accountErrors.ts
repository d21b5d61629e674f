import type { ErrorDefinitions } from './errorDefinitions.js';

export const accountErrors = {
  invalidCredentials: {
    status: 400,
    message: 'institutionCode, username or password is incorrect',
  },
} satisfies ErrorDefinitions;
