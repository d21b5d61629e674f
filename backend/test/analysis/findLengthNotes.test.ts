import { describe, expect, it } from 'vitest';
import { findLengthNotes } from '../../src/analysis/feedback/findLengthNotes.js';
import { getVerseText } from '../../src/catalog/quran.js';
import { buildReading, getSurahText } from './support.js';

describe('findLengthNotes', () => {
  it.each([0.5, 1, 2])('accepts the taught lengths with every duration times %d', (stretch) => {
    const reading = buildReading(getSurahText(110), { getStretch: () => stretch });
    expect(findLengthNotes(reading)).toEqual([]);
  });

  it.each([
    ['muttasil', getVerseText(110, 1), 'tajweed', 1, 'shortMeddMuttasil'],
    ['lazim', getVerseText(1, 7), 'tajweed', 8, 'shortMeddLazim'],
    ['gunne', getVerseText(108, 3), 'tajweed', 0, 'shortGunne'],
    ['munfasil', getVerseText(109, 2), 'style', 0, 'shortMeddMunfasil'],
  ])('notes a short %s on its word', (rule, text, type, wordIndex, note) => {
    const reading = buildReading(text, { durationsMs: { [rule]: rule === 'gunne' ? 40 : 260 } });
    expect(findLengthNotes(reading)).toEqual([{ type, wordIndex, note }]);
  });

  it('expects no gunne between two words that a pause separates', () => {
    const reading = buildReading(getVerseText(113, 2), {
      durationsMs: { gunne: 40 },
      pausesMs: { 0: 500 },
    });
    expect(findLengthNotes(reading)).toEqual([]);
  });

  it('gives no note when the recitation is too short to show a tempo', () => {
    expect(findLengthNotes(buildReading('يس', { durationsMs: { lazim: 260 } }))).toEqual([]);
  });
});
