import type { commonErrors as turkish } from '../../tr/errors/common';

export const commonErrors: typeof turkish = {
  invalidRequest: 'Some of the information is missing or incorrect.',
  pageTooLarge: 'At most {{limit}} entries can be listed at once.',
  messageTooLong: 'The message is too long. The limit is {{limit}} characters.',
  unauthenticated: 'Your session has ended. Please sign in again.',
  forbidden: 'This account is not allowed to do that.',
  notFound: 'We could not find this. It may have been deleted or moved.',
  idAlreadyUsed: 'Your first version was already saved. The later change was not.',
  bodyTooLarge: 'That is too long to send. Shorten it and try again.',
  fileTooLarge: 'The file is too large. The limit is {{maxMegabytes}} MB.',
  fileMissing: 'The file could not be found. Please choose it again.',
  rateLimited: 'Too many attempts. Try again in {{retryAfterMinutes}} min.',
  internalError: 'Something went wrong on the server. Try again shortly.',
  serviceUnavailable: 'The server cannot answer right now. Try again shortly.',
  networkUnavailable: 'The server cannot be reached. Check your connection and try again.',
  unknownError: 'Something unexpected happened. Please try again.',
};
