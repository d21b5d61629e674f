import { z } from 'zod';
import { moodEnum } from '../db/schema/journey.js';

/** In the order in which one night's cards are listed. */
export const RADAR_ALERT_TYPES = [
  'moodDecline',
  'inactivity',
  'repeatedFail',
  'scoreDrop',
] as const;
export const RADAR_WINDOW_DAYS = 7;

/** The facts for which a rule flagged one student. */
export const radarEvidenceSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('moodDecline'),
      /** The moods of the window, oldest first. */
      moods: z.array(z.object({ date: z.iso.date(), mood: z.enum(moodEnum.enumValues) })),
      lowMoodCount: z.int(),
      /** The same count in the preceding window. */
      previousLowMoodCount: z.int(),
    }),
    z.object({
      type: z.literal('inactivity'),
      /** Null if the student has not been active since registering. */
      lastActivityDate: z.iso.date().nullable(),
      inactiveDayCount: z.int(),
    }),
    z.object({
      type: z.literal('repeatedFail'),
      items: z.array(z.object({ title: z.string(), previousScore: z.int(), latestScore: z.int() })),
    }),
    z.object({ type: z.literal('scoreDrop'), previousMean: z.number(), recentMean: z.number() }),
  ])
  .meta({ id: 'RadarEvidence' });

export type RadarEvidence = z.infer<typeof radarEvidenceSchema>;
export type RadarAlertType = RadarEvidence['type'];
