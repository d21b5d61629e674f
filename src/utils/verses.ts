import type { Schemas } from '../api/types';

type Verse = Schemas['Verse'];

/** Both ends are included. */
export interface WordRange {
  firstWordIndex: number;
  lastWordIndex: number;
}

export function toWordRange(wordIndexes: readonly number[]): WordRange {
  return { firstWordIndex: Math.min(...wordIndexes), lastWordIndex: Math.max(...wordIndexes) };
}

export function listWordIndexes(verse: Verse): number[] {
  return verse.tokens.flatMap((token) => token.wordIndex ?? []);
}

export function getVerseWordRange(verse: Verse): WordRange {
  return toWordRange(listWordIndexes(verse));
}

/** A `wordIndex` past the text, as a word added at the end has, belongs to the last verse. */
export function findVerseIndex(verses: readonly Verse[], wordIndex: number): number {
  return verses.findLastIndex((verse) => getVerseWordRange(verse).firstWordIndex <= wordIndex);
}
