const MAX_UNABBREVIATED_NAME_LENGTH = 20;
/** Above this length, every given name becomes an initial. */
const MAX_LENGTH_WITH_GIVEN_NAME = 32;

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Returns the first letters of the first and last word of `name`, in Turkish upper case. */
export function getInitials(name: string): string {
  return splitWords(name)
    .filter((_word, index, words) => index === 0 || index === words.length - 1)
    .map((word) => Array.from(word)[0])
    .join('')
    .toLocaleUpperCase('tr-TR');
}

/** Removes case, diacritics and apostrophes, so that "isik" equals "IŞIK" and "ihlas" "İhlâs". */
function foldSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ı/g, 'i');
}

/** Tells whether every word of `query` occurs in `text`. An empty `query` matches any text. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldSearchText(text);
  return splitWords(foldSearchText(query)).every((word) => foldedText.includes(word));
}

/** Converts an all-capitals name, as e-Okul exports it, to Turkish title case. */
function normalizeNameCase(name: string): string {
  if (name !== name.toLocaleUpperCase('tr-TR')) return name;
  return name.replace(/[^\s.-]+/g, (word) => word[0] + word.slice(1).toLocaleLowerCase('tr-TR'));
}

/** Shortens a long name the Turkish way: "Muhammed Mustafa Karaca" becomes "M. Mustafa Karaca". */
export function abbreviateName(name: string): string {
  const words = splitWords(normalizeNameCase(name));
  if (name.length <= MAX_UNABBREVIATED_NAME_LENGTH) return words.join(' ');
  const initialCount = words.length - (name.length > MAX_LENGTH_WITH_GIVEN_NAME ? 1 : 2);
  return words.map((word, index) => (index < initialCount ? `${word[0]}.` : word)).join(' ');
}

/** Prevents a line break between a number and its unit or month, and before a "·" separator. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(/(\d\.?) (?=\D)/g, '$1\u00A0').replace(/ ·/g, '\u00A0·');
}

/** Prevents a line that holds only the Turkish question particle, as in "silinsin mi?". */
export function attachQuestionParticle(question: string): string {
  return question.replace(/ (?=m[ıiuü]\?$)/, '\u00A0');
}

/** Returns `name` without its last word, since a Turkish name often has two given names. */
export function getGivenName(name: string): string {
  return normalizeNameCase(splitWords(name).slice(0, -1).join(' ') || name);
}
