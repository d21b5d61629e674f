import type { accountErrors as turkish } from '../../tr/errors/account';

export const accountErrors: typeof turkish = {
  invalidCredentials: 'The school code, username or password is incorrect.',
  wrongPassword: 'The password is incorrect.',
  institutionNotFound: 'No school has this code.',
  usernameTaken: 'This username is taken. Try adding a number.',
  displayNameRequired: 'A parent account needs a full name.',
  wrongPin: 'Wrong PIN',
  pinExpired: 'PIN expired',
  pinUsed: 'PIN used',
  deviceLocked:
    'Five wrong PINs were entered. You can try again on this phone in {{retryAfterMinutes}} min.',
  slipNameRequired: 'The name on the slip is needed along with the PIN.',
  parentPinRequired: 'This is not a parent PIN. Enter the PIN from the slip marked “Parent”.',
  childAlreadyLinked: 'This child is already on your account. Another parent can use the PIN.',
  noPinsToIssue: 'Nobody needs a new PIN: everyone has registered or holds a valid one.',
  tooManyParentPins: 'A student can have at most {{maxPinCount}} unused parent PINs.',
  tooManyPins: 'A school can hold at most {{maxPinCount}} PINs.',
  wrongResetPin: 'The username or reset PIN is incorrect.',
  resetPinVoid: 'This PIN is no longer valid. Ask for a new one.',
  invalidSetupCode: 'The setup code is incorrect or has expired.',
  setupCodeUsed: 'A school has already been set up with this code.',
};
