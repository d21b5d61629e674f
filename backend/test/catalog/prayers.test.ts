import { describe, expect, it } from 'vitest';
import { buildPrayerItem, listPrayers } from '../../src/catalog/prayers.js';
import { BESMELE, getVerseText } from '../../src/catalog/quran.js';
import { findTypedPrayerProblem } from '../../src/catalog/typedPrayer.js';

describe.each(listPrayers())('prayer $prayerKey', ({ text, transliteration }) => {
  it('is vocalized Arabic that fits one recording', () => {
    expect(findTypedPrayerProblem(text)).toBeNull();
  });

  it('writes each shadda before its vowel, as the Quran text does', () => {
    expect(text).not.toMatch(/[\u064B-\u0650]\u0651/u);
  });

  it('has a Turkish reading for each line', () => {
    expect(transliteration!.split('\n')).toHaveLength(text.split('\n').length);
  });
});

describe('buildPrayerItem', () => {
  it.each([
    ['rabbena-atina', 2, 201],
    ['rabbenagfirli', 14, 41],
  ])('quotes %s verbatim from verse %i:%i', (prayerKey, surahNumber, verseNumber) => {
    const { text } = buildPrayerItem(prayerKey);

    expect(getVerseText(surahNumber, verseNumber)).toContain(text.replaceAll('\n', ' '));
  });

  it("ends Eûzü-Besmele with the Quran text's Besmele", () => {
    expect(buildPrayerItem('euzu-besmele').text.split('\n').at(-1)).toBe(BESMELE);
  });

  it('rejects an unknown key', () => {
    expect(() => buildPrayerItem('constructor')).toThrow(RangeError);
  });
});

describe('findTypedPrayerProblem', () => {
  it('accepts the conventions of Turkish print, with punctuation', () => {
    expect(findTypedPrayerProblem('اَللّٰهُمَّ اَنْتَ السَّلَامُ، وَمِنْكَ السَّلَامُ.')).toBeNull();
  });

  it('names a word in another alphabet', () => {
    expect(findTypedPrayerProblem(`${BESMELE} Amin`)).toEqual({
      code: 'prayerNotArabic',
      details: { word: 'Amin' },
    });
  });

  it('refuses a text without words', () => {
    expect(findTypedPrayerProblem(' 12 ... \n')?.code).toBe('prayerNotArabic');
  });

  it.each(['الحمد', 'نَستعين'])('names the insufficiently vocalized word %s', (word) => {
    expect(findTypedPrayerProblem(`${BESMELE} ${word}`)).toEqual({
      code: 'prayerNotVocalized',
      details: { word },
    });
  });

  it('refuses a text that needs more than 300 seconds', () => {
    expect(findTypedPrayerProblem(`${BESMELE}\n`.repeat(40))).toMatchObject({
      code: 'prayerTooLong',
      details: { maxDurationSec: 300 },
    });
  });
});
