import type { radar as turkish } from '../tr/radar';

export const radar: typeof turkish = {};
