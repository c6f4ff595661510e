type TextPart = string | false | null | undefined;

/** Joins the parts of a visible line, e.g. "Jan 7 · In 3 videos". */
export function joinDetails(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the parts of an accessibility label with commas, at which screen readers pause. */
export function joinLabel(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(", ");
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}
