import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BESMELE, SURAH_COUNT, getVerseText, loadSurahFile } from '../../src/catalog/quran.js';

const surahNumbers = Array.from({ length: SURAH_COUNT }, (_, index) => index + 1);

function listAllVerses() {
  return surahNumbers.flatMap((surahNumber) =>
    loadSurahFile(surahNumber).verses.map((_, index) => getVerseText(surahNumber, index + 1)),
  );
}

describe('getVerseText', () => {
  it('serves 6,236 verses', () => {
    expect(listAllVerses()).toHaveLength(6236);
  });

  it('matches the pinned SHA-256 checksum of the whole text', () => {
    const checksum = createHash('sha256').update(listAllVerses().join('\n')).digest('hex');

    expect(checksum).toBe('58fbc5db7e5d9e8b1707a0b0e2041cbcc53c4e198873e8f3c7b3f112041a3cd6');
  });

  it('returns the Besmele as verse 1 of Fâtiha, without a byte-order mark', () => {
    expect(getVerseText(1, 1).replace(/\p{Mark}/gu, '')).toBe('بسم الله الرحمن الرحيم');
  });

  it('removes the Besmele prefix from verse 1 of every other surah', () => {
    const prefixedSurahNumbers = surahNumbers.filter((surahNumber) =>
      getVerseText(surahNumber, 1)
        .replace(/\p{Mark}/gu, '')
        .startsWith('بسم'),
    );

    expect(prefixedSurahNumbers).toEqual([1]);
  });

  it('keeps the Besmele inside Neml 30', () => {
    expect(getVerseText(27, 30)).toContain(BESMELE);
  });

  it.each([
    [0, 1],
    [115, 1],
    [1.5, 1],
    [1, 0],
    [1, 8],
  ])('rejects verse %s:%s', (surahNumber, verseNumber) => {
    expect(() => getVerseText(surahNumber, verseNumber)).toThrow(RangeError);
  });
});
