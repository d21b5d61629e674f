import { writeJourneyHistory } from '../fixtures/journey.js';
import type { DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = { writeJourneyHistory };
