import type { challenges as turkish } from '../tr/challenges';

export const challenges: typeof turkish = {};
