/** What a text says about a class. Grade 0 stands for preschool and preparatory classes. */
export interface ClassParts {
  grade?: number;
  section?: string;
  /** Tells apart classes of one name, such as the programs in "AMP - 9/A" and "ATP - 9/A". */
  qualifier?: string;
}

// The patterns match text in Turkish upper case, where a typed "sinif" becomes "SİNİF".
const CLASS_WORD = 'S[Iİ]N[Iİ]F(?:LAR|[Iİ])?';
const SECTION_WORD = '[ŞS]UBE(?:S[İI])?';
const GRADE = '(?<grade>\\d{1,2})';
const SEPARATOR = '[-–—−/\\\\_.]';
const NAMED_SECTION = `(?!${CLASS_WORD})\\p{L}[\\p{L}\\d]{0,19}(?:[- ](?:\\p{L}|\\d{1,2}))?`;
const SUFFIX = `(?: (?:${SECTION_WORD}|${CLASS_WORD}))?`;

const compilePattern = (source: string): RegExp => new RegExp(source, 'u');

/** "5. Sınıf" */
const GRADE_WITH_WORD = compilePattern(`^${GRADE} ?\\.? ?${CLASS_WORD}$`);
/** "5", "05", "5.", and "5,0" from a numeric column */
const BARE_GRADE = compilePattern(`^${GRADE}(?:[.,]0*)?$`);
/** "5/A", "5-a", "5A", "5. Sınıf A", "11 FEN-B" */
const GRADE_AND_SECTION = compilePattern(
  `^${GRADE}\\.? ?(?:${CLASS_WORD})? ?${SEPARATOR}? ?(?<section>${NAMED_SECTION})${SUFFIX}$`,
);
/** "5-1", "5/2" */
const GRADE_AND_NUMBER = compilePattern(`^${GRADE} ?[-–/] ?(?<section>\\d{1,2})${SUFFIX}$`);
/** e-Okul's form, anywhere in the text: "AL - 9. Sınıf / A Şubesi (ALANI YOK)" */
const LONG_FORM = compilePattern(
  `(?:(?<program>\\p{L}{1,10}) - )?(?<!\\d)${GRADE} ?\\. ?${CLASS_WORD}` +
    `(?:(?<track>[^/]{0,60})/| ?-)? ?(?<section>${NAMED_SECTION}|\\d{1,2}) ${SECTION_WORD}`,
);
/** "A", "A Şubesi", "2" */
const BARE_SECTION = compilePattern(`^(?<section>${NAMED_SECTION}|\\d{1,2})${SUFFIX}$`);
/** "5/A" or "5A" as a word of a title */
const SHORT_FORM = new RegExp(
  `(?<![\\p{L}\\d])${GRADE} ?${SEPARATOR}? ?(?<section>\\p{L})(?![\\p{L}\\d.])`,
  'gu',
);
const TITLE_WORD = compilePattern(`${CLASS_WORD}|${SECTION_WORD}|L[İI]STE`);
const UNGRADED_CLASS = /HAZ[Iİ]RL[Iİ]K|ANA ?S[Iİ]N[Iİ]F|OKUL ÖNCES[İI]/u;

const MONTH =
  'OCA|ŞUB|MAR|NİS|MAY|HAZ|TEM|AĞU|EYL|EKİ|KAS|ARA|JAN|FEB|APR|JUN|JUL|AUG|SEP|OCT|NOV|DEC';
/** "05.01.2027", "5.Oca", "Jan-05", and "5:00 AM" for a typed "5 A" */
const DATE = compilePattern(
  `^(?:\\d{1,4}[-./]\\d{1,2}[-./]\\d|\\d{1,2}:\\d\\d|\\d{1,2}[-. ](?:${MONTH})(?!\\p{L})|(?:${MONTH})[-. ]\\d)`,
);

/** Turkish casing keeps sections I and İ apart. */
export function toTurkishUpperCase(text: string): string {
  return text.replaceAll('i', 'İ').toUpperCase();
}

function toClassParts(match: RegExpMatchArray | null | undefined): ClassParts | null {
  if (!match?.groups) return null;
  const { grade, section, program = '', track = '' } = match.groups;
  return {
    grade: grade === undefined ? undefined : Number(grade),
    section,
    qualifier: `${program} ${track}`.match(/\p{L}+/gu)?.join(' '),
  };
}

/** Parses a cell that holds a grade, with or without a section. */
export function parseClassCell(text: string): ClassParts | null {
  const upperText = toTurkishUpperCase(text);
  for (const pattern of [
    BARE_GRADE,
    GRADE_WITH_WORD,
    GRADE_AND_NUMBER,
    LONG_FORM,
    GRADE_AND_SECTION,
  ]) {
    const parts = toClassParts(upperText.match(pattern));
    // "5 Yaş" is a preschool age group.
    if (parts) return parts.section?.startsWith('YAŞ') ? { grade: 0 } : parts;
  }
  return UNGRADED_CLASS.test(upperText) ? { grade: 0 } : null;
}

/** Parses a cell that holds a section, with or without a grade. */
export function parseSectionCell(text: string): ClassParts | null {
  return toClassParts(toTurkishUpperCase(text).match(BARE_SECTION)) ?? parseClassCell(text);
}

/** Finds the one class that a title or a sheet name mentions. */
export function parseClassTitle(text: string): ClassParts | null {
  const upperText = toTurkishUpperCase(text);
  const parts = toClassParts(upperText.match(LONG_FORM) ?? upperText.match(GRADE_WITH_WORD));
  if (parts) return parts;

  const isTitle = TITLE_WORD.test(upperText);
  const [match, ...otherMatches] = upperText.matchAll(SHORT_FORM);
  if (match && otherMatches.length === 0 && (isTitle || match.index === 0))
    return toClassParts(match);

  const ungradedIndex = upperText.search(UNGRADED_CLASS);
  return ungradedIndex === 0 || (isTitle && ungradedIndex > 0) ? { grade: 0 } : null;
}

/** Whether a class cell holds what Excel makes of a typed "5-1". */
export function isDateText(text: string): boolean {
  return DATE.test(toTurkishUpperCase(text));
}

export function formatClassName(grade: number, section: string | undefined): string {
  return section === undefined ? String(grade) : `${grade}/${section}`;
}
