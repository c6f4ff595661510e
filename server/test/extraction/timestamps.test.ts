import { expect, it } from "vitest";
import { createCaptions, extractFrom } from "./fixtures.js";

function getTimestamps(video) {
  return Object.fromEntries(
    extractFrom(video).mentions.map((mention) => [mention.productId, mention.timestampSec]),
  );
}

it.each([
  ["2:31 Pomlo Jelly Lip Oil", 151],
  ["[02:31] - Pomlo Jelly Lip Oil", 151],
  ["Pomlo Jelly Lip Oil - 2:31", 151],
  ["Pomlo Jelly Lip Oil (2:31) https://shop.example/a", 151],
  ["2:31-3:10 Pomlo Jelly Lip Oil", 151],
  ["1:02:31 Pomlo Jelly Lip Oil", 3751],
  ["0:00 Pomlo Jelly Lip Oil", 0],
])("reads the chapter %s", (description, expectedSec) => {
  expect(getTimestamps({ description })).toEqual({ "lip-oil": expectedSec });
});

it.each([
  "0:30 Pomlo Jelly Lip Oil | 1:10 Kelvane Niacinamide 10% Serum",
  "Pomlo Jelly Lip Oil 0:30, Kelvane Niacinamide 10% Serum 1:10",
])("reads several chapters on the line %s", (description) => {
  expect(getTimestamps({ description })).toEqual({ "lip-oil": 30, serum: 70 });
});

it.each([
  "Pomlo Jelly Lip Oil",
  "0:00 Intro\n4:10 Outro\nPomlo Jelly Lip Oil",
  "Pomlo Jelly Lip Oil launches at 9:30 am",
  "Pomlo Jelly Lip Oil restocks on Friday at 10:00",
  "Pomlo Jelly Lip Oil https://shop.example/a?at=2:31",
])("invents no timestamp for %j", (description) => {
  expect(getTimestamps({ description })).toEqual({ "lip-oil": null });
});

it("uses the whole second of the cue in which the mention starts", () => {
  const captions = createCaptions({ 3: "hello", 12.8: "this is the pomlo", 15: "jelly lip oil" });

  expect(getTimestamps({ captions })).toEqual({ "lip-oil": 12 });
});

it("collapses duplicates to the earliest timestamp", () => {
  const { mentions } = extractFrom({
    title: "Pomlo Jelly Lip Oil",
    description: "1:00 Pomlo Jelly Lip Oil",
    captions: createCaptions({
      45: "The Pomlo Jelly Lip Oil.",
      200: "The Pomlo Jelly Lip Oil again.",
    }),
  });

  expect(mentions).toMatchObject([{ productId: "lip-oil", timestampSec: 45 }]);
});

it("ignores the timestamp of a doubtful duplicate", () => {
  const doubtfulLine = "0:10 Pomlo is where I got that lip oil";

  expect(extractFrom({ description: doubtfulLine }).mentions[0].confidence).toBeLessThan(0.7);
  expect(getTimestamps({ description: `${doubtfulLine}\n2:00 Pomlo Jelly Lip Oil` })).toEqual({
    "lip-oil": 120,
  });
});

it("keeps the sponsorship of a later duplicate", () => {
  const description = "0:10 Pomlo Jelly Lip Oil\n5:00 Pomlo Jelly Lip Oil*\n\n* = gifted";

  expect(extractFrom({ description }).mentions).toMatchObject([
    { timestampSec: 10, sponsorship: { reason: "gifted_by_brand" } },
  ]);
});
