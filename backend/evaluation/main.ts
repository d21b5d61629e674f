import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadAcousticModel } from '../src/analysis/acoustics/acousticModel.js';
import { scoreAudio } from '../src/analysis/analyzeRecording.js';
import { decodeAudio } from '../src/analysis/audio/decodeAudio.js';
import { runCutTrials, runJoinedTrials, runNoiseTrials } from './audioTrials.js';
import { DEGRADED_CONDITIONS, UNCHANGED, type Condition } from './conditions.js';
import { groupConsecutiveVerses, readManifest, type Recording } from './corpus.js';
import { printFigures, type Outcome } from './figures.js';
import { findRegressions, selectQuickRecordings } from './quickCheck.js';
import { createRandom } from './random.js';
import { runTextTrials } from './textTrials.js';

const USAGE = 'Usage: npm run evaluate -- CORPUS_DIRECTORY [--quick | --validation]';
const NOISE_ROUND_COUNTS = { quick: 3, full: 20 };

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: 'boolean' }, validation: { type: 'boolean' } },
});
if (positionals.length !== 1 || (options.quick && options.validation)) {
  console.error(USAGE);
  process.exit(2);
}

// npm runs scripts in the package's directory and keeps the caller's in INIT_CWD.
const corpusDirectory = path.resolve(process.env.INIT_CWD ?? '', positionals[0]!);
const split = options.validation ? 'validation' : 'test';
const splitRecordings = readManifest(corpusDirectory).filter((item) => item.split === split);
const recordings = options.quick ? selectQuickRecordings(splitRecordings) : splitRecordings;
const texts = [...new Set(splitRecordings.map((recording) => recording.text))];
const model = await loadAcousticModel();

function getAudioPath(recording: Recording): string {
  return path.join(corpusDirectory, recording.path);
}

function addSpeakerKind(outcomes: Outcome[], recording: Recording): Outcome[] {
  return outcomes.map((outcome) => ({ ...outcome, speakerKind: recording.speaker_kind }));
}

async function evaluateCondition(condition: Condition): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const recording of recordings) {
    const random = createRandom(recording.path);
    const audio = await scoreAudio(model, await condition.loadSamples(getAudioPath(recording)));
    const textOutcomes = runTextTrials(recording, audio, texts, random);
    const cutOutcomes =
      condition === UNCHANGED ? await runCutTrials(model, audio, recording.text, random) : [];
    outcomes.push(...addSpeakerKind([...textOutcomes, ...cutOutcomes], recording));
  }
  return outcomes;
}

async function evaluateJoinedVerses(): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const verses of groupConsecutiveVerses(recordings)) {
    const samples = await Promise.all(verses.map((verse) => decodeAudio(getAudioPath(verse))));
    const text = verses.map((verse) => verse.text).join('\n');
    const random = createRandom(verses[0]!.path);
    outcomes.push(
      ...addSpeakerKind(await runJoinedTrials(model, samples, text, random), verses[0]!),
    );
  }
  return outcomes;
}

console.log(`${recordings.length} recordings of the ${split} split`);
const noiseRoundCount = NOISE_ROUND_COUNTS[options.quick ? 'quick' : 'full'];
const outcomes = [
  ...(await evaluateCondition(UNCHANGED)),
  ...(await evaluateJoinedVerses()),
  ...(await runNoiseTrials(model, texts, noiseRoundCount, createRandom(split))),
];
printFigures(UNCHANGED.title, outcomes);

if (options.quick) {
  const regressions = findRegressions(outcomes);
  console.log(`\n${regressions.length === 0 ? 'No regression.' : regressions.join('\n')}`);
  process.exitCode = regressions.length === 0 ? 0 : 1;
} else {
  for (const condition of DEGRADED_CONDITIONS) {
    printFigures(condition.title, await evaluateCondition(condition));
  }
}
