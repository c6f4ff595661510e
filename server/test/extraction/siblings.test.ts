import { expect, it } from "vitest";
import { buildCatalogIndex } from "../../src/extraction/catalog-index.js";
import { listVisibleIds, PRODUCTS } from "./fixtures.js";

const SIBLINGS = [
  ["foundation", "Ochrene Cosmetics", "Second Dawn Foundation", "makeup"],
  ["powder", "Ochrene Cosmetics", "Moth Wing Pressed Powder", "makeup"],
  ["primer", "Pomlo", "Velvetine Face Primer", "makeup"],
  ["eye-primer", "Pomlo", "Velvetine Eye Primer", "makeup"],
  ["gifted-mascara", "Pomlo", "Gifted Mascara", "makeup"],
  ["cleanser", "Pomlo Skin", "Rainmilk Cleanser", "skincare"],
  ["gloss", "Pomlo", "Rouge Vif Gloss", "makeup"],
  ["sunscreen", "Vif", "Parasol Sunscreen", "skincare"],
  ["flanker", "Orvélie", "Low Tide So Soft", "fragrance"],
].map(([id, brand, name, category]) => ({ id, brand, name, category }));

const index = buildCatalogIndex([...PRODUCTS, ...SIBLINGS], []);

it.each([
  ["the type in a label", "Foundation: Ochrene Second Dawn", "foundation"],
  ["the type in a heading", "CONCEALER\nOchrene Second Dawn", "concealer"],
  ["the product without a qualifier", "Pomlo Velvetine Primer", "primer"],
  ["the product whose qualifier is named", "Pomlo Velvetine Eye Primer", "eye-primer"],
  ["a sister brand's product", "Pomlo Skin Jelly Lip Oil", "lip-oil"],
  ["a name that contains another brand", "Pomlo Rouge Vif Gloss", "gloss"],
  ["the name before an opinion", "Orvélie Low Tide which is so soft", "perfume"],
])("selects %s", (_case, description, expectedId) => {
  expect(listVisibleIds({ description }, index)).toEqual([expectedId]);
});

it.each([
  ["an opposite qualifier", "Ochrene Moth Wing Loose Powder"],
  ["a type that the line lacks", "Blush: Ochrene Second Dawn"],
  ["a disclosure that resembles a name", "Gifted by Pomlo"],
])("selects nothing for %s", (_case, description) => {
  expect(listVisibleIds({ description }, index)).toEqual([]);
});
