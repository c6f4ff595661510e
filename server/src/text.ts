import anyAscii from "any-ascii";

/** A letter, digit or combining mark outside ASCII, e.g. "é", "œ" or "𝐀", but not "’" or "™". */
const NON_ASCII_ALPHANUMERIC_PATTERN = /(?!\p{ASCII})[\p{L}\p{M}\p{Nd}]/gu;

/** An ampersand, or a plus between words, e.g. in "Soothe + Repair" but not in "Repair+". */
const CONJUNCTION_PATTERN = /&|\s\+\s/g;

/** Lower-cases `text` and folds its letters to ASCII: "L’Oréal Œil" becomes "l’oreal oeil". */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_ALPHANUMERIC_PATTERN, (letter) => anyAscii(letter)).toLowerCase();
}

export function spellConjunctions(text: string): string {
  return text.replace(CONJUNCTION_PATTERN, " and ");
}
