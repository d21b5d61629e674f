/**
 * Fits the weights of verifyWords.ts on the validation split and prints them.
 * Usage: npx tsx evaluation/fitVerifier.ts CORPUS_DIRECTORY
 */
import path from 'node:path';
import { loadAcousticModel } from '../src/analysis/acoustics/acousticModel.js';
import { findReadings } from '../src/analysis/alignment/findReadings.js';
import { extractFeatures, type WordFeatures } from '../src/analysis/alignment/verifyWords.js';
import { scoreAudio } from '../src/analysis/analyzeRecording.js';
import { decodeAudio } from '../src/analysis/audio/decodeAudio.js';
import { phonemizeText } from '../src/analysis/phonetics/phonemizeText.js';
import { readManifest } from './corpus.js';
import { createRandom } from './random.js';
import { drawTextEdits } from './textTrials.js';

const L2_PENALTY = 1.5;
const SWEEP_COUNT = 2000;

interface Example {
  features: WordFeatures;
  isOtherWord: boolean;
}

async function collectExamples(corpusDirectory: string): Promise<Example[]> {
  const model = await loadAcousticModel();
  const recordings = readManifest(corpusDirectory).filter(({ split }) => split === 'validation');
  const texts = [...new Set(recordings.map(({ text }) => text))];
  const examples: Example[] = [];
  for (const recording of recordings) {
    const samples = await decodeAudio(path.join(corpusDirectory, recording.path));
    const { observations } = await scoreAudio(model, samples);
    const addExamples = (text: string, isOtherWord: boolean, wordIndexes?: number[]): void => {
      const candidates = findReadings(phonemizeText(text), observations);
      for (const [index, features] of extractFeatures(candidates).entries()) {
        const { wordIndex } = candidates.readings[index]!;
        if (wordIndexes?.includes(wordIndex) ?? true) examples.push({ features, isOtherWord });
      }
    };
    addExamples(recording.text, false);
    const trials = drawTextEdits(recording.text, texts, createRandom(recording.path));
    addExamples(trials[0]!.otherText, true);
    for (const edits of trials) {
      addExamples(edits.withInsertedWord, true, [edits.wordIndex]);
      addExamples(edits.withReplacedWord, true, [edits.wordIndex]);
      // The words around an added word are correct, though unmatched speech adjoins them.
      addExamples(edits.withRemovedWord, false, [edits.wordIndex - 1, edits.wordIndex]);
    }
  }
  return examples;
}

/** Coordinate descent. Each step uses the bound of 1/4 on the logistic function's slope. */
function fitLogisticRegression(examples: Example[]): Record<string, number> {
  const names = Object.keys(examples[0]!.features) as (keyof WordFeatures)[];
  const columns = names.map((name) => examples.map(({ features }) => features[name]));
  const weights = names.map(() => 0);
  const logOdds = examples.map(() => 0);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (const [columnIndex, column] of columns.entries()) {
      const penalty = names[columnIndex] === 'bias' ? 0 : L2_PENALTY;
      let gradient = penalty * weights[columnIndex]!;
      let curvature = penalty;
      column.forEach((value, index) => {
        const probability = 1 / (1 + Math.exp(-logOdds[index]!));
        gradient += (probability - Number(examples[index]!.isOtherWord)) * value;
        curvature += (value * value) / 4;
      });
      const change = -gradient / curvature;
      weights[columnIndex]! += change;
      column.forEach((value, index) => (logOdds[index]! += change * value));
    }
  }
  return Object.fromEntries(names.map((name, index) => [name, Number(weights[index]!.toFixed(2))]));
}

console.log(fitLogisticRegression(await collectExamples(process.argv[2] ?? '')));
