import type { accountErrors as turkish } from '../../tr/errors/account';

export const accountErrors: typeof turkish = {};
