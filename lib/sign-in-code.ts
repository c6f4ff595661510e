export const CODE_LENGTH = 6;

/**
 * Returns the code after the field's text changed from `previousCode` to `text`. Digits that do
 * not fit start a new code, so typing or pasting over a refused code needs no deleting first.
 */
export function readCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, "");
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const code = isOverflow ? digits.slice(previousCode.length) : digits;
  return code.slice(0, CODE_LENGTH);
}
