import type { ErrorDefinitions } from './errorDefinitions.js';

export const commonErrors = {
  invalidRequest: { status: 400, message: 'The request does not match its schema' },
  fileMissing: { status: 400, message: 'The multipart field "file" is missing' },
  pageTooLarge: { status: 400, message: 'A page has at most limit rows' },
  messageTooLong: { status: 400, message: 'body has more than limit characters' },
  unauthenticated: { status: 401, message: 'The token is missing, invalid, expired or revoked' },
  forbidden: { status: 403, message: "The caller's role cannot use this operation" },
  notFound: { status: 404, message: 'The resource does not exist' },
  idAlreadyUsed: { status: 409, message: 'The client-chosen id is stored with other values' },
  bodyTooLarge: { status: 413, message: 'The request body exceeds maxKilobytes' },
  fileTooLarge: { status: 413, message: 'The file exceeds maxMegabytes' },
  rateLimited: { status: 429, message: 'Too many attempts' },
  internalError: { status: 500, message: 'Internal server error' },
  serviceUnavailable: { status: 503, message: 'The database is unreachable' },
} satisfies ErrorDefinitions;
