import type { review as turkish } from '../tr/review';

export const review: typeof turkish = {};
