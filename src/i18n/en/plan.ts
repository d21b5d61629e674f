import type { plan as turkish } from '../tr/plan';

export const plan: typeof turkish = {};
