import type { FeedbackError } from '../analyzer.js';
import type { TextWord } from '../phonetics/phonemizeText.js';

const MISSED_WORD_SCALE = 40;
const MAX_ADDED_WORD_PENALTY = 5;
const MAX_TOTAL_ADDED_WORD_PENALTY = 20;
const TAJWEED_NOTE_PENALTY = 2;
const STYLE_NOTE_PENALTY = 1;
const MAX_TOTAL_NOTE_PENALTY = 10;
/** Below the default passing grade of 70. */
const SKIPPED_PASSAGE_MAX_SCORE = 65;
const SKIPPED_RUN_WORD_COUNT = 4;

/** A word's share of the text, raised in longer texts, where a teacher still counts each one. */
function getMissedWordPenalty(wordCount: number): number {
  return Math.max(100 / wordCount, MISSED_WORD_SCALE / Math.sqrt(wordCount));
}

/** Allows one heard word inside the run, since a short word can match by chance. */
function hasSkippedRun(missedIndexes: number[]): boolean {
  return missedIndexes.some((wordIndex, position) => {
    const lastIndex = missedIndexes[position + SKIPPED_RUN_WORD_COUNT - 1] ?? Infinity;
    return lastIndex - wordIndex <= SKIPPED_RUN_WORD_COUNT;
  });
}

/** A verse counts as skipped when more of its words were missed than heard. */
function hasSkippedVerse(words: TextWord[], missedIndexes: number[]): boolean {
  const missed = new Set(missedIndexes);
  const missedMinusHeard = new Map<number, number>();
  for (const [wordIndex, { verseIndex }] of words.entries()) {
    const change = missed.has(wordIndex) ? 1 : -1;
    missedMinusHeard.set(verseIndex, (missedMinusHeard.get(verseIndex) ?? 0) + change);
  }
  return [...missedMinusHeard.values()].some((difference) => difference > 0);
}

/** Returns an integer from 0 to 100. `errors` lists missed words in text order. */
export function computeScore(words: TextWord[], errors: FeedbackError[]): number {
  const listErrors = (type: FeedbackError['type']): FeedbackError[] =>
    errors.filter((error) => error.type === type);
  const missedIndexes = listErrors('missedWord').flatMap((error) => error.wordIndex ?? []);
  if (missedIndexes.length === words.length) return 0;

  const wordPenalty = getMissedWordPenalty(words.length);
  const addedWordPenalty =
    listErrors('addedWord').length * Math.min(wordPenalty / 2, MAX_ADDED_WORD_PENALTY);
  const notePenalty =
    listErrors('tajweed').length * TAJWEED_NOTE_PENALTY +
    listErrors('style').length * STYLE_NOTE_PENALTY;
  const score =
    100 -
    missedIndexes.length * wordPenalty -
    Math.min(addedWordPenalty, MAX_TOTAL_ADDED_WORD_PENALTY) -
    Math.min(notePenalty, MAX_TOTAL_NOTE_PENALTY);
  const hasSkippedPassage = hasSkippedRun(missedIndexes) || hasSkippedVerse(words, missedIndexes);
  return Math.round(
    Math.max(0, Math.min(score, hasSkippedPassage ? SKIPPED_PASSAGE_MAX_SCORE : 100)),
  );
}
