import type { Observations } from './acoustics/buildObservations.js';
import { hasCertainSpeech, hasPossibleSpeech } from './acoustics/detectSpeech.js';
import { alignRecitation } from './alignment/alignRecitation.js';
import type { AnalysisResult, Prosody } from './analyzer.js';
import { assessStyle } from './feedback/assessStyle.js';
import { computeScore } from './feedback/computeScore.js';
import { findLengthNotes } from './feedback/findLengthNotes.js';
import { findWordErrors } from './feedback/findWordErrors.js';
import { measureProsody } from './feedback/measureProsody.js';
import { phonemizeText } from './phonetics/phonemizeText.js';

export type Assessment = Omit<AnalysisResult, 'waveform'>;

/** Decoded audio and what the acoustic model heard in it. */
export interface ScoredAudio {
  samples: Float32Array;
  observations: Observations;
}

export function createFailure(failureReason: NonNullable<Assessment['failureReason']>): Assessment {
  return {
    score: null,
    errors: [],
    failureReason,
    strengths: [],
    wordTimings: [],
    wordPitches: [],
  };
}

/** Compares scored audio with the expected `text` and, for style, with the school's `reference`. */
export function assessRecitation(
  { samples, observations }: ScoredAudio,
  text: string,
  reference?: Prosody,
): Assessment {
  if (!hasPossibleSpeech(samples, observations)) return createFailure('noSpeech');

  const words = phonemizeText(text);
  const alignment = alignRecitation(words, observations);
  const isMostlyMissed = alignment.heardWords.length < words.length / 2;
  if (isMostlyMissed && !hasCertainSpeech(observations)) return createFailure('noSpeech');

  const prosody = measureProsody(alignment.heardWords, samples);
  const lengthNotes = findLengthNotes(alignment.heardWords);
  const style = assessStyle(words, alignment.heardWords, prosody, reference);
  const errors = [
    ...findWordErrors(alignment, words.length),
    ...lengthNotes.filter((note) => note.type === 'tajweed'),
    ...style.notes,
    ...lengthNotes.filter((note) => note.type === 'style'),
  ];
  return {
    score: computeScore(words, errors),
    errors,
    failureReason: null,
    strengths: style.strengths,
    ...prosody,
  };
}
