/**
 * The acoustic model's output units, in output order. Changing this list requires retraining.
 * Capital consonants and vowels are emphatic (`H` is the pharyngeal ح). `N` and `M` are held
 * nasals, `ng` is the nasal of ihfa and idgam, and `Q` is the release of a kalkale.
 */
// prettier-ignore
export const PHONEMES = [
  'silence',
  'hamza', 'b', 't', 'th', 'j', 'H', 'kh', 'd', 'dh', 'r', 'z', 's', 'sh', 'S', 'D', 'T', 'Z',
  'ayn', 'gh', 'f', 'q', 'k', 'l', 'L', 'm', 'n', 'h', 'w', 'y',
  'a', 'A', 'i', 'u', 'aa', 'AA', 'ii', 'uu',
  'N', 'M', 'ng', 'Q',
] as const;

export type Phoneme = (typeof PHONEMES)[number];

export const SHORT_VOWELS: ReadonlySet<Phoneme> = new Set(['a', 'A', 'i', 'u']);
export const LONG_VOWELS: ReadonlySet<Phoneme> = new Set(['aa', 'AA', 'ii', 'uu']);

export function isVowel(phoneme: Phoneme): boolean {
  return SHORT_VOWELS.has(phoneme) || LONG_VOWELS.has(phoneme);
}

/** The tajweed rule that prescribes a phone's duration. */
export type LengthRule = 'tabii' | 'muttasil' | 'lazim' | 'munfasil' | 'gunne';

/** One occurrence of a phoneme in a word. */
export interface Phone {
  phoneme: Phoneme;
  lengthRule?: LengthRule;
}

export type Pronunciation = Phone[];
