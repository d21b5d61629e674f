import type { WordMarkType } from '../../theme';

export interface ArabicToken {
  text: string;
  /** Counts words from 0 across all verses. Null for a pause mark. */
  wordIndex: number | null;
}

export interface ArabicVerse {
  /** Null for a line of a prayer. */
  number: number | null;
  tokens: readonly ArabicToken[];
  transliteration: string | null;
}

/** An `addedWord` mark is drawn before `wordIndex`, or last when that equals the word count. */
export interface WordMark {
  type: WordMarkType;
  wordIndex: number | null;
}

export type TextVisibility = 'all' | 'firstWords' | 'none';
