import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getVerseText } from '../../src/catalog/quran.js';
import { buildQuranItem, splitIntoParts } from '../../src/catalog/quranItem.js';
import { estimateDurationSec } from '../../src/catalog/recitationDuration.js';
import { listSurahs } from '../../src/catalog/surahs.js';

const PROPERTY_OPTIONS = { seed: 114, numRuns: 100 };

const verseRangeArbitrary = fc.constantFrom(...listSurahs()).chain(({ number, verseCount }) => {
  const verseArbitrary = fc.integer({ min: 1, max: verseCount });
  return fc.tuple(verseArbitrary, verseArbitrary).map((verses) => ({
    surahNumber: number,
    firstVerse: Math.min(...verses),
    lastVerse: Math.max(...verses),
  }));
});

describe('listSurahs', () => {
  it('lists 114 distinct names', () => {
    expect(new Set(listSurahs().map(({ name }) => name)).size).toBe(114);
  });

  it.each([
    { number: 1, name: 'Fâtiha', arabicName: 'الفاتحة', verseCount: 7 },
    { number: 3, name: 'Âl-i İmrân', arabicName: 'آل عمران', verseCount: 200 },
    { number: 67, name: 'Mülk', arabicName: 'الملك', verseCount: 30 },
    { number: 114, name: 'Nâs', arabicName: 'الناس', verseCount: 6 },
  ])('describes $name', (surah) => {
    expect(listSurahs()[surah.number - 1]).toEqual(surah);
  });
});

describe('buildQuranItem', () => {
  it.each([
    [112, 1, 4, 'surah', 'İhlâs Suresi'],
    [2, 1, 5, 'verse', 'Bakara 1–5'],
    [2, 255, 255, 'verse', "Âyetü'l-Kürsî"],
    [2, 256, 256, 'verse', 'Bakara 256'],
  ])('makes %i:%i-%i a %s item titled %s', (surahNumber, firstVerse, lastVerse, kind, title) => {
    expect(buildQuranItem({ surahNumber, firstVerse, lastVerse })).toMatchObject({ kind, title });
  });

  it('puts each verse on its own line', () => {
    const { text } = buildQuranItem({ surahNumber: 108, firstVerse: 2, lastVerse: 3 });

    expect(text.split('\n')).toEqual([getVerseText(108, 2), getVerseText(108, 3)]);
  });

  it.each([
    [115, 1, 1],
    [112, 0, 4],
    [112, 1, 5],
    [112, 3, 2],
    [112, 1.5, 2],
  ])('rejects the range %s:%s-%s', (surahNumber, firstVerse, lastVerse) => {
    expect(() => buildQuranItem({ surahNumber, firstVerse, lastVerse })).toThrow(RangeError);
  });
});

describe('splitIntoParts', () => {
  it('leaves a range that fits one recording whole', () => {
    const range = { surahNumber: 1, firstVerse: 1, lastVerse: 7 };

    expect(splitIntoParts(range)).toEqual([range]);
  });

  it('divides Nebe into two parts of similar duration', () => {
    const durations = splitIntoParts({ surahNumber: 78, firstVerse: 1, lastVerse: 40 }).map(
      (part) => estimateDurationSec(buildQuranItem(part).text),
    );

    expect(durations).toHaveLength(2);
    expect(Math.max(...durations) - Math.min(...durations)).toBeLessThan(20);
  });

  it('returns parts that together are the range', () => {
    fc.assert(
      fc.property(verseRangeArbitrary, (range) => {
        const partTexts = splitIntoParts(range).map((part) => buildQuranItem(part).text);

        expect(partTexts.join('\n')).toBe(buildQuranItem(range).text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fits every part of every surah in 300 seconds', () => {
    const durations = listSurahs()
      .flatMap(({ number, verseCount }) =>
        splitIntoParts({ surahNumber: number, firstVerse: 1, lastVerse: verseCount }),
      )
      .map((part) => estimateDurationSec(buildQuranItem(part).text));

    expect(Math.max(...durations)).toBeLessThanOrEqual(300);
  });
});
