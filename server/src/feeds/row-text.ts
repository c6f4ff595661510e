import { decodeHTMLStrict } from "entities";
import { getValue, RowError, type FeedRow, type Field } from "./feed-row.js";

const MAX_TEXT_LENGTH = 300;

/** What the decoder writes for bytes that are invalid in the feed's encoding. */
const REPLACEMENT_CHARACTER = "\uFFFD";

/** A run of whitespace or control characters, e.g. "\r\n" or a NUL, which PostgreSQL cannot store. */
const SPACING_PATTERN = /[\s\p{Cc}]+/gu;

/** An HTML tag that an export left in a title, e.g. "<b>" or "<br />". */
const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;

/** Returns the value of `field` as one line of plain text, or "" when the row has none. */
export function getText(row: FeedRow, field: Field): string {
  const value = getValue(row, field);
  if (value === "") return value;
  if (value.length > MAX_TEXT_LENGTH) {
    throw new RowError("invalid_text", `${field} exceeds ${MAX_TEXT_LENGTH} characters`, value);
  }
  if (value.includes(REPLACEMENT_CHARACTER)) {
    throw new RowError("invalid_text", `${field} is not UTF-8; save the feed as UTF-8`, value);
  }
  const text = decodeHTMLStrict(value.replace(HTML_TAG_PATTERN, " "));
  return text.normalize().replace(SPACING_PATTERN, " ").trim();
}
