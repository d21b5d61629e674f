export interface Token {
  text: string;
  /** Counts words from 0 across the whole text. Null for pause marks and punctuation. */
  wordIndex: number | null;
}

const ARABIC_LETTER = /[\u0621-\u063A\u0641-\u064A\u0671]/u;

/** Splits vocalized text into verses (one per non-blank line) of verbatim tokens. */
export function tokenizeText(text: string): Token[][] {
  let wordCount = 0;
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) =>
      line.split(/\s+/u).map((tokenText) => ({
        text: tokenText,
        wordIndex: ARABIC_LETTER.test(tokenText) ? wordCount++ : null,
      })),
    );
}
