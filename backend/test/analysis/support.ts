import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { FRAME_MS } from '../../src/analysis/acoustics/frames.js';
import type { HeardWord } from '../../src/analysis/alignment/findReadings.js';
import type { LengthRule } from '../../src/analysis/phonetics/phonemes.js';
import { phonemizeText } from '../../src/analysis/phonetics/phonemizeText.js';
import { getVerseText, loadSurahFile } from '../../src/catalog/quran.js';

export function getSurahText(surahNumber: number): string {
  return loadSurahFile(surahNumber)
    .verses.map((_, index) => getVerseText(surahNumber, index + 1))
    .join('\n');
}

export function getFixturePath(fileName: string): string {
  return path.join(import.meta.dirname, 'fixtures', fileName);
}

/** Writes a file that is deleted when the current test finishes, and returns its path. */
export function writeTemporaryFile(content: Uint8Array | string): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'rahle-analysis-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'audio');
  writeFileSync(filePath, content);
  return filePath;
}

const PHONE_MS = 100;
const TAUGHT_DURATIONS_MS: Record<LengthRule, number> = {
  tabii: 260,
  muttasil: 1040,
  lazim: 1300,
  munfasil: 1040,
  gunne: 500,
};

export interface ReadingOptions {
  durationsMs?: Partial<Record<LengthRule, number>>;
  /** Pauses by the index of the word before them. A verse ends in 600 ms by default. */
  pausesMs?: Record<number, number>;
  /** Multiplies the durations of a word's phones. */
  getStretch?: (wordIndex: number) => number;
}

/** Builds the alignment of a reading of `text` that is even and as taught, but for `options`. */
export function buildReading(text: string, options: ReadingOptions = {}): HeardWord[] {
  const durationsMs = { ...TAUGHT_DURATIONS_MS, ...options.durationsMs };
  let frame = 0;
  return phonemizeText(text).map((word, wordIndex) => {
    const startFrame = frame;
    const phones = word.pronunciations[0]!.map((phone) => {
      const durationMs = phone.lengthRule ? durationsMs[phone.lengthRule] : PHONE_MS;
      const frameCount = Math.round(
        (durationMs * (options.getStretch?.(wordIndex) ?? 1)) / FRAME_MS,
      );
      frame += frameCount;
      return { ...phone, startFrame: frame - frameCount, endFrame: frame, stepScores: [0] };
    });
    const endFrame = frame;
    const pauseMs = options.pausesMs?.[wordIndex] ?? (word.allowsPause ? 600 : 0);
    frame += pauseMs / FRAME_MS;
    return {
      wordIndex,
      startFrame,
      endFrame,
      phones,
      pauseFrameCount: frame - endFrame,
      chanceScore: -8,
      garbageScore: -2,
    };
  });
}
