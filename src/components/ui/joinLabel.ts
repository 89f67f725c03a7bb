/** Joins the parts of a row into the one label that a screen reader speaks. */
export function joinLabel(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
