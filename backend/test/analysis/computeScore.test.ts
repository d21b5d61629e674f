import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { FeedbackError } from '../../src/analysis/analyzer.js';
import { computeScore } from '../../src/analysis/feedback/computeScore.js';
import { phonemizeText } from '../../src/analysis/phonetics/phonemizeText.js';
import { getSurahText } from './support.js';

const PROPERTY_OPTIONS = { seed: 70, numRuns: 100 };
const words = phonemizeText(getSurahText(67));
const wordIndexes = [...words.keys()];

function createMissedWords(indexes: number[]): FeedbackError[] {
  return indexes.map((wordIndex) => ({ type: 'missedWord', wordIndex, note: 'wordNotHeard' }));
}

describe('computeScore', () => {
  it('gives 100 without errors', () => {
    expect(computeScore(words, [])).toBe(100);
  });

  it('gives 0 for a text without words', () => {
    expect(computeScore([], [])).toBe(0);
  });

  it('takes 10 points for one missed word of İhlâs', () => {
    expect(computeScore(phonemizeText(getSurahText(112)), createMissedWords([1]))).toBe(90);
  });

  it('passes a long surah with four scattered missed words', () => {
    expect(computeScore(words, createMissedWords([3, 50, 120, 200]))).toBeGreaterThan(85);
  });

  it('fails any skipped verse', () => {
    fc.assert(
      fc.property(fc.nat(words.at(-1)!.verseIndex), (verseIndex) => {
        const missed = wordIndexes.filter((index) => words[index]!.verseIndex === verseIndex);
        expect(computeScore(words, createMissedWords(missed))).toBeLessThan(70);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fails any four missed words in a row', () => {
    fc.assert(
      fc.property(fc.nat(words.length - 4), (start) => {
        const missed = wordIndexes.slice(start, start + 4);
        expect(computeScore(words, createMissedWords(missed))).toBeLessThan(70);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never rises when one more word is missed', () => {
    fc.assert(
      fc.property(fc.subarray(wordIndexes, { minLength: 1, maxLength: 60 }), (missed) => {
        const errors = createMissedWords(missed);
        expect(computeScore(words, errors)).toBeLessThanOrEqual(
          computeScore(words, errors.slice(1)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('takes at most 10 points for tajweed and style notes together', () => {
    const notes = wordIndexes.flatMap((wordIndex): FeedbackError[] => [
      { type: 'tajweed', wordIndex, note: 'shortGunne' },
      { type: 'style', wordIndex, note: 'pauseInsideVerse' },
    ]);
    expect(computeScore(words, notes)).toBe(90);
  });
});
