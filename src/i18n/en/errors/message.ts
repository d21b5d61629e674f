import type { messageErrors as turkish } from '../../tr/errors/message';

export const messageErrors: typeof turkish = {};
