import { resampleLevels } from './resampleLevels';

it('keeps the peak of each range when there are more levels than bars', () => {
  expect(resampleLevels([0.1, 0.9, 0.4, 0.2], 2)).toEqual([0.9, 0.4]);
});

it('repeats levels when there are more bars than levels', () => {
  expect(resampleLevels([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
});

it('returns silent bars without levels', () => {
  expect(resampleLevels([], 2)).toEqual([0, 0]);
});
