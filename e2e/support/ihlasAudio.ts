import path from 'node:path';

import type { RunDevAction, School } from './fixtures';

/** İhlâs Suresi in the synthetic voice. */
export const IHLAS_AUDIO_PATH = path.resolve(
  __dirname,
  '../../backend/dev/referenceAudio/files/surah-112-1-4.mp3',
);

const VERSES = [
  { startMs: 200, endMs: 2400, wordCount: 4 },
  { startMs: 3160, endMs: 4820, wordCount: 2 },
  { startMs: 5520, endMs: 7440, wordCount: 4 },
  { startMs: 8140, endMs: 11280, wordCount: 5 },
];

export const IHLAS_DURATION_MS = VERSES.at(-1)!.endMs;

export const SAMPLE_WAVEFORM = Array.from(
  { length: 60 },
  (_, index) => 0.25 + 0.7 * Math.abs(Math.sin(index * 1.7) * Math.cos(index / 3)),
);

/** Each verse of the file divided equally among its words, so that tests need no real analysis. */
export const IHLAS_WORD_TIMINGS = VERSES.flatMap(({ startMs, endMs, wordCount }) => {
  const wordMs = (endMs - startMs) / wordCount;
  return Array.from({ length: wordCount }, (_, index) => ({
    startMs: startMs + index * wordMs,
    endMs: startMs + (index + 1) * wordMs,
  }));
}).map((timing, wordIndex) => ({ ...timing, wordIndex }));

/** Attaches the file as the school's reference audio, aligned with `IHLAS_WORD_TIMINGS`. */
export async function attachIhlasAudio(runDevAction: RunDevAction, school: School): Promise<void> {
  const { institutionId, planItemId } = school;
  await runDevAction('attachSyntheticAudio', {
    institutionId,
    planItemId,
    alignment: { wordTimings: IHLAS_WORD_TIMINGS },
  });
}

/** Submits the file as the student's recitation, with `analysis` as the analyzer's result. */
export function submitIhlasAudio(
  runDevAction: RunDevAction,
  { student, planItemId }: School,
  analysis: object,
): Promise<string> {
  return runDevAction('createRecitation', {
    student,
    planItemId,
    audioPath: IHLAS_AUDIO_PATH,
    analysis: { wordTimings: IHLAS_WORD_TIMINGS, ...analysis },
  });
}
