import { describe, expect, it } from 'vitest';
import { assessStyle } from '../../src/analysis/feedback/assessStyle.js';
import { measureProsody } from '../../src/analysis/feedback/measureProsody.js';
import { phonemizeText } from '../../src/analysis/phonetics/phonemizeText.js';
import { buildReading, getSurahText, type ReadingOptions } from './support.js';

const TEXT = getSurahText(105);
const VERSE_END_INDEXES = [6, 11, 15, 19];

interface StyleOptions extends ReadingOptions {
  getPitch?: (wordIndex: number) => number;
}

function buildProsody(options: StyleOptions) {
  const { wordTimings } = measureProsody(buildReading(TEXT, options), new Float32Array());
  return {
    wordTimings,
    wordPitches: wordTimings.map((_, index) => options.getPitch?.(index) ?? null),
  };
}

function assessReading(options: StyleOptions, referenceOptions?: StyleOptions) {
  const reference = referenceOptions && buildProsody(referenceOptions);
  const { notes, strengths } = assessStyle(
    phonemizeText(TEXT),
    buildReading(TEXT, options),
    buildProsody(options),
    reference,
  );
  return { notes: notes.map(({ note, wordIndex }) => [note, wordIndex]), strengths };
}

describe('without a reference', () => {
  it('praises an even reading and notes nothing', () => {
    expect(assessReading({})).toEqual({ notes: [], strengths: ['tempoEven'] });
  });

  it.each([
    ['tempoFast', () => 0.5],
    ['tempoSlow', () => 3.5],
    ['tempoUneven', (wordIndex: number) => (wordIndex < 10 ? 1 : 2)],
  ])('notes %s', (note, getStretch) => {
    expect(assessReading({ getStretch }).notes).toEqual([[note, null]]);
  });

  it('notes a pause inside a verse on the word before it', () => {
    expect(assessReading({ pausesMs: { 2: 800 } }).notes).toEqual([['pauseInsideVerse', 2]]);
  });

  it('notes a long hesitation on the word after it', () => {
    expect(assessReading({ pausesMs: { 2: 3000 } }).notes).toEqual([['longHesitation', 3]]);
  });

  it('allows a long breath at the end of a verse', () => {
    expect(assessReading({ pausesMs: { 6: 3000 } }).notes).toEqual([]);
  });
});

describe('with a reference', () => {
  it('praises the same pauses and pitch contour', () => {
    expect(assessReading({ getPitch: Math.sin }, { getPitch: Math.sin })).toEqual({
      notes: [],
      strengths: ['tempoEven', 'pausesMatchReference', 'pitchMatchesReference'],
    });
  });

  it('measures tempo against the reference', () => {
    expect(assessReading({}, { getStretch: () => 2.4 }).notes).toEqual([['tempoFast', null]]);
  });

  it('allows a pause inside a verse where the reference pauses', () => {
    expect(assessReading({ pausesMs: { 2: 800 } }, { pausesMs: { 2: 500 } }).notes).toEqual([]);
  });

  it('notes verses that are joined where the reference pauses', () => {
    const pausesMs = Object.fromEntries(VERSE_END_INDEXES.map((wordIndex) => [wordIndex, 0]));
    expect(assessReading({ pausesMs }, {}).notes).toEqual([['pausesDifferFromReference', null]]);
  });

  it('notes an opposite pitch contour', () => {
    const { notes } = assessReading(
      { getPitch: (index) => -Math.sin(index) },
      { getPitch: Math.sin },
    );
    expect(notes).toEqual([['pitchDiffersFromReference', null]]);
  });

  it('does not compare pitch with a monotone reference', () => {
    expect(assessReading({ getPitch: Math.sin }, { getPitch: () => 0 }).notes).toEqual([]);
  });
});
