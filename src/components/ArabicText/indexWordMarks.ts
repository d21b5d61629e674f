import type { WordMarkType } from '../../theme';
import type { WordMark } from './types';

export type UnderlineType = Exclude<WordMarkType, 'addedWord'>;

const UNDERLINES_BY_RISING_PRIORITY: UnderlineType[] = ['style', 'tajweed', 'missedWord'];

export interface WordMarkIndex {
  underlines: ReadonlyMap<number, UnderlineType>;
  addedWordIndexes: ReadonlySet<number>;
}

/** Indexes `marks` by word. A word with several marks is underlined for the most serious one. */
export function indexWordMarks(marks: readonly WordMark[]): WordMarkIndex {
  function listWordIndexes(markType: WordMarkType): number[] {
    return marks.flatMap(({ type, wordIndex }) => (type === markType ? (wordIndex ?? []) : []));
  }

  const underlines = new Map<number, UnderlineType>();
  for (const type of UNDERLINES_BY_RISING_PRIORITY) {
    for (const wordIndex of listWordIndexes(type)) underlines.set(wordIndex, type);
  }
  return { underlines, addedWordIndexes: new Set(listWordIndexes('addedWord')) };
}
