import type { Recording } from './corpus.js';
import { sumOutcomes, type FigureName, type Outcome } from './figures.js';

const PRAYER_SURAH_NUMBER = 0;
const FIRST_QUICK_SURAH_NUMBER = 113;

/**
 * The percent range that each figure of the quick run must stay in, over all speakers. The
 * ranges leave a few trials of margin around the committed model's figures, for other CPUs.
 */
const ACCEPTED_PERCENTS: Record<FigureName, [min: number, max: number]> = {
  skippedWordFound: [96, 100],
  substitutedWordFound: [89, 100],
  addedWordFound: [78, 100],
  falseMissedWord: [0, 3],
  falseAddedWord: [0, 2.3],
  correctPasses: [96, 100],
  wrongPassageFails: [99, 100],
  skippedVersePasses: [0, 0],
  shortenedSoundNoted: [74, 100],
  untouchedSoundNoted: [0, 12],
  cutWordFound: [93, 100],
  joinedSurahPasses: [100, 100],
  cutVersePasses: [0, 0],
  noisePasses: [0, 0],
  noiseScored: [0, 0],
};

/** Every amateur, and the prayers and last surahs of the professionals, without the lessons. */
export function selectQuickRecordings(recordings: Recording[]): Recording[] {
  return recordings.filter(({ speaker_kind, surah, label }) => {
    const isShortItem = surah === PRAYER_SURAH_NUMBER || surah >= FIRST_QUICK_SURAH_NUMBER;
    return speaker_kind === 'amateur' || (isShortItem && label !== 'lesson recording');
  });
}

/** Returns a message per figure outside its range. A figure without trials is outside it. */
export function findRegressions(outcomes: Outcome[]): string[] {
  return Object.entries(ACCEPTED_PERCENTS).flatMap(([figure, [min, max]]) => {
    const { count, total } = sumOutcomes(outcomes, figure as FigureName);
    const percent = (100 * count) / total;
    if (percent >= min && percent <= max) return [];
    return `Regression: ${figure} is ${count}/${total}, expected ${min}% to ${max}%`;
  });
}
