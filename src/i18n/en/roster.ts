import type { roster as turkish } from '../tr/roster';

export const roster: typeof turkish = {};
