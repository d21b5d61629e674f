import { LONG_VOWELS } from '../phonetics/phonemes.js';
import { computeMean, computeMedian, computeSum } from '../statistics.js';
import type { AlignedPhone } from './alignPhones.js';
import { countFrames, type HeardWord, type Readings } from './findReadings.js';

/** The typical log duration of a phone, relative to the recording's median word. */
const TYPICAL_LOG_DURATIONS = { held: 0.7, short: -0.15 };
/** A phone counts as absent when its best step lies this many nats below another state. */
const ABSENT_PHONE_MISMATCH = 1;

interface FitFeatures {
  mismatchToChanceRatio: number;
  mismatchBeyondGarbage: number;
  totalAbsence: number;
  absentPhoneShare: number;
}

interface LengthFeatures {
  logPhoneCount: number;
  inversePhoneCount: number;
  logDurationRatio: number;
  durationDeviation: number;
}

export interface WordFeatures extends FitFeatures, LengthFeatures {
  bias: 1;
  adjacentUnmatchedLength: number;
  recordingAbsence: number;
  unmatchedShare: number;
}

/** Returns the mismatch of each phone's best step, which is 0 if the phone was heard at all. */
function listAbsences({ phones }: HeardWord): number[] {
  return phones.map((phone) => -Math.max(...phone.stepScores));
}

function computeLogDuration(phone: AlignedPhone): number {
  return Math.log(countFrames(phone));
}

function describeFit(reading: HeardWord): FitFeatures {
  const { phones, chanceScore, garbageScore } = reading;
  const phoneScore = computeMean(phones.map((phone) => computeMean(phone.stepScores)));
  const stepScores = phones.flatMap((phone) => phone.stepScores);
  const absences = listAbsences(reading);
  return {
    mismatchToChanceRatio: phoneScore / chanceScore,
    mismatchBeyondGarbage: (garbageScore - computeMean(stepScores)) * Math.sqrt(stepScores.length),
    totalAbsence: computeSum(absences),
    absentPhoneShare: computeMean(absences.map((value) => Number(value > ABSENT_PHONE_MISMATCH))),
  };
}

function describeLength({ phones }: HeardWord, medianLogDuration: number): LengthFeatures {
  const squaredDeviations = phones.map((phone) => {
    const isHeld = LONG_VOWELS.has(phone.phoneme) || phone.lengthRule === 'gunne';
    const typical = medianLogDuration + TYPICAL_LOG_DURATIONS[isHeld ? 'held' : 'short'];
    return (computeLogDuration(phone) - typical) ** 2;
  });
  return {
    logPhoneCount: Math.log(phones.length),
    inversePhoneCount: 1 / phones.length,
    logDurationRatio: computeMean(phones.map(computeLogDuration)) - medianLogDuration,
    durationDeviation: computeMean(squaredDeviations),
  };
}

/** Describes how well each reading fits, by itself and beside the rest of the recording. */
export function extractFeatures({ readings, unmatchedSpeech }: Readings): WordFeatures[] {
  const medianLogDuration = computeMedian(
    readings.map(({ phones }) => computeMean(phones.map(computeLogDuration))),
  );
  const meanAbsences = readings.map((reading) => computeMean(listAbsences(reading)));
  const absenceSum = computeSum(meanAbsences);
  const unmatchedFrameCount = computeSum(unmatchedSpeech.map(countFrames));
  const speechFrameCount = unmatchedFrameCount + computeSum(readings.map(countFrames));

  return readings.map((reading, index) => {
    const adjacentSpeech = unmatchedSpeech.filter(
      (range) => range.endFrame === reading.startFrame || range.startFrame === reading.endFrame,
    );
    return {
      bias: 1,
      ...describeFit(reading),
      ...describeLength(reading, medianLogDuration),
      adjacentUnmatchedLength: Math.log1p(
        computeSum(adjacentSpeech.map(countFrames)) / countFrames(reading),
      ),
      recordingAbsence:
        readings.length > 1
          ? (absenceSum - meanAbsences[index]!) / (readings.length - 1)
          : absenceSum,
      unmatchedShare: unmatchedFrameCount / speechFrameCount,
    };
  });
}
