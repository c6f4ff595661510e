import { describe, expect, it } from "vitest";
import { buildCatalogIndex } from "../../src/extraction/catalog-index.js";
import { createCaptions, extractFrom, listVisibleIds, PRODUCTS } from "./fixtures.js";

describe("in a description", () => {
  it.each([
    ["the full name", "Pomlo Jelly Lip Oil", "lip-oil"],
    ["a name with a shade", "POMLO JELLY LIP OIL in Cherry Soda", "lip-oil"],
    ["a name without its subtitle", "Kelvane Cloudnest moisturiser", "moisturizer"],
    ["a name without its type", "Ochrene Second Dawn", "concealer"],
    ["a name written as a compound", "Ochrene Canyon eyeshadow palette", "palette"],
    ["a compound written apart", "Kelvane Cloud Nest Moisturizer", "moisturizer"],
    ["a misspelt name", "Pomlo Big Fluter Mascara", "mascara"],
    ["a misspelt brand", "Kelvaine Cloudnest Moisturizer", "moisturizer"],
    ["a brand without its accent", "Orvelie Low Tide EDP", "perfume"],
    ["a brand with its ampersand spelt out", "Fenn and Tarrow Green Clay Mask", "clay-mask"],
    ["an abbreviated brand", "YSL Velours lipstick", "lipstick"],
    ["a possessive brand", "I finished Pomlo’s lip oil.", "lip-oil"],
    ["the brand after the name", "Green Clay Mask - Fenn & Tarrow", "clay-mask"],
    ["the brand on the line above", "Fenn & Tarrow\nGreen Clay Mask", "clay-mask"],
    ["the brand as a handle", "Green Clay Mask @fennandtarrow_uk", "clay-mask"],
    ["a brand that is a common word", "Fresh Petal Dew Toner", "toner"],
    ["the plain product among its variants", "Pomlo Big Flutter", "mascara"],
    ["a distinctive name without its brand", "Big Flutter Mascara", "mascara"],
    ["a short name with a shade", "Ochrene Second Dawn Fair Neutral", "concealer"],
    ["a shade named like another product", "Ochrene Canyon Palette - Second Dawn", "palette"],
    ["the brand inside the name", "Meadow Fenn & Tarrow Shampoo", "shampoo"],
    ["a variant that is named", "Pomlo Big Flutter Mascara waterproof", "mascara-waterproof"],
  ])("finds %s", (_case, description, expectedId) => {
    expect(listVisibleIds({ description })).toEqual([expectedId]);
  });

  it.each([
    ["a brand alone", "My whole Pomlo collection"],
    ["a brand and a type alone", "Ochrene concealer"],
    ["another type in the same line", "Ochrene Second Dawn Foundation"],
    ["another line of the same type", "Pomlo Marshmallow Lip Oil"],
    ["a fragrance's flanker", "Orvélie Low Tide Intense"],
    ["a fragrance in another concentration", "Orvélie Low Tide Eau de Toilette"],
    ["a line that starts with an everyday word", "Pomlo Love Flutter Mascara"],
    ["clothing named like a fragrance", "Orvélie Low Tide Dress"],
    ["a brush named after a product", "Ochrene Second Dawn Concealer Brush"],
    ["the same name from another brand", "Zarnell Big Flutter Mascara"],
    ["a name labelled with another brand", "Zarnell: Big Flutter Mascara"],
    ["a short name without any brand", "Meadow Shampoo"],
    ["an everyday phrase", "We walked along the beach at low tide."],
    ["a generic product", "On Sundays I use a green clay mask."],
    ["hashtags", "#pomlo #jelly #lip #oil"],
    ["a linked video's title", "Testing Pomlo Jelly Lip Oil\nhttps://youtu.be/abc"],
    ["a list of other videos", "MORE VIDEOS\nPomlo Jelly Lip Oil test https://short.example/a"],
  ])("ignores %s", (_case, description) => {
    expect(listVisibleIds({ description })).toEqual([]);
  });

  it("finds several products on one line", () => {
    const description = "Pomlo Cheeky Blush Stick, Kelvane Niacinamide 10% Serum";

    expect(listVisibleIds({ description })).toEqual(["blush", "serum"]);
  });

  it("finds two products that share the start of their names", () => {
    const description = "Fenn & Tarrow Meadow Shampoo & Conditioner";

    expect(listVisibleIds({ description })).toEqual(["conditioner", "shampoo"]);
  });

  it("finds a linked product after a list of other videos", () => {
    const description =
      "MORE VIDEOS\nMy haul https://youtu.be/abc\n\nPomlo Jelly Lip Oil https://shop.example/a";

    expect(listVisibleIds({ description })).toEqual(["lip-oil"]);
  });

  it("takes the brand from the title", () => {
    const video = {
      title: "A full face of Pomlo",
      description: "Jelly Lip Oil\nCheeky Blush Stick",
    };

    expect(listVisibleIds(video)).toEqual(["blush", "lip-oil"]);
  });
});

describe("in captions", () => {
  it.each([
    ["a name split across cues", { 5: "next is the pomlo jelly", 7: "lip oil which is lovely" }],
    ["a brand spelt by sound", { 5: "i grabbed my pom low jelly lip oil" }],
    ["the brand after the name", { 5: "this is the jelly lip oil from pomlo" }],
    ["words between brand and name", { 5: "this is from pomlo and it's their jelly lip oil" }],
    [
      "a name before a verb that is also a type",
      { 5: "The Pomlo Jelly Lip Oil highlights my lips." },
    ],
  ])("finds %s", (_case, cues) => {
    expect(listVisibleIds({ captions: createCaptions(cues) })).toEqual(["lip-oil"]);
  });

  it("finds a brand that is a common word after 'and'", () => {
    const captions = createCaptions({ 5: "i packed some cotton pads and fresh petal dew toner" });

    expect(listVisibleIds({ captions })).toEqual(["toner"]);
  });

  it("ignores an unnamed purchase from a brand", () => {
    const captions = createCaptions({ 5: "we walked past pomlo and i got a lip oil" });

    expect(listVisibleIds({ captions })).toEqual([]);
  });

  it("does not give a product to the brand that is spoken next", () => {
    const captions = createCaptions({ 5: "i used the zarnell lip oil pomlo is up next" });

    expect(listVisibleIds({ captions })).toEqual([]);
  });
});

it("recognizes an operator's brand alias", () => {
  const index = buildCatalogIndex(PRODUCTS, [{ brand: "Fenn & Tarrow", alias: "Fenny T" }]);

  expect(listVisibleIds({ description: "Fenny T Green Clay Mask" }, index)).toEqual(["clay-mask"]);
});

it("keeps a name that fits two product lines for review", () => {
  const rival = { id: "other-lip-oil", brand: "Pomlo", name: "Syrup Lip Oil", category: "makeup" };
  const index = buildCatalogIndex([...PRODUCTS, rival], []);

  const { mentions } = extractFrom({ description: "Pomlo lip oil" }, index);

  expect(mentions).toHaveLength(1);
  expect(mentions[0].confidence).toBeLessThan(0.7);
});

it("finds nothing in an empty catalog", () => {
  const index = buildCatalogIndex([], []);

  expect(extractFrom({ description: "Pomlo Jelly Lip Oil" }, index).mentions).toEqual([]);
});

it.each(["a", "a.", "*", "[", "1:", "and "])("finds a product before a long run of %j", (unit) => {
  const text = `Pomlo Jelly Lip Oil. ${unit.repeat(20_000)}`;

  expect(listVisibleIds({ description: text, captions: createCaptions({ 5: text }) })).toEqual([
    "lip-oil",
  ]);
});
