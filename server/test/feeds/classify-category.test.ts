import { expect, it } from "vitest";
import { classifyCategory } from "../../src/feeds/classify-category.js";

it.each([
  ["2592", "skincare"],
  ["3021", "makeup"],
  ["543615", "hair"],
  ["479", "fragrance"],
  ["Health & Beauty > Personal Care > Cosmetics > Skin Care > Makeup Removers", "skincare"],
  ["Health & Beauty > Personal Care > Cosmetics > Perfume & Cologne", "fragrance"],
  ["Hair & Beauty > Make-Up", "makeup"],
  ["Face Serums", "skincare"],
  ["Haarpflege", "hair"],
])("maps %j to %s", (label, expected) => {
  expect(classifyCategory([label], "Untitled")).toBe(expected);
});

it.each(["474", "478", "2619", "Makeup > Brushes", "Home Fragrances", "Pet Shampoo", "Dresses"])(
  "excludes %j whatever the title",
  (label) => {
    expect(classifyCategory([label], "Velvet Lipstick")).toBeNull();
  },
);

it("passes from a general label to the next one", () => {
  expect(classifyCategory(["473", "Hair > Styling"], "Dew Serum")).toBe("hair");
});

it("uses the last product type of the title under a general label", () => {
  expect(classifyCategory(["473"], "Serum Foundation")).toBe("makeup");
});

it.each([
  ["Fig Eau de Parfum", "fragrance"],
  ["Silk Hair Serum", "hair"],
  ["Linen Duvet Cover, Blush", null],
  ["Dog Shampoo", null],
])("classifies %j without a label as %s", (title, expected) => {
  expect(classifyCategory([], title)).toBe(expected);
});
