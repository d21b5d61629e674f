import { FRAME_MS } from '../acoustics/frames.js';
import type { HeardWord } from '../alignment/findReadings.js';
import type { FeedbackError, FeedbackNote, FeedbackStrength, Prosody } from '../analyzer.js';
import type { TextWord } from '../phonetics/phonemizeText.js';
import {
  computeCovariance,
  computeMedian,
  computeQuantile,
  computeStandardDeviation,
} from '../statistics.js';
import { listShortSyllableDurations } from './measureTempo.js';

const TEMPO_WINDOW_SYLLABLE_COUNT = 10;
const FAST_SYLLABLE_MS = 140;
const SLOW_SYLLABLE_MS = 520;
/** How many times faster or slower than the reference a recitation may be. */
const MAX_REFERENCE_TEMPO_RATIO = 1.8;
/** Ratios of the slow stretches' syllable duration to the fast stretches'. */
const EVEN_TEMPO_RATIO = 1.35;
const UNEVEN_TEMPO_RATIO = 1.7;

const MIN_PAUSE_MS = 400;
const MID_VERSE_HESITATION_MS = 2000;
const VERSE_END_HESITATION_MS = 4000;

const MIN_COMPARED_WORD_COUNT = 8;
const MIN_COMPARED_PAUSE_COUNT = 2;
/** A gap this short in one recording still matches a pause in the other. */
const MIN_MATCHING_GAP_MS = 100;
const MATCHING_PAUSE_SHARE = 0.8;
const DIFFERING_PAUSE_SHARE = 0.5;
const MATCHING_PITCH_CORRELATION = 0.6;
const DIFFERING_PITCH_CORRELATION = 0;
/** A contour that varies by fewer semitones than this has no shape to compare. */
const MIN_PITCH_DEVIATION = 0.5;

export interface StyleAssessment {
  notes: FeedbackError[];
  strengths: FeedbackStrength[];
}

type Finding = FeedbackError | FeedbackStrength;

function createNote(note: FeedbackNote, wordIndex: number | null = null): FeedbackError {
  return { type: 'style', wordIndex, note };
}

interface WordProsody {
  durationMs: number;
  /** Null if the next word of the text was not heard. */
  gapMs: number | null;
  pitch: number | null;
}

function indexProsody({ wordTimings, wordPitches }: Prosody): Map<number, WordProsody> {
  return new Map(
    wordTimings.map(({ wordIndex, startMs, endMs }, position) => {
      const next = wordTimings[position + 1];
      const gapMs = next?.wordIndex === wordIndex + 1 ? next.startMs - endMs : null;
      return [
        wordIndex,
        { durationMs: endMs - startMs, gapMs, pitch: wordPitches[position] ?? null },
      ];
    }),
  );
}

/** Returns the [recitation, reference] values of `key` for the words that have both. */
function pairValues(
  recitation: Map<number, WordProsody>,
  reference: Map<number, WordProsody>,
  key: keyof WordProsody,
): [number, number][] {
  return [...recitation].flatMap(([wordIndex, word]): [number, number][] => {
    const value = word[key];
    const referenceValue = reference.get(wordIndex)?.[key] ?? null;
    return value === null || referenceValue === null ? [] : [[value, referenceValue]];
  });
}

/** The school's reference sets the expected tempo. Without one, only extremes are noted. */
function assessTempo(syllableDurations: number[], durationPairs: [number, number][]): Finding[] {
  if (durationPairs.length >= MIN_COMPARED_WORD_COUNT) {
    const ratio = computeMedian(durationPairs.map(([own, reference]) => own / reference));
    if (ratio < 1 / MAX_REFERENCE_TEMPO_RATIO) return [createNote('tempoFast')];
    return ratio > MAX_REFERENCE_TEMPO_RATIO ? [createNote('tempoSlow')] : [];
  }
  if (syllableDurations.length < TEMPO_WINDOW_SYLLABLE_COUNT) return [];
  const syllableMs = computeMedian(syllableDurations);
  if (syllableMs < FAST_SYLLABLE_MS) return [createNote('tempoFast')];
  return syllableMs > SLOW_SYLLABLE_MS ? [createNote('tempoSlow')] : [];
}

