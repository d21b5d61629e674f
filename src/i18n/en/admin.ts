import type { admin as turkish } from '../tr/admin';

export const admin: typeof turkish = {};
