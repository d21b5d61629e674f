/** A comparison key that ignores case, spacing and Turkish letter variants: `İrem` equals `IREM`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\p{Mark}\p{Format}\s]/gu, '')
    .replaceAll('ı', 'i');
}
