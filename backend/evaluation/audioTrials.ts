import type { AcousticModel } from '../src/analysis/acoustics/acousticModel.js';
import { FRAME_SAMPLE_COUNT } from '../src/analysis/acoustics/frames.js';
import { alignRecitation } from '../src/analysis/alignment/alignRecitation.js';
import { countFrames, type FrameRange } from '../src/analysis/alignment/findReadings.js';
import { scoreAudio } from '../src/analysis/analyzeRecording.js';
import { assessRecitation, type ScoredAudio } from '../src/analysis/assessRecitation.js';
import { concatenateSamples, SAMPLE_RATE } from '../src/analysis/audio/samples.js';
import { listHeldSounds } from '../src/analysis/feedback/findLengthNotes.js';
import { phonemizeText } from '../src/analysis/phonetics/phonemizeText.js';
import { createOutcome, type Outcome } from './figures.js';
import { NOISE_GENERATORS } from './noise.js';
import { drawIndex, drawItem, type Random } from './random.js';
import { hasError, isPassing } from './textTrials.js';

const OBLIGATORY_RULES = new Set(['muttasil', 'lazim', 'gunne']);
const MIN_WORD_COUNT_FOR_CUT = 3;

function cutFrames(samples: Float32Array, { startFrame, endFrame }: FrameRange): Float32Array {
  return concatenateSamples([
    samples.subarray(0, Math.round(startFrame * FRAME_SAMPLE_COUNT)),
    samples.subarray(Math.round(endFrame * FRAME_SAMPLE_COUNT)),
  ]);
}

/** Cuts one word, and the middle two thirds of one madd or gunne, where the analyzer hears them. */
export async function runCutTrials(
  model: AcousticModel,
  audio: ScoredAudio,
  text: string,
  random: Random,
): Promise<Outcome[]> {
  const assessWithout = async (range: FrameRange) =>
    assessRecitation(await scoreAudio(model, cutFrames(audio.samples, range)), text);
  const { heardWords } = alignRecitation(phonemizeText(text), audio.observations);
  const heldSounds = listHeldSounds(heardWords).filter((sound) => OBLIGATORY_RULES.has(sound.rule));
  const outcomes: Outcome[] = [];

  if (heardWords.length >= MIN_WORD_COUNT_FOR_CUT) {
    const word = drawItem(random, heardWords);
    const assessment = await assessWithout(word);
    outcomes.push(
      createOutcome('cutWordFound', hasError(assessment, 'missedWord', word.wordIndex)),
    );
  }
  if (heldSounds.length > 0) {
    const sound = drawItem(random, heldSounds);
    const margin = countFrames(sound) / 6;
    const assessment = await assessWithout({
      startFrame: sound.startFrame + margin,
      endFrame: sound.endFrame - margin,
    });
    const notes = assessRecitation(audio, text).errors.filter((error) => error.type === 'tajweed');
    outcomes.push(
      createOutcome('shortenedSoundNoted', hasError(assessment, 'tajweed', sound.wordIndex)),
      {
        figure: 'untouchedSoundNoted',
        count: notes.length,
        total: heldSounds.length,
      },
    );
  }
  return outcomes;
}

/** Joins the recordings of consecutive verses, first all of them and then all but one. */
export async function runJoinedTrials(
  model: AcousticModel,
  verseSamples: Float32Array[],
  text: string,
  random: Random,
): Promise<Outcome[]> {
  const isJoinedPassing = async (chunks: Float32Array[]) =>
    isPassing(assessRecitation(await scoreAudio(model, concatenateSamples(chunks)), text));
  const withoutOneVerse = verseSamples.toSpliced(drawIndex(random, verseSamples.length), 1);
  return [
    createOutcome('joinedSurahPasses', await isJoinedPassing(verseSamples)),
    createOutcome('cutVersePasses', await isJoinedPassing(withoutOneVerse)),
  ];
}

/** Submits 3 to 15 s of each kind of noise, `roundCount` times, for a text of `texts`. */
export async function runNoiseTrials(
  model: AcousticModel,
  texts: string[],
  roundCount: number,
  random: Random,
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (let round = 0; round < roundCount; round++) {
    for (const generateNoise of Object.values(NOISE_GENERATORS)) {
      const samples = generateNoise(Math.round((3 + 12 * random()) * SAMPLE_RATE), random);
      const assessment = assessRecitation(
        await scoreAudio(model, samples),
        drawItem(random, texts),
      );
      outcomes.push(
        createOutcome('noisePasses', isPassing(assessment)),
        createOutcome('noiseScored', assessment.score !== null),
      );
    }
  }
  return outcomes;
}
