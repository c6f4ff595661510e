import { foldText } from "../text.js";

/** Keeps a key within the size limit of a PostgreSQL index entry. */
const MAX_KEY_LENGTH = 500;

/** An ampersand, or a plus between words, e.g. in "Soothe + Repair" but not in "Repair+". */
const CONJUNCTION_PATTERN = /&|\s\+\s/g;

/** Spacing and punctuation, except for a plus and the decimal point in "1.0%". */
const IGNORED_CHARACTER_PATTERN = /[^a-z\d+.]|\.(?!\d)|(?<!\d)\./g;

/** Returns the key by which brand and product names match: "L’Oréal" and "loreal" have the same. */
export function normalizeName(name: string): string {
  return foldText(name)
    .replace(CONJUNCTION_PATTERN, "and")
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .slice(0, MAX_KEY_LENGTH);
}
