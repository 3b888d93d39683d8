/** Joins the parts that are not null. */
export function joinText(parts: readonly (string | null)[], separator = ' · '): string {
  return parts.filter((part) => part !== null).join(separator);
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Joins the `phrases` that are not null, so that a line can break only between them. */
export function joinPhrases(...phrases: (string | null)[]): string {
  return joinText(phrases.map((phrase) => phrase && preventLineBreaks(phrase)));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
