import type { Schemas } from '../api/types';
import { findVerseIndex, listWordIndexes } from './verses';

type FeedbackError = Schemas['FeedbackError'];
type Verses = readonly Schemas['Verse'][];

const MAX_CHILD_ADVICE_COUNT = 3;

/** One missed or added word outweighs all the advice that a child sees. */
const WEIGHTS_BY_TYPE = { missedWord: 10, addedWord: 7, tajweed: 2, style: 1 };

/** The errors that share a note and a verse. */
export interface NoteGroup extends Pick<FeedbackError, 'type' | 'note'> {
  key: string;
  /** Null for a note on the whole recitation. */
  verseIndex: number | null;
  wordIndexes: number[];
}

export function isWordError({ type }: Pick<FeedbackError, 'type'>): boolean {
  return type === 'missedWord' || type === 'addedWord';
}

/** Keeps every word error, and the first three tajweed and style notes, which matter most. */
export function selectChildErrors(errors: readonly FeedbackError[]): FeedbackError[] {
  const advice = errors.filter((error) => !isWordError(error));
  return [...errors.filter(isWordError), ...advice.slice(0, MAX_CHILD_ADVICE_COUNT)];
}

export function groupErrors(errors: readonly FeedbackError[], verses: Verses): NoteGroup[] {
  const groupsByKey = new Map<string, NoteGroup>();
  for (const { type, note, wordIndex } of errors) {
    const verseIndex = wordIndex === null ? null : findVerseIndex(verses, wordIndex);
    const key = `${note}:${verseIndex}`;
    const group = groupsByKey.get(key) ?? { key, type, note, verseIndex, wordIndexes: [] };
    if (wordIndex !== null) group.wordIndexes.push(wordIndex);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

export function isVerseMissed(group: NoteGroup, verse: Schemas['Verse']): boolean {
  return (
    group.note === 'wordNotHeard' && group.wordIndexes.length === listWordIndexes(verse).length
  );
}

/** Returns the earliest verse with the greatest error weight, or null if no verse has an error. */
export function findWeakestVerseIndex(
  errors: readonly FeedbackError[],
  verses: Verses,
): number | null {
  const groups = groupErrors(errors, verses);
  const weights = verses.map((_, verseIndex) =>
    groups
      .filter((group) => group.verseIndex === verseIndex)
      .reduce((sum, group) => sum + WEIGHTS_BY_TYPE[group.type] * group.wordIndexes.length, 0),
  );
  const maxWeight = Math.max(...weights);
  return maxWeight > 0 ? weights.indexOf(maxWeight) : null;
}
