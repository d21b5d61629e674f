import type { adminErrors as turkish } from '../../tr/errors/admin';

export const adminErrors: typeof turkish = {};
