import { expect, it } from "vitest";
import { extractFrom, listSponsoredIds } from "./fixtures.js";

const MARKED_LIST = "Pomlo Jelly Lip Oil*\nKelvane Niacinamide 10% Serum**\nFresh Petal Dew Toner";

it.each([
  ["* = gifted", ["lip-oil"]],
  ["*PR sample", ["lip-oil"]],
  ["* indicates gifted", ["lip-oil"]],
  ["*Sent to me", ["lip-oil"]],
  ["(*) PR/gifted", ["lip-oil"]],
  ["* denotes a paid partnership", ["lip-oil"]],
  ["Anything marked with an asterisk was sent to me by the brand.", ["lip-oil"]],
  ["Products with a * were gifted", ["lip-oil"]],
  ["*These were gifted by the brands", ["lip-oil"]],
  ["PR samples are marked **", ["serum"]],
  ["* = affiliate link, ** = gifted", ["serum"]],
  ["* gifted ** affiliate link", ["lip-oil"]],
  ["Gifted*", ["lip-oil"]],
  ["*gifted, the rest I bought", ["lip-oil"]],
  ["Products marked * were sent to me by PR companies", ["lip-oil"]],
  ["*Ad - affiliate link", []],
  ["* Some products were sent to me", []],
  ["* = affiliate link", []],
  ["† = gifted", []],
])("follows the legend: %s", (legend, expectedIds) => {
  expect(listSponsoredIds({ description: `${MARKED_LIST}\n\n${legend}` })).toEqual(expectedIds);
});

it("leaves the brand's unmarked products organic", () => {
  const description = "*Pomlo Jelly Lip Oil\nPomlo Cheeky Blush Stick\n\n* = gifted";

  expect(listSponsoredIds({ description })).toEqual(["lip-oil"]);
});

it("does not make the video sponsored when no product carries the marker", () => {
  const description = "Pomlo Jelly Lip Oil\n\n* indicates a PR sample";

  expect(extractFrom({ description }).isSponsoredVideo).toBe(false);
});
