/** Joins the parts that are not null. */
export function joinText(parts: readonly (string | null)[], separator = ' · '): string {
  return parts.filter((part) => part !== null).join(separator);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
