import { FRAME_MS } from '../acoustics/frames.js';
import { countFrames, type FrameRange, type HeardWord } from '../alignment/findReadings.js';
import type { FeedbackError } from '../analyzer.js';
import type { LengthRule, Phoneme } from '../phonetics/phonemes.js';
import { computeMedian } from '../statistics.js';
import { listShortSyllableDurations } from './measureTempo.js';

type CheckedRule = Exclude<LengthRule, 'tabii'>;

/** The least lengths that a teacher accepts. The gunne's is tuned on the validation split. */
const LENGTH_CHECKS: Record<CheckedRule, Omit<FeedbackError, 'wordIndex'> & { minElifs: number }> =
  {
    lazim: { type: 'tajweed', note: 'shortMeddLazim', minElifs: 3 },
    muttasil: { type: 'tajweed', note: 'shortMeddMuttasil', minElifs: 2 },
    gunne: { type: 'tajweed', note: 'shortGunne', minElifs: 1.2 },
    munfasil: { type: 'style', note: 'shortMeddMunfasil', minElifs: 1.5 },
  };

/** The typical length of a medd-i tabiî's vowel, in short syllables. */
const ELIF_PER_SHORT_SYLLABLE = 1.2;
const MIN_ELIF_SAMPLE_COUNT = 2;
const SHORT_PHONE_ELIFS = 0.5;
/** The consonants into which a gunne continues. */
const IDGAM_CONSONANTS = new Set<Phoneme>(['n', 'm', 'w', 'y']);

export interface HeldSound extends FrameRange {
  wordIndex: number;
  rule: LengthRule;
  previousPhoneFrameCount: number;
}

/** Lists every madd and gunne whose rule applies as the words were read. */
export function listHeldSounds(heardWords: HeardWord[]): HeldSound[] {
  return heardWords.flatMap(({ wordIndex, phones, endFrame }, position) => {
    const nextWord = heardWords[position + 1];
    const isJoined = nextWord?.wordIndex === wordIndex + 1 && nextWord.startFrame === endFrame;
    return phones.flatMap((phone, index) => {
      const next = phones[index + 1] ?? (isJoined ? nextWord.phones[0] : undefined);
      // A pause lifts the rule of a word's last sound.
      if (!phone.lengthRule || !next) return [];
      const previous = phones[index - 1] ?? heardWords[position - 1]?.phones.at(-1);
      const isIdgam = phone.lengthRule === 'gunne' && IDGAM_CONSONANTS.has(next.phoneme);
      return {
        wordIndex,
        rule: phone.lengthRule,
        startFrame: phone.startFrame,
        endFrame: (isIdgam ? next : phone).endFrame,
        previousPhoneFrameCount:
          previous?.endFrame === phone.startFrame ? countFrames(previous) : 0,
      };
    });
  });
}

/** Returns the reciter's own elif in frames, or null if the recitation is too short to tell. */
function estimateElifFrameCount(heardWords: HeardWord[], heldSounds: HeldSound[]): number | null {
  const estimates = [
    ...heldSounds.filter((sound) => sound.rule === 'tabii').map(countFrames),
    ...listShortSyllableDurations(heardWords).map(
      (durationMs) => (durationMs / FRAME_MS) * ELIF_PER_SHORT_SYLLABLE,
    ),
  ];
  return estimates.length < MIN_ELIF_SAMPLE_COUNT ? null : computeMedian(estimates);
}

/** A held sound often begins inside the phone before it, so that phone's extra length counts too. */
function measureElifs(sound: HeldSound, elifFrameCount: number): number {
  const excessElifs = sound.previousPhoneFrameCount / elifFrameCount - SHORT_PHONE_ELIFS;
  return countFrames(sound) / elifFrameCount + Math.max(0, excessElifs);
}

/** Returns a note per word and rule that was held too briefly, the shortest first. */
export function findLengthNotes(heardWords: HeardWord[]): FeedbackError[] {
  const heldSounds = listHeldSounds(heardWords);
  const elifFrameCount = estimateElifFrameCount(heardWords, heldSounds);
  if (elifFrameCount === null) return [];
  const shortSounds = heldSounds
    .flatMap((sound) => {
      if (sound.rule === 'tabii') return [];
      const { type, note, minElifs } = LENGTH_CHECKS[sound.rule];
      const lengthRatio = measureElifs(sound, elifFrameCount) / minElifs;
      return lengthRatio < 1
        ? { lengthRatio, error: { type, wordIndex: sound.wordIndex, note } }
        : [];
    })
    .sort((first, second) => first.lengthRatio - second.lengthRatio);
  const notesByKey = new Map(
    shortSounds.map(({ error }) => [`${error.wordIndex} ${error.note}`, error]),
  );
  return [...notesByKey.values()];
}
