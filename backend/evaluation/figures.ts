import type { Recording } from './corpus.js';

export const PASSING_SCORE = 70;

type SpeakerKind = Recording['speaker_kind'];

interface Figure {
  label: string;
  comparison: '>=' | '<=';
  /** Percent, for professionals and amateurs. */
  targets: [number, number];
}

function defineFigure(
  label: string,
  comparison: '>=' | '<=',
  ...targets: [number, number]
): Figure {
  return { label, comparison, targets };
}

const FIGURES = {
  skippedWordFound: defineFigure('Skipped word found', '>=', 98, 93),
  substitutedWordFound: defineFigure('Substituted word found', '>=', 91, 84),
  addedWordFound: defineFigure('Added word found', '>=', 75, 75),
  falseMissedWord: defineFigure('Correct word called missed', '<=', 0.3, 1.2),
  falseAddedWord: defineFigure('False added word, per word', '<=', 0.5, 1.2),
  correctPasses: defineFigure('Correct recitation passes', '>=', 100, 97),
  wrongPassageFails: defineFigure('Wrong passage fails', '>=', 100, 99),
  skippedVersePasses: defineFigure('Skipped verse passes', '<=', 0, 0),
  shortenedSoundNoted: defineFigure('Madd or gunne cut to a third is noted', '>=', 80, 80),
  untouchedSoundNoted: defineFigure('Untouched madd or gunne is noted', '<=', 5, 5),
  cutWordFound: defineFigure('Word cut from the audio found', '>=', 98, 93),
  joinedSurahPasses: defineFigure('Surah joined from verse files passes', '>=', 100, 97),
  cutVersePasses: defineFigure('Verse cut from the audio passes', '<=', 0, 0),
  noisePasses: defineFigure('Silence or noise passes', '<=', 0, 0),
  noiseScored: defineFigure('Silence or noise gets a score', '<=', 0, 0),
};

export type FigureName = keyof typeof FIGURES;

/** `count` of `total` trials had the outcome that the figure's label names. */
export interface Outcome {
  figure: FigureName;
  count: number;
  total: number;
  /** Undefined for trials without speech. */
  speakerKind?: SpeakerKind;
}

export function createOutcome(figure: FigureName, hasOccurred: boolean): Outcome {
  return { figure, count: Number(hasOccurred), total: 1 };
}

export function sumOutcomes(outcomes: Outcome[], figure: FigureName): Outcome {
  return outcomes
    .filter((outcome) => outcome.figure === figure)
    .reduce(
      (sum, { count, total }) => ({ figure, count: sum.count + count, total: sum.total + total }),
      {
        figure,
        count: 0,
        total: 0,
      },
    );
}

function formatOutcome({ figure, count, total }: Outcome, speakerKind?: SpeakerKind): string {
  const { label, comparison, targets } = FIGURES[figure];
  const percent = (100 * count) / total;
  const target = targets[speakerKind === 'amateur' ? 1 : 0];
  const isMet = comparison === '>=' ? percent >= target : percent <= target;
  return [
    label.padEnd(38),
    (speakerKind ?? '').padEnd(12),
    `${count}/${total}`.padStart(10),
    `${percent.toFixed(2)}%`.padStart(8),
    ` target ${comparison} ${target}%`.padEnd(16),
    isMet ? 'met' : 'missed',
  ].join(' ');
}

/** Prints a line per figure and kind of speaker that has trials. */
export function printFigures(title: string, outcomes: Outcome[]): void {
  console.log(`\n# ${title}`);
  for (const figure of Object.keys(FIGURES) as FigureName[]) {
    for (const speakerKind of ['professional', 'amateur', undefined] as const) {
      const sum = sumOutcomes(
        outcomes.filter((outcome) => outcome.speakerKind === speakerKind),
        figure,
      );
      if (sum.total > 0) console.log(formatOutcome(sum, speakerKind));
    }
  }
}
