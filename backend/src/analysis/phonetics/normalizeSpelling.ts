export const FATHA = '\u064E';
export const DAMMA = '\u064F';
export const KASRA = '\u0650';
export const FATHATAN = '\u064B';
export const DAMMATAN = '\u064C';
export const KASRATAN = '\u064D';
export const SHADDA = '\u0651';
export const SUKUN = '\u0652';
export const DAGGER_ALIF = '\u0670';

/** Applied in order. They map Uthmani and Turkish print conventions to the plain spelling. */
const REPLACEMENTS: [RegExp, string][] = [
  // A letter under a small zero is silent.
  [/[اويى][\u06DF\u06E0]/gu, ''],
  [/\u06CC/gu, 'ى'],
  [/\u06A9/gu, 'ك'],
  [/[\u06BE\u06C1\u06D5]/gu, 'ه'],
  [/\u06E1/gu, SUKUN],
  // Open tanwin, and a vowel with the small mim of iklab.
  [/\u08F0|\u064E\u06E2/gu, FATHATAN],
  [/\u08F1|\u064F\u06E2/gu, DAMMATAN],
  [/\u08F2|\u0650(?:\u06E2|\u06ED)/gu, KASRATAN],
  // The upright kasra and inverted damma of Turkish print.
  [/\u0656|\u06EA/gu, KASRA],
  [/\u0657/gu, DAMMA],
  // A small waw or ya inside a word. At the end of a word it marks a sıla, which is derived.
  [/\u06E5(?=.*[ء-ي])/gu, 'و'],
  [/(?:\u06E6|\u06E7)(?=.*[ء-ي])/gu, 'ي'],
  // A combining hamza on a tatweel, then on any other carrier.
  [/\u0640([\u064B-\u0652\u0670]*)[\u0654-\u0655]/gu, 'ء$1'],
  [/([\u064B-\u0652]?)[\u0654-\u0655]/gu, 'ء$1'],
  [/[^\u0670\u0671\u0621-\u063A\u0641-\u0652]/gu, ''],
  // The lam's marks typed after a lam-alif ligature, and a tanwin typed on its alif.
  [/(?<!^[اٱ])ل(\u0651?)ا(\u064E\u0651?)/gu, 'ل$1$2ا'],
  [/([اى])\u064B$/gu, `${FATHATAN}$1`],
  // A madda that only marks length, unlike the hamza and long vowel in آمَنَ.
  [/(?<=\u064E\u0651?)آ(?=$|[ء-ئ]|.[\u064B-\u0650]?\u0651)/gu, 'ا'],
  // The silent waw of أُولَٰئِكَ, أُولَاءِ, أُولَاتِ, أُولُو and أُولِي.
  [/(?<=[أا]\u064F)و(?=ل(?:\u064E?(?:ا|\u0670)[ئءت]|\u064Fو|\u0650[يى]))/gu, ''],
  // The unwritten long vowel in the name Allah.
  [/(?<=ل\u0650?ل)[\u064E\u0651\u0670]*(?=ه\p{M}*(?:م\p{M}*)?$)/gu, SHADDA + DAGGER_ALIF],
];

/** Returns `word` with only the letters and marks that the plain spelling uses, plus ٱ. */
export function normalizeSpelling(word: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word.normalize('NFKC'),
  );
}

const DISJOINT_LETTER_WORDS = new Set(
  'الم المص الر المر كهيعص طه طسم طس يس ص حم عسق ق ن'.split(' '),
);

const LETTER_NAMES: Record<string, string> = {
  ا: 'أَلِفْ',
  ل: 'لَامْ',
  م: 'مِيمْ',
  ص: 'صَادْ',
  ر: 'رَا',
  ك: 'كَافْ',
  ه: 'هَا',
  ي: 'يَا',
  ع: 'عَيْنْ',
  ط: 'طَا',
  س: 'سِينْ',
  ح: 'حَا',
  ق: 'قَافْ',
  ن: 'نُونْ',
};

/** Returns the letter names of a normalized word such as يس, or null for an ordinary word. */
export function expandDisjointLetters(word: string): string | null {
  const letters = word.replaceAll(DAGGER_ALIF, '');
  if (!DISJOINT_LETTER_WORDS.has(letters)) return null;
  return [...letters].map((letter) => LETTER_NAMES[letter]).join('');
}
