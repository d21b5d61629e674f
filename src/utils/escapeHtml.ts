function escapeHtml(value: string | number): string {
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that makes each value safe as element content or in a quoted attribute. */
export function escapeValues(
  strings: TemplateStringsArray,
  ...values: (string | number)[]
): string {
  return String.raw({ raw: strings }, ...values.map(escapeHtml));
}
