import fc from 'fast-check';

import {
  buildLoop,
  FIRST_STEP,
  getNextStep,
  getPauseDurationMs,
  type Loop,
  type LoopStep,
} from './loopSteps';

const verseRanges = [0, 1, 2, 3].map((index) => ({
  startMs: index * 1000,
  endMs: index * 1000 + 900,
}));

const loops = fc.record({
  segments: fc.subarray(verseRanges, { minLength: 1 }),
  repeatCount: fc.integer({ min: 1, max: 10 }),
  hasPauses: fc.boolean(),
});

function listSteps(loop: Loop): LoopStep[] {
  const steps = [];
  for (let step: LoopStep | null = FIRST_STEP; step; step = getNextStep(loop, step)) {
    steps.push(step);
  }
  return steps;
}

it('plays every segment in order, repeatCount times', () => {
  const property = fc.property(loops, (loop) => {
    const playedSegments = listSteps(loop)
      .filter(({ type }) => type === 'play')
      .map(({ segmentIndex }) => loop.segments[segmentIndex]);

    expect(playedSegments).toEqual(Array(loop.repeatCount).fill(loop.segments).flat());
  });
  fc.assert(property, { seed: 1 });
});

it('follows each segment with one pause if the loop has pauses', () => {
  const property = fc.property(loops, (loop) => {
    const playSteps = listSteps({ ...loop, hasPauses: false });

    expect(listSteps({ ...loop, hasPauses: true })).toEqual(
      playSteps.flatMap((step) => [step, { ...step, type: 'pause' }]),
    );
  });
  fc.assert(property, { seed: 1 });
});

it('does not end an endless loop', () => {
  const loop = { segments: verseRanges.slice(0, 1), repeatCount: Infinity, hasPauses: false };

  expect(getNextStep(loop, { ...FIRST_STEP, repetition: 1000 })?.repetition).toBe(1001);
});

it.each([
  ['afterVerse', verseRanges.slice(1, 3)],
  ['afterRange', [{ startMs: 1000, endMs: 2900 }]],
] as const)(
  'divides the range into segments for the pause mode %s',
  (pauseMode, expectedSegments) => {
    const settings = { firstVerseIndex: 1, lastVerseIndex: 2, repeatCount: 3, pauseMode };

    expect(buildLoop(settings, verseRanges).segments).toEqual(expectedSegments);
  },
);

it('lengthens the pause at a slower rate', () => {
  const segment = { startMs: 0, endMs: 3000 };

  expect([1, 0.75].map((rate) => getPauseDurationMs(segment, rate))).toEqual([4000, 5000]);
});
