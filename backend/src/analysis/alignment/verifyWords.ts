import { computeMean, computeMedian, computeSum } from '../statistics.js';
import { countFrames, type HeardWord, type Readings } from './findReadings.js';

/** A logistic regression for "this is another word". evaluation/fitVerifier.ts prints it. */
const WEIGHTS = {
  bias: -4.75,
  phoneMismatch: 1.2,
  stepMismatch: 0.39,
  logPhoneCount: -1.18,
  logDurationRatio: -0.81,
  meanInverseStepCount: 1.03,
  adjacentUnmatchedCount: 0.66,
  recordingMismatch: 1.08,
  unmatchedShare: 5.13,
  inverseWordCount: 1.07,
};

/** Above 0, because calling a correct word wrong is the worse error. Tuned on validation. */
const REJECTION_LOG_ODDS = 0.7;

export type WordFeatures = typeof WEIGHTS;

function listPhoneMismatches(word: HeardWord): number[] {
  return word.phones.map((phone) => -computeMean(phone.stepScores));
}

/** Describes how well each reading fits, by itself and beside the rest of the recording. */
export function extractFeatures({ readings, unmatchedSpeech }: Readings): WordFeatures[] {
  const phoneMismatches = readings.map(listPhoneMismatches);
  const recordingMismatch = computeMedian(phoneMismatches.map(computeMean));
  const logDurations = readings.map(({ phones }) =>
    computeMean(phones.map((phone) => Math.log(countFrames(phone)))),
  );
  const medianLogDuration = computeMedian(logDurations);
  const unmatchedFrameCount = computeSum(unmatchedSpeech.map(countFrames));
  const speechFrameCount = unmatchedFrameCount + computeSum(readings.map(countFrames));
  const unmatchedEdges = new Set(
    unmatchedSpeech.flatMap((range) => [range.startFrame, range.endFrame]),
  );

  return readings.map(({ phones, startFrame, endFrame }, index) => {
    const mismatches = phoneMismatches[index]!;
    return {
      bias: 1,
      phoneMismatch: computeMean(mismatches),
      stepMismatch: -computeMean(phones.flatMap((phone) => phone.stepScores)),
      logPhoneCount: Math.log(phones.length),
      logDurationRatio: logDurations[index]! - medianLogDuration,
      meanInverseStepCount: computeMean(phones.map((phone) => 1 / phone.stepScores.length)),
      adjacentUnmatchedCount:
        Number(unmatchedEdges.has(startFrame)) + Number(unmatchedEdges.has(endFrame)),
      recordingMismatch,
      unmatchedShare: unmatchedFrameCount / speechFrameCount,
      inverseWordCount: 1 / readings.length,
    };
  });
}

function computeLogOdds(features: WordFeatures): number {
  const names = Object.keys(WEIGHTS) as (keyof WordFeatures)[];
  return computeSum(names.map((name) => WEIGHTS[name] * features[name]));
}

/** Returns the readings that sound like their word. The search alone accepts a similar one. */
export function verifyWords(candidates: Readings): HeardWord[] {
  const logOdds = extractFeatures(candidates).map(computeLogOdds);
  return candidates.readings.filter((_, index) => logOdds[index]! < REJECTION_LOG_ODDS);
}
