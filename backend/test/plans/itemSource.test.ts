import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listPrayers } from '../../src/catalog/prayers.js';
import { getSurah } from '../../src/catalog/surahs.js';
import { buildItemContent, itemSourceSchema } from '../../src/services/planEditing/itemSource.js';
import { previewVerseRange } from '../../src/services/planEditing/readCatalog.js';

function buildTypedContent(fields) {
  return buildItemContent(
    itemSourceSchema.parse({ type: 'typed', title: 'Dua', text: 'رَبِّ يَسِّرْ', ...fields }),
  );
}

it('rebuilds every catalog prayer unchanged from the edit form', () => {
  expect(listPrayers().map(buildTypedContent)).toEqual(listPrayers());
});

it('drops blank lines, so that the reading stays aligned with the text', () => {
  const content = buildTypedContent({
    text: '\nرَبِّ  يَسِّرْ\r\n\r\nوَلَا تُعَسِّرْ ',
    transliteration: 'Rabbi yessir\nve lâ tüassir\n',
  });

  expect(content).toMatchObject({
    text: 'رَبِّ يَسِّرْ\nوَلَا تُعَسِّرْ',
    transliteration: 'Rabbi yessir\nve lâ tüassir',
  });
});

it('uses the Turkish meaning when the English one is empty', () => {
  const { meaning } = buildTypedContent({ meaning: { tr: 'Kolaylaştır', en: '' } });

  expect(meaning).toEqual({ tr: 'Kolaylaştır', en: 'Kolaylaştır' });
});

it('accepts every part that a preview offers', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 114 }), fc.nat(), (surahNumber, offset) => {
      const lastVerse = getSurah(surahNumber).verseCount;
      const { parts } = previewVerseRange({
        surahNumber,
        firstVerse: 1 + (offset % lastVerse),
        lastVerse,
      });

      for (const { title, ...range } of parts) {
        expect(buildItemContent({ type: 'quran', ...range }).title).toBe(title);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
