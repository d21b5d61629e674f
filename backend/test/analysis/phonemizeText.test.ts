import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LONG_VOWELS, SHORT_VOWELS } from '../../src/analysis/phonetics/phonemes.js';
import { phonemizeText } from '../../src/analysis/phonetics/phonemizeText.js';
import { tokenizeText } from '../../src/analysis/tokenizeText.js';
import { listPrayers } from '../../src/catalog/prayers.js';
import { SURAH_COUNT } from '../../src/catalog/quran.js';
import { getSurahText } from './support.js';

function listVariants(text: string): string[][] {
  return phonemizeText(text).map((word) =>
    word.pronunciations.map((phones) => phones.map((phone) => phone.phoneme).join(' ')),
  );
}

function transcribe(text: string): string {
  return listVariants(text)
    .map((variants) => variants[0])
    .join(' | ');
}

describe('continuous recitation', () => {
  it.each([
    ['a sun letter', 'رَبِّ النَّاسِ', 'r A b i | N n aa s'],
    ['a long vowel before hamzat wasl', 'فِي الْأَرْضِ', 'f i | l hamza a r D'],
    ['a tanwin before hamzat wasl', 'أَحَدٌ اللَّهُ', 'hamza a H a d u n i | L AA h'],
    ['the light lam of Allah', 'لِلَّهِ', 'l i l aa h'],
    ['the heavy lam of Allah', 'وَاللَّهُ', 'w a L AA h'],
    ['the silent alif of a plural', 'كَفَرُوا', 'k a f a r uu'],
    ['the silent waw', 'أُولَٰئِكَ', 'hamza u l aa hamza i k'],
    ['ihfa', 'مِنْ شَرِّ', 'm i ng | sh a r'],
    ['iklab', 'مِنْ بَعْدِي', 'm i M | b a ayn d ii'],
    ['idgam without gunne', 'يَكُنْ لَهُ', 'y a k u | l a h'],
    ['izhar inside a word', 'دُنْيَا', 'd u n y aa'],
    ['kalkale', 'يَلِدْ', 'y a l i d Q'],
    ['a ta marbuta at a pause', 'حَسَنَةً', 'H a s a n a h'],
    ['a fathatan at a pause', 'تَوَّابًا', 't a w aa b aa'],
    ['disjoint letters', 'يس', 'y aa s ii n'],
  ])('reads %s', (_, text, expected) => {
    expect(transcribe(text)).toBe(expected);
  });

  it.each([
    ['muttasil', 'جَاءَ نَصْرُ'],
    ['munfasil', 'لَا أَعْبُدُ'],
    ['lazim', 'دَابَّةٍ'],
    ['gunne', 'إِنَّ'],
    ['tabii', 'قَالَ لَهُ'],
  ])('marks the length rule %s', (rule, text) => {
    const phones = phonemizeText(text)[0]!.pronunciations[0]!;
    expect(phones.flatMap((phone) => phone.lengthRule ?? [])).toEqual([rule]);
  });
});

describe('variants', () => {
  it('accepts a word joined or after a pause, with or without its last vowel', () => {
    expect(listVariants('الْفِيلِ')[0]).toEqual([
      'l f ii l',
      'hamza a l f ii l',
      'l f ii l i',
      'hamza a l f ii l i',
    ]);
  });

  it('expects the gunne in a reading that leaves it out', () => {
    const written = phonemizeText('مِنْ شَرِّ')[0]!.pronunciations.at(-1)!;
    expect(written.at(-1)).toEqual({ phoneme: 'n', lengthRule: 'gunne' });
  });

  it('allows a pause at a pause mark and a verse end, but not at the mark that forbids one', () => {
    const words = phonemizeText('لَا \u06D9 رَيْبَ \u06DB فِيهِ هُدًى');
    expect(words.map((word) => word.allowsPause)).toEqual([false, true, false, true]);
  });
});

describe('other spellings', () => {
  it.each([
    ['Uthmani', 'إِنَّآ أَعْطَيْنَٰكَ ٱلصَّلَوٰةَ ءَامَنُوا۟', 'إِنَّا أَعْطَيْنَاكَ الصَّلَاةَ آمَنُوا'],
    ['Uthmani idgam', 'يَكُن لَّهُۥ مِن شَىْءٍ', 'يَكُنْ لَهُ مِنْ شَيْءٍ'],
    ['Turkish print', 'اَلْحَمْدُ لِلّٰهِ الرَّح۪يمِ فِى الْاَرْضِ', 'الْحَمْدُ لِلَّهِ الرَّحِيمِ فِي الْأَرْضِ'],
    ['keyboard', 'لاَ إِلاَّ اللهُ، خَيْراً', 'لَا إِلَّا اللَّهُ خَيْرًا'],
  ])('reads %s spelling as the plain one', (_, text, plainText) => {
    expect(transcribe(text)).toBe(transcribe(plainText));
  });
});

describe('coverage', () => {
  it('gives every word of the Quran and the prayer catalog the syllables of Arabic', () => {
    const texts = [
      ...Array.from({ length: SURAH_COUNT }, (_, index) => getSurahText(index + 1)),
      ...listPrayers().map((prayer) => prayer.text),
    ];
    const irregular = texts
      .flatMap(phonemizeText)
      .map((word) => word.pronunciations[0]!.map((phone) => phone.phoneme))
      .filter((phonemes) => {
        const shape = phonemes
          .filter((phoneme) => phoneme !== 'Q')
          .map((phoneme) => (SHORT_VOWELS.has(phoneme) || LONG_VOWELS.has(phoneme) ? 'V' : 'C'));
        return !/^(?:CC?V)+C{0,2}$/u.test(shape.join(''));
      });
    // Only the letter name ayn, in كهيعص and عسق, makes a cluster of three consonants.
    expect(irregular.map((phonemes) => phonemes.join(' '))).toEqual([
      'k aa f h aa y aa ayn a y ng S AA d Q',
      'ayn a y ng s ii ng q AA f',
    ]);
  });

  it('gives each word of any text a pronunciation', () => {
    const arabicCharacter = fc.integer({ min: 0x600, max: 0x6ff }).map(String.fromCharCode);
    const commonCharacter = fc.constantFrom(...'الهنوىٱ \n\u064E\u064B\u0651\u0652\u0670\u06DF');
    const unit = fc.oneof(
      arabicCharacter,
      commonCharacter,
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
        const tokens = tokenizeText(text).flat();
        const hasPhones = listVariants(text).map(
          (variants) => variants.length > 0 && !variants.includes(''),
        );
        expect(hasPhones).toEqual(
          tokens.flatMap((token) => (token.wordIndex === null ? [] : true)),
        );
      }),
      { seed: 112, numRuns: 2000 },
    );
  });
});
