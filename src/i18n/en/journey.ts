import type { journey as turkish } from '../tr/journey';

export const journey: typeof turkish = {};
