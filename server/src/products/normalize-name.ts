import { foldText, spellConjunctions } from "../text.js";

/** Keeps a key within the size limit of a PostgreSQL index entry. */
const MAX_KEY_LENGTH = 500;

/** Spacing and punctuation, except for a plus and the decimal point in "1.0%". */
const IGNORED_CHARACTER_PATTERN = /[^a-z\d+.]|\.(?!\d)|(?<!\d)\./g;

/** Returns the key by which brand and product names match: "L’Oréal" and "loreal" have the same. */
export function normalizeName(name: string): string {
  return spellConjunctions(foldText(name))
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .slice(0, MAX_KEY_LENGTH);
}
