import {
  DAGGER_ALIF,
  DAMMA,
  DAMMATAN,
  expandDisjointLetters,
  FATHA,
  FATHATAN,
  KASRA,
  KASRATAN,
  normalizeSpelling,
  SHADDA,
  SUKUN,
} from './normalizeSpelling.js';
import type { Phoneme } from './phonemes.js';

export type Vowel = 'a' | 'i' | 'u';

/** A pronounced consonant and the vowel that follows it. */
export interface Segment {
  consonant: Phoneme;
  isDoubled: boolean;
  vowel: Vowel | null;
  isLong: boolean;
}

export interface ParsedWord {
  /** Never empty. Excludes an initial hamzat wasl and the nun of a tanwin. */
  segments: Segment[];
  /** The vowel of the initial hamzat wasl, pronounced only after a pause. */
  waslVowel: Vowel | null;
  hasTanwin: boolean;
  endsInTaMarbuta: boolean;
  isDisjointLetters: boolean;
}

interface Letter {
  base: string;
  marks: string;
  vowel: Vowel | null;
}

// prettier-ignore
const CONSONANTS: Record<string, Phoneme> = {
  ب: 'b', ت: 't', ة: 't', ث: 'th', ج: 'j', ح: 'H', خ: 'kh', د: 'd', ذ: 'dh', ر: 'r',
  ز: 'z', س: 's', ش: 'sh', ص: 'S', ض: 'D', ط: 'T', ظ: 'Z', ع: 'ayn', غ: 'gh', ف: 'f',
  ق: 'q', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h', و: 'w', ي: 'y', ى: 'y',
};

const TANWIN = new RegExp(`${FATHATAN}|${DAMMATAN}|${KASRATAN}`, 'u');
const ALLAH_SKELETON = /للهم?$/u;

export function createSegment(consonant: Phoneme, vowel: Vowel | null): Segment {
  return { consonant, isDoubled: false, vowel, isLong: false };
}

function getVowel(marks: string): Vowel | null {
  if (marks.includes(FATHA) || marks.includes(FATHATAN)) return 'a';
  if (marks.includes(KASRA) || marks.includes(KASRATAN)) return 'i';
  if (marks.includes(DAMMA) || marks.includes(DAMMATAN)) return 'u';
  return null;
}

function splitLetters(word: string): Letter[] {
  return [...word.matchAll(/(\p{L})(\p{M}*)/gu)].map(([, base = '', marks = '']) => ({
    base,
    marks,
    vowel: getVowel(marks),
  }));
}

function isWasl(letters: Letter[], skeleton: string, index: number): boolean {
  const letter = letters[index]!;
  const next = letters[index + 1];
  if (letter.base === 'ٱ') return true;
  if (letter.base !== 'ا' || !next) return false;
  const precedesCluster =
    next.marks.includes(SHADDA) || (next.vowel === null && !next.marks.includes(DAGGER_ALIF));
  if (index === 0) {
    // Turkish print writes the article's fatha.
    return letter.marks === '' || (letter.marks === FATHA && next.base === 'ل' && precedesCluster);
  }
  const prefixPattern = next.base === 'ل' ? /^أ?[وف]?[لكت]?$/u : /^أ?[وف]?ل?$/u;
  return letter.marks === '' && precedesCluster && prefixPattern.test(skeleton.slice(0, index));
}

function getWaslVowel(segments: Segment[], skeleton: string): Vowel {
  if (skeleton[1] === 'ل') return 'a';
  const isNoun = /^.(?:سم|بن|مرؤ)$/u.test(skeleton);
  const stemVowel = segments.find((segment) => segment.vowel !== null)?.vowel;
  return stemVowel === 'u' && !isNoun ? 'u' : 'i';
}

/** Classifies an unvowelled alif, waw or ya by the segment before it. Null means a consonant. */
function classifyVowelLetter(letter: Letter, previous: Segment): Vowel | 'silent' | null {
  const { base, marks } = letter;
  if (!'اويى'.includes(base) || letter.vowel !== null || marks.includes(SHADDA)) return null;
  if (base === 'ا') {
    const followsFatha = previous.vowel === 'a' && !previous.isLong;
    if (marks.includes(DAGGER_ALIF) || (marks === SUKUN && followsFatha)) return null;
    return followsFatha || (previous.vowel === null && previous.consonant !== 'w') ? 'a' : 'silent';
  }
  if (marks.includes(DAGGER_ALIF)) return previous.vowel === 'a' && !previous.isLong ? 'a' : null;
  if (previous.isLong) return marks === SUKUN ? null : 'silent';
  if (previous.vowel === 'a') return base === 'ى' && marks === '' ? 'a' : null;
  const vowel = base === 'و' ? 'u' : 'i';
  return (previous.vowel ?? vowel) === vowel ? vowel : null;
}

function parseConsonant({ base, marks, vowel }: Letter): Segment {
  const isLong = base === 'آ' || marks.includes(DAGGER_ALIF);
  return {
    consonant: CONSONANTS[base] ?? 'hamza',
    isDoubled: marks.includes(SHADDA),
    vowel: isLong ? 'a' : vowel,
    isLong,
  };
}

function parseSegments(letters: Letter[], skeleton: string): Segment[] {
  const segments: Segment[] = [];
  for (const [index, letter] of letters.entries()) {
    if (isWasl(letters, skeleton, index)) continue;
    const previous = segments.at(-1);
    const longVowel = previous ? classifyVowelLetter(letter, previous) : null;
    if (previous && longVowel !== null) {
      if (longVowel !== 'silent') Object.assign(previous, { vowel: longVowel, isLong: true });
      continue;
    }
    // An unmarked letter merges into a doubled one, as the article does before a sun letter.
    if (letter.marks === '' && letter.base !== 'آ' && letters[index + 1]?.marks.includes(SHADDA)) {
      continue;
    }
    segments.push(parseConsonant(letter));
    if (TANWIN.test(letter.marks) && /^[اىيو]*$/u.test(skeleton.slice(index + 1))) break;
  }
  return segments.length > 0 ? segments : [createSegment('hamza', 'a')];
}

/** Parses one vocalized word in plain, Uthmani or Turkish print spelling. Accepts any string. */
export function parseWord(word: string): ParsedWord {
  const normalizedWord = normalizeSpelling(word);
  const letterNames = expandDisjointLetters(normalizedWord);
  const letters = splitLetters(letterNames ?? normalizedWord);
  const skeleton = letters.map((letter) => letter.base).join('');
  const segments = parseSegments(letters, skeleton);

  if (ALLAH_SKELETON.test(skeleton)) {
    const lamIndex = segments.findLastIndex((segment) => segment.consonant === 'l');
    const lam = segments[lamIndex];
    if (lam?.isLong && segments[lamIndex - 1]?.vowel !== 'i') lam.consonant = 'L';
  }

  const startsWithWasl = letters.length > 0 && isWasl(letters, skeleton, 0);
  // Uthmani spelling doubles a first letter to show idgam with the previous word.
  if (!startsWithWasl) segments[0]!.isDoubled = false;

  return {
    segments,
    waslVowel: startsWithWasl ? getWaslVowel(segments, skeleton) : null,
    hasTanwin: TANWIN.test(normalizedWord),
    endsInTaMarbuta: skeleton.endsWith('ة'),
    isDisjointLetters: letterNames !== null,
  };
}
