import type { Segment, Vowel } from './parseWord.js';
import type { LengthRule, Phone, Phoneme, Pronunciation } from './phonemes.js';

const EMPHATIC_CONSONANTS = new Set<Phoneme>(['S', 'D', 'T', 'Z', 'q', 'gh', 'kh', 'r', 'L']);
const KALKALE_CONSONANTS = new Set<Phoneme>(['q', 'T', 'b', 'j', 'd']);
const THROAT_CONSONANTS = new Set<Phoneme>(['hamza', 'h', 'ayn', 'H', 'gh', 'kh']);
/** "first second": the unvowelled first consonant merges into the second. */
const ASSIMILATED_PAIRS = new Set('d t,t d,t T,T t,dh Z,th dh,q k,l r,n l,n r'.split(','));
const LONG_VOWEL_PHONEMES: Record<Vowel, Phoneme> = { a: 'aa', i: 'ii', u: 'uu' };

function createGunne(phoneme: Phoneme): Phone {
  return { phoneme, lengthRule: 'gunne' };
}

function renderConsonant(segment: Segment, nextConsonant: Phoneme | undefined): Phone[] {
  const { consonant } = segment;
  const phone = { phoneme: consonant };
  if (segment.isDoubled && consonant === 'n') return [createGunne('N'), phone];
  if (segment.isDoubled && consonant === 'm') return [createGunne('M'), phone];
  if (segment.vowel !== null) return [phone];

  if (nextConsonant !== undefined) {
    const isNasal = consonant === 'n' || consonant === 'm';
    if (isNasal && (nextConsonant === 'm' || nextConsonant === 'b')) return [createGunne('M')];
    if (consonant === 'n' && nextConsonant === 'n') return [createGunne('N')];
    if (consonant === nextConsonant || ASSIMILATED_PAIRS.has(`${consonant} ${nextConsonant}`)) {
      return [];
    }
    if (consonant === 'n' && !THROAT_CONSONANTS.has(nextConsonant)) return [createGunne('ng')];
  }
  return KALKALE_CONSONANTS.has(consonant) ? [phone, { phoneme: 'Q' }] : [phone];
}

interface RenderContext {
  /** The next word's first consonant. Undefined before a pause. */
  nextConsonant?: Phoneme;
  isDisjointLetters: boolean;
}

/** Returns undefined for medd-i ârız, whose length is free. */
function getMaddRule(
  segments: Segment[],
  index: number,
  context: RenderContext,
): LengthRule | undefined {
  const next = segments[index + 1];
  if (!next) return context.nextConsonant === 'hamza' ? 'munfasil' : 'tabii';
  if (next.consonant === 'hamza') {
    // The particles of هَٰؤُلَاءِ and يَٰٓأَيُّهَا are separate words that are written joined.
    const isParticle =
      ['h', 'y'].includes(segments[index]!.consonant) && index <= 1 && segments.length > index + 2;
    return isParticle ? 'munfasil' : 'muttasil';
  }
  if (next.isDoubled) return 'lazim';
  if (next.vowel === null) return context.isDisjointLetters ? 'lazim' : undefined;
  return 'tabii';
}

function renderVowel(segments: Segment[], index: number, context: RenderContext): Phone[] {
  const { consonant, vowel, isLong } = segments[index]!;
  if (vowel === null) return [];
  const isEmphatic = vowel === 'a' && EMPHATIC_CONSONANTS.has(consonant);
  if (!isLong) return [{ phoneme: isEmphatic ? 'A' : vowel }];
  const phoneme = isEmphatic ? 'AA' : LONG_VOWEL_PHONEMES[vowel];
  return [{ phoneme, lengthRule: getMaddRule(segments, index, context) }];
}

/** Applies the rules of Hafs (idgam, ihfa, iklab, kalkale, madd) to a word's segments. */
export function renderPhones(segments: Segment[], context: RenderContext): Pronunciation {
  return segments.flatMap((segment, index) => {
    const next = segments[index + 1];
    // Inside a word, nun stays clear before waw and ya, as in دُنْيَا.
    const isClear =
      segment.consonant === 'n' && (next?.consonant === 'w' || next?.consonant === 'y');
    const nextConsonant = isClear ? undefined : (next?.consonant ?? context.nextConsonant);
    return [...renderConsonant(segment, nextConsonant), ...renderVowel(segments, index, context)];
  });
}
