import type { feedback as turkish } from '../tr/feedback';

export const feedback: typeof turkish = {};
