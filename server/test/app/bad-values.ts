import { isPlainObject } from "es-toolkit";

const BAD_TEXTS = [
  "",
  "   ",
  "ab\0cd",
  "ada\0@example.com",
  "line\r\nbreak",
  "'; drop table users; --",
  "a:* & !(b | \\",
  "%_%",
  "__proto__",
  "💄".repeat(30),
  "\ufdfa".repeat(100),
  "-1",
  "1e999",
  "9".repeat(90),
  "0000-01-01T00:00:00.000Z",
  "9999-12-31T23:59:59.999Z",
  "00000000-0000-0000-0000-000000000000",
  "A".repeat(12_000),
];

/** Ready for a path or a query string. */
export const BAD_URL_VALUES = [
  ...BAD_TEXTS.map(encodeURIComponent),
  "%",
  "%E0%A4%A",
  "%ED%A0%80",
  "%FF",
];

/** JSON source text, because JSON.stringify cannot produce all of these. */
const BAD_JSON_VALUES = [
  ...BAD_TEXTS.map((text) => JSON.stringify(text)),
  '"\\ud800"',
  "null",
  "true",
  "-1",
  "0.5",
  "5e-324",
  "1e308",
  "1e999",
  "2147483648",
  "[]",
  "{}",
  '{"toString":1,"__proto__":{"length":1}}',
  `${"[".repeat(20_000)}${"]".repeat(20_000)}`,
  `${'{"a":'.repeat(10_000)}1${"}".repeat(10_000)}`,
];

const PLACEHOLDER = "<placeholder>";

/** Returns the JSON texts in which `value`, or one of its fields at any depth, is a bad value. */
export function listBadVariants(value) {
  if (!isPlainObject(value)) return BAD_JSON_VALUES;
  const fieldVariants = Object.entries(value).flatMap(([name, field]) => {
    const template = JSON.stringify({ ...value, [name]: PLACEHOLDER });
    return listBadVariants(field).map((json) => template.replace(`"${PLACEHOLDER}"`, () => json));
  });
  return [...BAD_JSON_VALUES, ...fieldVariants];
}
