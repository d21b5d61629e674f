import type { classroom as turkish } from '../tr/classroom';

export const classroom: typeof turkish = {};
