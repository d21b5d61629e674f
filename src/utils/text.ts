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
export function foldSearchText(text: string): string {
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

/** Returns `name` without its last word, since a Turkish name often has two given names. */
export function getGivenName(name: string): string {
  return splitWords(name).slice(0, -1).join(' ') || name;
}
