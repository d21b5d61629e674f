import { FRAME_MS, FRAME_SAMPLE_COUNT } from '../acoustics/frames.js';
import { countFrames, type HeardWord } from '../alignment/findReadings.js';
import type { Prosody } from '../analyzer.js';
import { estimatePitch } from '../audio/estimatePitch.js';
import { isVowel } from '../phonetics/phonemes.js';
import { computeMedian } from '../statistics.js';

const MEASURED_VOWEL_COUNT = 3;
/** A word further than this many semitones from the median is taken for an octave error. */
const MAX_PITCH_OFFSET = 10;

/** Returns the median pitch in semitones at the centers of the word's longest vowels. */
function measureWordPitch(word: HeardWord, samples: Float32Array): number | null {
  const frequencies = word.phones
    .filter(({ phoneme }) => isVowel(phoneme))
    .sort((first, second) => countFrames(second) - countFrames(first))
    .slice(0, MEASURED_VOWEL_COUNT)
    .map((vowel) =>
      estimatePitch(samples, ((vowel.startFrame + vowel.endFrame) / 2) * FRAME_SAMPLE_COUNT),
    )
    .filter((frequency) => frequency !== null);
  return frequencies.length === 0 ? null : 12 * Math.log2(computeMedian(frequencies));
}

export function measureProsody(heardWords: HeardWord[], samples: Float32Array): Prosody {
  const pitches = heardWords.map((word) => measureWordPitch(word, samples));
  const medianPitch = computeMedian(pitches.filter((pitch) => pitch !== null));
  return {
    wordTimings: heardWords.map(({ wordIndex, startFrame, endFrame }) => ({
      wordIndex,
      startMs: startFrame * FRAME_MS,
      endMs: endFrame * FRAME_MS,
    })),
    wordPitches: pitches.map((pitch) =>
      pitch === null || Math.abs(pitch - medianPitch) > MAX_PITCH_OFFSET
        ? null
        : Number((pitch - medianPitch).toFixed(1)),
    ),
  };
}
