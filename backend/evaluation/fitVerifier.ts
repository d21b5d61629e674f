/**
 * Fits the weights of verifyWords.ts on the validation split and prints them.
 * Usage: npx tsx evaluation/fitVerifier.ts CORPUS_DIRECTORY
 */
import path from 'node:path';
import { loadAcousticModel } from '../src/analysis/acoustics/acousticModel.js';
import type { Observations } from '../src/analysis/acoustics/buildObservations.js';
import { extractFeatures, type WordFeatures } from '../src/analysis/alignment/extractFeatures.js';
import { findReadings } from '../src/analysis/alignment/findReadings.js';
import { scoreAudio } from '../src/analysis/analyzeRecording.js';
import { phonemizeText } from '../src/analysis/phonetics/phonemizeText.js';
import { PINK_NOISE, RAISED_PITCH, UNCHANGED } from './conditions.js';
import { readManifest } from './corpus.js';
import { fitLogisticRegression } from './fitLogisticRegression.js';
import { createRandom } from './random.js';
import { drawTextEdits, listWords, type TextEdits } from './textTrials.js';

/** How often the edits of a recording are drawn, per condition. */
const EDIT_ROUND_COUNT = 2;

interface Example {
  features: WordFeatures;
  isOtherWord: boolean;
}

function listExamples(observations: Observations, text: string, trials: TextEdits[]): Example[] {
  /** `getLabel` returns whether a word is another one, or null to leave it out. */
  function labelWords(
    editedText: string,
    getLabel: (wordIndex: number) => boolean | null,
  ): Example[] {
    const candidates = findReadings(phonemizeText(editedText), observations);
    return extractFeatures(candidates).flatMap((features, index) => {
      const isOtherWord = getLabel(candidates.readings[index]!.wordIndex);
      return isOtherWord === null ? [] : { features, isOtherWord };
    });
  }

  // The words around a mistake are correct, though a gap or unmatched speech adjoins them.
  function labelEdits({ wordIndex, ...edits }: TextEdits): Example[] {
    const labelForeignWord = (index: number): boolean | null =>
      Math.abs(index - wordIndex) <= 1 ? index === wordIndex : null;
    return [
      ...labelWords(edits.withInsertedWord, labelForeignWord),
      ...labelWords(edits.withReplacedWord, labelForeignWord),
      ...labelWords(edits.withRemovedWord, (index) =>
        index === wordIndex - 1 || index === wordIndex ? false : null,
      ),
    ];
  }

  const { otherText } = trials[0]!;
  const wordCount = listWords(text).length;
  return [
    ...labelWords(text, () => false),
    ...labelWords(otherText, () => true),
    // The reciter stops early.
    ...labelWords(`${text}\n${otherText}`, (index) => index >= wordCount),
    ...trials.flatMap(labelEdits),
  ];
}

async function collectExamples(corpusDirectory: string): Promise<Example[]> {
  const model = await loadAcousticModel();
  const recordings = readManifest(corpusDirectory).filter(({ split }) => split === 'validation');
  const texts = [...new Set(recordings.map(({ text }) => text))];
  const examples: Example[] = [];
  for (const recording of recordings) {
    const random = createRandom(recording.path);
    for (const condition of [UNCHANGED, RAISED_PITCH, PINK_NOISE]) {
      const samples = await condition.loadSamples(path.join(corpusDirectory, recording.path));
      const { observations } = await scoreAudio(model, samples);
      const trials = Array.from({ length: EDIT_ROUND_COUNT }, () =>
        drawTextEdits(recording.text, texts, random),
      ).flat();
      examples.push(...listExamples(observations, recording.text, trials));
    }
  }
  return examples;
}

const examples = await collectExamples(process.argv[2] ?? '');
const names = Object.keys(examples[0]!.features) as (keyof WordFeatures)[];
const weights = fitLogisticRegression(
  examples.map(({ features, isOtherWord }) => ({
    values: names.map((name) => features[name]),
    isPositive: isOtherWord,
  })),
);
console.log(
  Object.fromEntries(names.map((name, index) => [name, Number(weights[index]!.toFixed(3))])),
);
