import type { rosterErrors as turkish } from '../../tr/errors/roster';

export const rosterErrors: typeof turkish = {};
