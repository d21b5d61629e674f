import type { recitationErrors as turkish } from '../../tr/errors/recitation';

export const recitationErrors: typeof turkish = {};
