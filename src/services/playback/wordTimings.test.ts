import fc from 'fast-check';

import { verses, wordTimings } from '../../../test/recitationFixtures';
import { toWordRange } from '../../utils/verses';
import {
  findVerseIndexAt,
  findWordIndexAt,
  findWordsTimeRange,
  listVerseTimeRanges,
} from './wordTimings';

it('pads the time range of a word that was heard', () => {
  expect(findWordsTimeRange(wordTimings, toWordRange([4]))).toEqual({ startMs: 4240, endMs: 4860 });
});

it('spans the neighbours of a word that was not heard', () => {
  const timings = wordTimings.filter(({ wordIndex }) => wordIndex !== 4);

  expect(findWordsTimeRange(timings, toWordRange([4]))).toEqual({ startMs: 3240, endMs: 5860 });
});

it('has no verse ranges without timings', () => {
  expect(listVerseTimeRanges([], verses)).toEqual([]);
});

it('finds no word in the gap between two words', () => {
  expect([2500, 3000].map((positionMs) => findWordIndexAt(wordTimings, positionMs))).toEqual([
    2,
    null,
  ]);
});

it("maps both ends of a verse's range back to that verse, however short the gaps", () => {
  const gaps = fc.array(fc.nat(700), {
    minLength: wordTimings.length,
    maxLength: wordTimings.length,
  });
  const property = fc.property(gaps, (gapsMs) => {
    const timings = wordTimings.map((timing, index) => ({
      ...timing,
      endMs: timing.startMs + 1000 - gapsMs[index]!,
    }));
    const ranges = listVerseTimeRanges(timings, verses);
    const boundaries = ranges.flatMap(({ startMs, endMs }) => [startMs, endMs]);

    expect(boundaries.map((positionMs) => findVerseIndexAt(ranges, positionMs))).toEqual([
      0, 0, 1, 1, 2, 2,
    ]);
  });
  fc.assert(property, { seed: 1 });
});
