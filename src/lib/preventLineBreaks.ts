/** Keeps a short phrase, such as a date or a count with its noun, on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
