import type { parent as turkish } from '../tr/parent';

export const parent: typeof turkish = {};
