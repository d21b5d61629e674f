import type { journeyErrors as turkish } from '../../tr/errors/journey';

export const journeyErrors: typeof turkish = {};
