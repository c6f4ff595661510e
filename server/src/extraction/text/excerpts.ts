import { OMISSION_MARK } from "./links.js";

export const ELLIPSIS = "…";
export const LINE_BREAK_PATTERN = /\r\n?|\n/;

/** Whitespace, control characters and zero-width spaces. */
const WHITESPACE_PATTERN = /[\s\p{Cc}\u200B\u2060]+/gu;
/** A masked link or timestamp with the punctuation that introduces or encloses it, e.g. " - (…)". */
const OMISSION_PATTERN = new RegExp(`[^\\p{L}\\p{N}.!?%+)”"’,]{0,8}${OMISSION_MARK}[)\\]]?`, "gu");
/** The space that a removed link leaves in "find it at ." */
const SPACE_BEFORE_PUNCTUATION_PATTERN = / (?=[.,!?](?: |$))/g;
/** Bullets and numbering, e.g. "• ", "🌟 " or "3. ". */
const LIST_PREFIX_PATTERN = /^[^\p{L}\p{N}@#"“(]*(?:\d{1,2}[.)] )?/u;
/** A separator or footnote marker that nothing follows, e.g. " -", ":" or "*". */
const DANGLING_SUFFIX_PATTERN = /[ ,:;|*†^(\-–—]{1,8}$/;

export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE_PATTERN, " ").trim();
}

/** Prepares part of a passage for display: no links, timestamps or bullets, and whole words only. */
export function formatExcerpt(text: string, maxLength: number): string {
  const excerpt = collapseWhitespace(text.replace(OMISSION_PATTERN, " "))
    .replace(SPACE_BEFORE_PUNCTUATION_PATTERN, "")
    .replace(LIST_PREFIX_PATTERN, "")
    .replace(DANGLING_SUFFIX_PATTERN, "");
  if (excerpt.length <= maxLength) return excerpt;
  const lastSpaceOffset = excerpt.lastIndexOf(" ", maxLength - ELLIPSIS.length);
  return (
    excerpt.slice(0, Math.max(lastSpaceOffset, 0)).replace(DANGLING_SUFFIX_PATTERN, "") + ELLIPSIS
  );
}
