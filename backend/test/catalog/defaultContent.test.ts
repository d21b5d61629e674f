import { parseFile } from 'music-metadata';
import { describe, expect, it } from 'vitest';
import { findSyntheticAudioPath } from '../../dev/referenceAudio/syntheticAudio.js';
import { buildDefaultPlan } from '../../src/catalog/defaultPlan.js';
import { buildQuranItem } from '../../src/catalog/quranItem.js';
import { estimateDurationSec } from '../../src/catalog/recitationDuration.js';
import { STARTER_MATERIALS } from '../../src/catalog/starterMaterials.js';

const plan = buildDefaultPlan();
const allItems = plan.flatMap(({ items }) => items);

describe('buildDefaultPlan', () => {
  it('has the expected number of items in each of grades 1 to 12', () => {
    const expectedCounts = [4, 4, 4, 5, 6, 5, 4, 3, 5, 7, 6, 5];

    expect(plan.map(({ grade, items }) => [grade, items.length])).toEqual(
      expectedCounts.map((itemCount, index) => [index + 1, itemCount]),
    );
  });

  it("keeps a grade's items in plan order", () => {
    expect(plan[7]!.items.map(({ title }) => title)).toEqual([
      "Âyetü'l-Kürsî",
      'Kadir Suresi',
      'İnşirâh Suresi',
    ]);
  });

  it('has no item that needs more than 300 seconds', () => {
    expect(allItems.filter(({ text }) => estimateDurationSec(text) > 300)).toEqual([]);
  });

  it.each([
    [36, 83],
    [67, 30],
    [78, 40],
  ])('covers surah %i with its parts', (surahNumber, lastVerse) => {
    const parts = allItems.filter((item) => item.surahNumber === surahNumber);

    expect(parts.map(({ text }) => text).join('\n')).toBe(
      buildQuranItem({ surahNumber, firstVerse: 1, lastVerse }).text,
    );
  });
});

describe('STARTER_MATERIALS', () => {
  it('fills all seven categories', () => {
    expect(new Set(STARTER_MATERIALS.map(({ category }) => category)).size).toBe(7);
  });

  it.each(STARTER_MATERIALS.filter(({ category }) => category === 'hadith'))(
    'cites the collection of hadith $title',
    ({ body }) => {
      expect(body).toMatch(/^Kaynak: (Buhârî|Müslim), /m);
    },
  );
});

describe('findSyntheticAudioPath', () => {
  const demoItems = plan
    .filter(({ grade }) => [2, 5, 6].includes(grade))
    .flatMap(({ items }) => items);

  it.each(demoItems)('finds at least 3 seconds of audio for $title', async (item) => {
    const { format } = await parseFile(findSyntheticAudioPath(item)!);

    expect(format.duration).toBeGreaterThanOrEqual(3);
  });

  it('returns null for part of a surah that has audio only as a whole', () => {
    expect(
      findSyntheticAudioPath(buildQuranItem({ surahNumber: 112, firstVerse: 1, lastVerse: 2 })),
    ).toBeNull();
  });
});
