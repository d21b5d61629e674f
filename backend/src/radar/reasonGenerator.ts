import { z } from 'zod';
import type { RadarAlertType, RadarEvidence } from './evidence.js';

export const radarReasonSchema = z.object({
  source: z.enum(['languageModel', 'composed']),
  text: z.object({ tr: z.string(), en: z.string() }),
});

export type RadarReason = z.infer<typeof radarReasonSchema>;

export interface ReasonRequest {
  type: RadarAlertType;
  /** One entry of that `type` per flagged student. */
  evidence: RadarEvidence[];
}

export interface RadarReasonGenerator {
  generateReason(request: ReasonRequest): Promise<RadarReason>;
}
