import { assert, property, string, stringMatching } from "fast-check";
import { readCodeInput } from "@/lib/sign-in-code";

it.each([
  ["typing", "48", "482", "482"],
  ["deleting", "482", "48", "48"],
  ["pasting a sentence", "", "482915 is your code", "482915"],
  ["pasting after a few digits", "11", "11482915", "482915"],
  ["typing after a complete code", "111111", "1111114", "4"],
])("handles %s", (_edit, previousCode, text, expected) => {
  expect(readCodeInput(text, previousCode)).toBe(expected);
});

it("returns at most six digits for any text", () => {
  assert(
    property(string(), stringMatching(/^\d{0,6}$/), (text, previousCode) => {
      expect(readCodeInput(previousCode + text, previousCode)).toMatch(/^\d{0,6}$/);
    }),
  );
});