function assessEvenness(syllableDurations: number[]): Finding[] {
  if (syllableDurations.length < 2 * TEMPO_WINDOW_SYLLABLE_COUNT) return [];
  const windowMedians = syllableDurations
    .slice(TEMPO_WINDOW_SYLLABLE_COUNT - 1)
    .map((_, start) =>
      computeMedian(syllableDurations.slice(start, start + TEMPO_WINDOW_SYLLABLE_COUNT)),
    );
  const ratio = computeQuantile(windowMedians, 0.9) / computeQuantile(windowMedians, 0.1);
  if (ratio > UNEVEN_TEMPO_RATIO) return [createNote('tempoUneven')];
  return ratio < EVEN_TEMPO_RATIO ? ['tempoEven'] : [];
}

/** A hesitation is noted on the word that follows it, and a pause on the word before it. */
function assessPauses(
  words: TextWord[],
  heardWords: HeardWord[],
  reference: Map<number, WordProsody>,
): Finding[] {
  const hesitations: Finding[] = [];
  const pauses: Finding[] = [];
  for (const [position, { wordIndex, endFrame, pauseFrameCount }] of heardWords.entries()) {
    const next = heardWords[position + 1];
    // Pausing and then going back to join the words is the taught way to take a breath.
    if (next?.wordIndex !== wordIndex + 1 || next.startFrame > endFrame + pauseFrameCount) continue;
    const pauseMs = pauseFrameCount * FRAME_MS;
    const isAllowed =
      words[wordIndex]!.allowsPause ||
      (reference.get(wordIndex)?.gapMs ?? 0) >= MIN_MATCHING_GAP_MS;
    if (pauseMs >= (isAllowed ? VERSE_END_HESITATION_MS : MID_VERSE_HESITATION_MS)) {
      hesitations.push(createNote('longHesitation', next.wordIndex));
    } else if (!isAllowed && pauseMs >= MIN_PAUSE_MS) {
      pauses.push(createNote('pauseInsideVerse', wordIndex));
    }
  }
  return [...hesitations, ...pauses];
}

function comparePauses(gapPairs: [number, number][]): Finding[] {
  const pausePairs = gapPairs.filter((pair) => Math.max(...pair) >= MIN_PAUSE_MS);
  if (pausePairs.length < MIN_COMPARED_PAUSE_COUNT) return [];
  const sharedPairs = pausePairs.filter((pair) => Math.min(...pair) >= MIN_MATCHING_GAP_MS);
  const share = sharedPairs.length / pausePairs.length;
  if (share < DIFFERING_PAUSE_SHARE) return [createNote('pausesDifferFromReference')];
  return share >= MATCHING_PAUSE_SHARE ? ['pausesMatchReference'] : [];
}

function comparePitch(pitchPairs: [number, number][]): Finding[] {
  if (pitchPairs.length < MIN_COMPARED_WORD_COUNT) return [];
  const own = pitchPairs.map((pair) => pair[0]);
  const reference = pitchPairs.map((pair) => pair[1]);
  const referenceDeviation = computeStandardDeviation(reference);
  if (referenceDeviation < MIN_PITCH_DEVIATION) return [];
  const ownDeviation = Math.max(computeStandardDeviation(own), MIN_PITCH_DEVIATION);
  const correlation = computeCovariance(own, reference) / (ownDeviation * referenceDeviation);
  if (correlation <= DIFFERING_PITCH_CORRELATION) return [createNote('pitchDiffersFromReference')];
  return correlation >= MATCHING_PITCH_CORRELATION ? ['pitchMatchesReference'] : [];
}

/** Returns notes on tempo, pauses and pitch by descending importance, and what deserves praise. */
export function assessStyle(
  words: TextWord[],
  heardWords: HeardWord[],
  prosody: Prosody,
  referenceProsody: Prosody = { wordTimings: [], wordPitches: [] },
): StyleAssessment {
  const recitation = indexProsody(prosody);
  const reference = indexProsody(referenceProsody);
  const syllableDurations = listShortSyllableDurations(heardWords);
  const findings = [
    ...assessTempo(syllableDurations, pairValues(recitation, reference, 'durationMs')),
    ...assessPauses(words, heardWords, reference),
    ...assessEvenness(syllableDurations),
    ...comparePauses(pairValues(recitation, reference, 'gapMs')),
    ...comparePitch(pairValues(recitation, reference, 'pitch')),
  ];
  return {
    notes: findings.filter((finding) => typeof finding === 'object'),
    strengths: findings.filter((finding) => typeof finding === 'string'),
  };
}
