/** Replaces the spaces in `text` with no-break spaces, so that it wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
