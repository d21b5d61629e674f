import { describe, expect, it } from 'vitest';
import { NOISE_GENERATORS } from '../../evaluation/noise.js';
import { createRandom } from '../../evaluation/random.js';
import { loadAcousticModel } from '../../src/analysis/acoustics/acousticModel.js';
import { analyzeRecording, scoreAudio } from '../../src/analysis/analyzeRecording.js';
import { assessRecitation, type Assessment } from '../../src/analysis/assessRecitation.js';
import { decodeAudio } from '../../src/analysis/audio/decodeAudio.js';
import { concatenateSamples, SAMPLE_RATE } from '../../src/analysis/audio/samples.js';
import { buildPrayerItem } from '../../src/catalog/prayers.js';
import { getFixturePath, getSurahText, writeTemporaryFile } from './support.js';

const IHLAS = getSurahText(112);
const model = await loadAcousticModel();
const ihlasSamples = await decodeAudio(getFixturePath('ihlas.m4a'));
const complete = await assessPieces([ihlasSamples]);

async function assessPieces(pieces: Float32Array[], text = IHLAS): Promise<Assessment> {
  return assessRecitation(await scoreAudio(model, concatenateSamples(pieces)), text);
}

/** Returns the audio of İhlâs from the start of one word to the start of another, or to its end. */
function sliceWords(startIndex: number, endIndex?: number): Float32Array {
  const getOffset = (index: number) => (complete.wordTimings[index]!.startMs * SAMPLE_RATE) / 1000;
  return ihlasSamples.subarray(getOffset(startIndex), endIndex && getOffset(endIndex));
}

function createSilence(seconds: number): Float32Array {
  return new Float32Array(seconds * SAMPLE_RATE);
}

function listWordErrors({ errors }: Assessment): string[] {
  return errors
    .filter(({ type }) => type === 'missedWord' || type === 'addedWord')
    .map(({ note, wordIndex }) => `${note} ${wordIndex}`);
}

function expectEveryWordCorrect(assessment: Assessment): void {
  expect(listWordErrors(assessment)).toEqual([]);
  expect(assessment.score).toBeGreaterThanOrEqual(90);
}

describe('a correct recitation', () => {
  it.each([
    ['ihlas.m4a', IHLAS],
    ['kevser.mp3', getSurahText(108)],
    ['euzu-besmele.opus', buildPrayerItem('euzu-besmele').text],
  ])('passes from %s', async (fileName, text) => {
    expectEveryWordCorrect(
      await analyzeRecording(model, { audioPath: getFixturePath(fileName), text }),
    );
  });

  it('has a timing per word, in order and without overlap', () => {
    const times = complete.wordTimings.flatMap(({ startMs, endMs }) => [startMs, endMs]);
    expect(complete.wordTimings.map((timing) => timing.wordIndex)).toEqual([...Array(15).keys()]);
    expect(times).toEqual(times.toSorted((first, second) => first - second));
  });

  it('is found between long silences', async () => {
    const assessment = await assessPieces([createSilence(25), ihlasSamples, createSilence(25)]);
    expectEveryWordCorrect(assessment);
    expect(assessment.wordTimings[0]!.startMs / 1000).toBeCloseTo(25, 0);
  });

  it('loses nothing for Eûzü, Besmele, Âmin and Sadakallah', async () => {
    const opening = await decodeAudio(getFixturePath('euzu-besmele.opus'));
    const closing = await decodeAudio(getFixturePath('amin-sadakallah.opus'));
    expect((await assessPieces([opening, ihlasSamples, closing])).score).toBe(complete.score);
  });

  it('loses nothing for going back after a breath', async () => {
    const assessment = await assessPieces([sliceWords(0, 13), createSilence(1), sliceWords(11)]);
    expect(assessment.score).toBe(complete.score);
  });
});

describe('a recitation with a mistake', () => {
  it('marks a word that is cut out', async () => {
    const assessment = await assessPieces([sliceWords(0, 13), sliceWords(14)]);
    expect(listWordErrors(assessment)).toEqual(['wordNotHeard 13']);
  });

  it('fails with a verse cut out, and marks that verse', async () => {
    const assessment = await assessPieces([sliceWords(0, 4), sliceWords(6)]);
    expect(listWordErrors(assessment)).toEqual(['wordNotHeard 4', 'wordNotHeard 5']);
    expect(assessment.score).toBeLessThan(70);
  });

  it('fails with two verses swapped', async () => {
    const pieces = [sliceWords(0, 4), sliceWords(6, 10), sliceWords(4, 6), sliceWords(10)];
    expect((await assessPieces(pieces)).score).toBeLessThan(70);
  });

  it('marks a word that was replaced by another', async () => {
    const assessment = await assessPieces([ihlasSamples], IHLAS.replace('كُفُوًا', 'شَرِيكٌ'));
    expect(listWordErrors(assessment)).toEqual(['wordSoundedDifferent 13']);
  });

  it('marks an added word with the index of the word after it', async () => {
    const assessment = await assessPieces([ihlasSamples], IHLAS.replace('كُفُوًا', ''));
    expect(listWordErrors(assessment)).toEqual(['extraWord 13']);
  });

  it('scores another passage near zero', async () => {
    expect((await assessPieces([ihlasSamples], getSurahText(105))).score).toBeLessThan(20);
  });
});

describe('a recording without a recitation', () => {
  it.each(Object.entries(NOISE_GENERATORS))('gets no score for %s', async (name, generateNoise) => {
    const assessment = await assessPieces([generateNoise(5 * SAMPLE_RATE, createRandom(name))]);
    expect(assessment).toMatchObject({ score: null, failureReason: 'noSpeech', errors: [] });
  });

  it.each([10, 400])('gets no score for a clip of %d samples', async (sampleCount) => {
    const assessment = await assessPieces([sliceWords(1).subarray(0, sampleCount)]);
    expect(assessment.failureReason).toBe('noSpeech');
  });

  it('gets no score when the file is not audio', async () => {
    const result = await analyzeRecording(model, {
      audioPath: writeTemporaryFile('text'),
      text: IHLAS,
    });
    expect(result).toMatchObject({ score: null, failureReason: 'unreadableAudio' });
  });
});
