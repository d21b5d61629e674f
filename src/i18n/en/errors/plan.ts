import type { planErrors as turkish } from '../../tr/errors/plan';

export const planErrors: typeof turkish = {};
