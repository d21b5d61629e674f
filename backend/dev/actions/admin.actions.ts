import { createEmptySchool } from '../fixtures/emptySchool.js';
import type { DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  createEmptySchool: (server) => createEmptySchool(server.dependencies),
};
