import type { materialErrors as turkish } from '../../tr/errors/material';

export const materialErrors: typeof turkish = {};
