import type { practice as turkish } from '../tr/practice';

export const practice: typeof turkish = {};
