import type { materials as turkish } from '../tr/materials';

export const materials: typeof turkish = {};
