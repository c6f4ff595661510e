/** NUL bytes and unpaired surrogates, e.g. the second character of "a\0b" or "a\ud83db". */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Cs}]/gu;

/** Removes the characters that PostgreSQL's `text` and `jsonb` types reject. */
export function toStorableText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, "");
}
