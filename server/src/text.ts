import anyAscii from "any-ascii";

/** A letter, digit or combining mark outside ASCII, e.g. "é", "œ" or "𝐀", but not "’" or "™". */
const NON_ASCII_ALPHANUMERIC_PATTERN = /(?!\p{ASCII})[\p{L}\p{M}\p{Nd}]/gu;

/** Lower-cases `text` and folds its letters to ASCII: "L’Oréal Œil" becomes "l’oreal oeil". */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_ALPHANUMERIC_PATTERN, (letter) => anyAscii(letter)).toLowerCase();
}
