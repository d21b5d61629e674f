import type { ClientEvent } from './clientEvent.js';

export const clientEvents: ClientEvent[] = [];
