import type { accountErrors as turkish } from '../../tr/errors/account';

export const accountErrors: typeof turkish = {
  invalidCredentials: 'The school code, username or password is incorrect.',
};
