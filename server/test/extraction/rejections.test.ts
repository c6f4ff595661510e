import { expect, it } from "vitest";
import { createCaptions, extractFrom, listVisibleIds } from "./fixtures.js";

it.each([
  "The Kelvane Niacinamide 10% Serum broke me out.",
  "I tried the Kelvane Niacinamide 10% Serum. It broke me out.",
  "I regret buying the Kelvane Niacinamide 10% Serum.",
  "kelvane niacinamide 10 serum honestly a waste of money",
  "I would not recommend the Kelvane Niacinamide 10% Serum.",
])("keeps a rejected product below the threshold: %s", (text) => {
  const { mentions } = extractFrom({ captions: createCaptions({ 5: text }) });

  expect(mentions).toMatchObject([{ productId: "serum", confidence: 0.4 }]);
});

it.each([
  "The Kelvane Niacinamide 10% Serum never broke me out.",
  "I don't regret buying the Kelvane Niacinamide 10% Serum.",
  "I use the Kelvane Niacinamide 10% Serum because my old one broke me out.",
  "I hate mornings, but the Kelvane Niacinamide 10% Serum helps.",
  "The Kelvane Niacinamide 10% Serum. I can't recommend it enough.",
])("does not read a rejection into: %s", (text) => {
  expect(listVisibleIds({ captions: createCaptions({ 5: text }) })).toEqual(["serum"]);
});

it("applies a verdict only to the product that it follows", () => {
  const captions = createCaptions({
    5: "I adore the Pomlo Jelly Lip Oil.",
    8: "The Kelvane Niacinamide 10% Serum broke me out.",
  });

  expect(listVisibleIds({ captions })).toEqual(["lip-oil"]);
});

it("hides a listed product that the creator rejects on camera", () => {
  const captions = createCaptions({ 5: "The Pomlo Jelly Lip Oil was a waste of money." });

  expect(listVisibleIds({ description: "Pomlo Jelly Lip Oil", captions })).toEqual([]);
});

it.each([
  ["Products I regret buying", []],
  ["The best and worst of the year", ["lip-oil"]],
  ["The worst lip oil ever?", ["lip-oil"]],
  ["Get ready with me: the worst date of my life", ["lip-oil"]],
  ["Makeup that never fails", ["lip-oil"]],
])("reads the title %s", (title, expectedIds) => {
  expect(listVisibleIds({ title, description: "Pomlo Jelly Lip Oil" })).toEqual(expectedIds);
});

it("hides only the list under a rejecting heading", () => {
  const description = "Misses:\nPomlo Jelly Lip Oil\n\nHits:\nKelvane Niacinamide 10% Serum";

  expect(listVisibleIds({ description })).toEqual(["serum"]);
});

it("shows an approving list in a video of regrets", () => {
  const description = "Pomlo Jelly Lip Oil\n\nBuy instead:\nKelvane Niacinamide 10% Serum";

  expect(listVisibleIds({ title: "Products I regret buying", description })).toEqual(["serum"]);
});

it("hides the products spoken during a rejecting chapter", () => {
  const captions = createCaptions({
    20: "The Pomlo Jelly Lip Oil.",
    130: "The Kelvane Niacinamide 10% Serum.",
  });

  expect(listVisibleIds({ description: "0:00 Favorites\n2:00 Fails", captions })).toEqual([
    "lip-oil",
  ]);
});
