import { buildCatalogIndex } from "../../src/extraction/catalog-index.js";
import { extractMentions } from "../../src/extraction/extract-mentions.js";

export const PRODUCTS = [
  ["lip-oil", "Pomlo", "Jelly Lip Oil", "makeup"],
  ["blush", "Pomlo", "Cheeky Blush Stick", "makeup"],
  ["mascara", "Pomlo", "Big Flutter Mascara", "makeup"],
  ["mascara-mini", "Pomlo", "Mini Big Flutter Mascara", "makeup"],
  ["mascara-waterproof", "Pomlo", "Big Flutter Waterproof Mascara", "makeup"],
  ["concealer", "Ochrene Cosmetics", "Second Dawn Concealer", "makeup"],
  ["palette", "Ochrene Cosmetics", "Canyon Eye Shadow Palette", "makeup"],
  ["moisturizer", "Kelvane", "Cloudnest Moisturizer with Ceramides", "skincare"],
  ["serum", "Kelvane", "Niacinamide 10% Serum", "skincare"],
  ["shampoo", "Fenn & Tarrow", "Meadow Shampoo", "hair"],
  ["conditioner", "Fenn & Tarrow", "Meadow Conditioner", "hair"],
  ["clay-mask", "Fenn & Tarrow", "Green Clay Mask", "skincare"],
  ["perfume", "Orvélie", "Low Tide Eau de Parfum", "fragrance"],
  ["toner", "Fresh", "Petal Dew Toner", "skincare"],
  ["lipstick", "Yves Saint Laurent", "Velours Minuit Lipstick", "makeup"],
].map(([id, brand, name, category]) => ({ id, brand, name, category }));

const defaultIndex = buildCatalogIndex(PRODUCTS, []);

export function extractFrom(fields, index = defaultIndex) {
  const video = { title: "", description: "", captions: [], hasPaidPromotion: false, ...fields };
  return extractMentions(index, video);
}

function listVisibleMentions(fields, index = defaultIndex) {
  return extractFrom(fields, index).mentions.filter((mention) => mention.confidence >= 0.7);
}

export function listVisibleIds(fields, index = defaultIndex) {
  return listVisibleMentions(fields, index)
    .map((mention) => mention.productId)
    .sort();
}

export function listSponsoredIds(fields) {
  return listVisibleMentions(fields)
    .filter((mention) => mention.sponsorship)
    .map((mention) => mention.productId)
    .sort();
}

/** Turns `{ 10: "first cue", 14: "second cue" }` into caption cues. */
export function createCaptions(textsByStartSec) {
  return Object.entries(textsByStartSec).map(([startSec, text]) => ({
    startSec: Number(startSec),
    text,
  }));
}
