import { expect, it } from "vitest";
import { createCaptions, extractFrom, listVisibleIds } from "./fixtures.js";

it.each([
  ["title", 10_001, "title must have at most 10000 characters, got 10001"],
  ["description", 100_001, "description must have at most 100000 characters, got 100001"],
])("refuses a %s of %i characters", (field, length, expectedMessage) => {
  expect(() => extractFrom({ [field]: "a".repeat(length) })).toThrow(expectedMessage);
});

it("refuses captions whose cues together exceed the limit", () => {
  const captions = createCaptions({ 1: "a".repeat(500_000), 2: "a".repeat(500_001) });

  expect(() => extractFrom({ captions })).toThrow(
    "captions must have at most 1000000 characters, got 1000001",
  );
});

it("finds a product at the end of captions of the maximum length", () => {
  const captions = createCaptions({ 1: " pomlo jelly lip oil".padStart(1_000_000, "hello ") });

  expect(listVisibleIds({ captions })).toEqual(["lip-oil"]);
});

it("finds a product after thousands of brand names", () => {
  const description = `${"Kelvane, ".repeat(6000)}Pomlo Jelly Lip Oil`;

  expect(listVisibleIds({ description })).toEqual(["lip-oil"]);
});
