import fc from "fast-check";
import { expect, it } from "vitest";
import { foldText } from "../../src/text.js";

it.each([
  ["Orvélie CRÈME", "orvelie creme"],
  ["Cre\u0300me", "creme"],
  ["Œil Straße ﬁx", "oeil strasse fix"],
  ["Wrenna’s — N°5™", "wrenna’s — n°5™"],
])("folds %s", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it("leaves folded text unchanged", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
  );
});
