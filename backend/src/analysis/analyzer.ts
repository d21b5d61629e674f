import { z } from 'zod';

/** Stable identifiers of feedback notes. The app translates them into the reader's language. */
export const feedbackNoteSchema = z
  .enum([
    'wordNotHeard',
    'wordSoundedDifferent',
    'extraWord',
    'shortMeddMuttasil',
    'shortMeddLazim',
    'shortGunne',
    'shortMeddMunfasil',
    'tempoFast',
    'tempoSlow',
    'tempoUneven',
    'longHesitation',
    'pauseInsideVerse',
    'pausesDifferFromReference',
    'pitchDiffersFromReference',
  ])
  .meta({ id: 'FeedbackNote' });

export const feedbackErrorSchema = z
  .object({
    type: z.enum(['missedWord', 'addedWord', 'tajweed', 'style']),
    /**
     * Counts words from 0, without pause marks. An added word has the index of the word that
     * follows it. Null for a style note on the whole recitation.
     */
    wordIndex: z.int().nullable(),
    note: feedbackNoteSchema,
  })
  .meta({ id: 'FeedbackError' });

/** Measured qualities that deserve praise. */
export const feedbackStrengthSchema = z
  .enum(['tempoEven', 'pausesMatchReference', 'pitchMatchesReference'])
  .meta({ id: 'FeedbackStrength' });

export const wordTimingSchema = z
  .object({ wordIndex: z.int(), startMs: z.int(), endMs: z.int() })
  .meta({ id: 'WordTiming' });

export type FeedbackNote = z.infer<typeof feedbackNoteSchema>;
export type FeedbackError = z.infer<typeof feedbackErrorSchema>;
export type FeedbackStrength = z.infer<typeof feedbackStrengthSchema>;
export type WordTiming = z.infer<typeof wordTimingSchema>;

/** The part of a reference recording's result that a recitation's style is compared with. */
export interface Prosody {
  /** One entry per word that was heard, ordered by `wordIndex`. */
  wordTimings: WordTiming[];
  /** Per entry of `wordTimings`: semitones from the speaker's median pitch, or null if unvoiced. */
  wordPitches: (number | null)[];
}

export interface AnalysisResult extends Prosody {
  /** 0–100, or null when `failureReason` is set. */
  score: number | null;
  failureReason: 'noSpeech' | 'unreadableAudio' | null;
  /** Word errors in text order, then tajweed and style notes by descending importance. */
  errors: FeedbackError[];
  strengths: FeedbackStrength[];
  /** Peak levels (0–1) of equal slices of the recording, for the player. */
  waveform: number[];
}

export interface AnalysisRequest {
  audioPath: string;
  /** Vocalized Arabic, one verse per line. */
  text: string;
  reference?: Prosody;
}

export interface Analyzer {
  /** Rejects when `signal` aborts. */
  analyze(request: AnalysisRequest, signal: AbortSignal): Promise<AnalysisResult>;
  close(): Promise<void>;
}
