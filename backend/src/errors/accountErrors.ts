import type { ErrorDefinitions } from './errorDefinitions.js';

export const accountErrors = {
  invalidCredentials: {
    status: 400,
    message: 'institutionCode, username or password is incorrect',
  },
  wrongPassword: { status: 400, message: "The caller's current password is incorrect" },
  institutionNotFound: { status: 404, message: 'No institution has this institutionCode' },
  usernameTaken: { status: 409, message: 'The username is in use in this institution' },
  displayNameRequired: { status: 400, message: 'A parent PIN requires displayName' },

  wrongPin: { status: 400, message: 'wrong PIN' },
  pinExpired: { status: 400, message: 'PIN expired' },
  pinUsed: { status: 409, message: 'PIN used' },
  deviceLocked: { status: 429, message: 'The deviceId is locked for retryAfterMinutes' },
  slipNameRequired: { status: 400, message: 'This institution requires slipName with a PIN' },
  parentPinRequired: { status: 400, message: 'Only a parent PIN adds a child' },
  childAlreadyLinked: { status: 409, message: 'The caller is already a parent of this student' },

  noPinsToIssue: { status: 409, message: 'Everyone in scope is registered or has an active PIN' },
  tooManyParentPins: { status: 409, message: 'The student has maxPinCount unused parent PINs' },
  tooManyPins: { status: 409, message: 'The institution would exceed maxPinCount stored PINs' },

  wrongResetPin: { status: 400, message: 'username or pin is incorrect' },
  resetPinVoid: { status: 400, message: 'The reset PIN is expired, used or past its attempts' },
  invalidSetupCode: { status: 400, message: 'The setupCode is unknown or expired' },
  setupCodeUsed: { status: 409, message: 'The setupCode has already created an institution' },
} satisfies ErrorDefinitions;
