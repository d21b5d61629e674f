import { computeMean, computeMedian, computeSum } from '../statistics.js';
import { countFrames, type HeardWord, type Readings } from './findReadings.js';

/** A logistic regression for "this is another word". evaluation/fitVerifier.ts prints it. */
export const VERIFY = {
  bias: -6.3,
  phoneMismatch: 1.86,
  stepMismatch: 0.48,
  worstMismatch: -0.05,
  totalMismatch: -0.13,
  logPhoneCount: -0.56,
  logDurationRatio: -0.93,
  singleStepShare: 0.56,
  uncertainty: -0.71,
  neighborMismatch: 0.09,
  adjacentUnmatchedCount: 2.48,
  recordingMismatch: 0.92,
  unmatchedShare: 4.15,
  inverseWordCount: 2.74,
};

export type WordFeatures = typeof VERIFY;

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

  return readings.map(({ phones, startFrame, endFrame, uncertainty }, index) => {
    const mismatches = phoneMismatches[index]!;
    return {
      bias: 1,
      phoneMismatch: computeMean(mismatches),
      stepMismatch: -computeMean(phones.flatMap((phone) => phone.stepScores)),
      worstMismatch: Math.max(...mismatches),
      totalMismatch: Math.log1p(computeSum(mismatches)),
      logPhoneCount: Math.log(phones.length),
      logDurationRatio: logDurations[index]! - medianLogDuration,
      singleStepShare: computeMean(phones.map((phone) => 1 / phone.stepScores.length)),
      uncertainty,
      neighborMismatch:
        (phoneMismatches[index - 1]?.at(-1) ?? 0) + (phoneMismatches[index + 1]?.[0] ?? 0),
      adjacentUnmatchedCount:
        Number(unmatchedEdges.has(startFrame)) + Number(unmatchedEdges.has(endFrame)),
      recordingMismatch,
      unmatchedShare: unmatchedFrameCount / speechFrameCount,
      inverseWordCount: 1 / readings.length,
    };
  });
}

function computeLogOdds(features: WordFeatures): number {
  const names = Object.keys(VERIFY) as (keyof WordFeatures)[];
  return computeSum(names.map((name) => VERIFY[name] * features[name]));
}

/** Returns the readings that sound like their word. The search alone accepts a similar one. */
export function verifyWords(candidates: Readings): HeardWord[] {
  const logOdds = extractFeatures(candidates).map(computeLogOdds);
  return candidates.readings.filter((_, index) => logOdds[index]! < 0);
}
