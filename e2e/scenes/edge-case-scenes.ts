import { editResponse } from "./responses";
import { createScene } from "./scene";
import { openAs, openCreator, openProduct, scrollToHeading } from "./screens";

const LONG_NAME = "Ultra-Hydrating Overnight Barrier Recovery Cream with Ceramides and Niacinamide";
const LONG_CREATOR_NAME = "Maximiliana Konstantinopoulou Beauty, Books and Slow Living";

/** A retailer's typical photo: a square on white, with the product almost touching the edges. */
const SQUARE_PHOTO_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
    <rect width="600" height="600" fill="white"/>
    <rect x="12" y="220" width="576" height="330" rx="48" fill="teal"/>
    <rect x="36" y="50" width="528" height="160" rx="24" fill="goldenrod"/>
  </svg>`,
)}`;

const longNames = {
  name: LONG_NAME,
  brand: "Laboratoires Dermatologiques de la Côte Sauvage",
  lowestPrice: "1106.18",
  hasSponsoredMention: true,
};
const manyMentions = {
  mentionCount: 200,
  sponsoredMentionCount: 37,
  creatorCount: 128,
  loveScore: 512.4,
};
const squarePhoto = { imageUrls: [SQUARE_PHOTO_URL] };
const noImageOrPrice = {
  imageUrls: [],
  lowestPrice: null,
  currency: null,
  priceStatus: null,
  priceDropPercent: 0,
};
const unusualCreator = { name: LONG_CREATOR_NAME, avatarUrl: null, subscriberCount: null };
const productEdits = [
  { ...longNames, ...manyMentions, ...squarePhoto },
  noImageOrPrice,
  { ...longNames, ...squarePhoto },
];

function editNestedProducts(items) {
  return items.map((item, index) => ({
    ...item,
    product: { ...item.product, ...productEdits[index] },
  }));
}

async function openEditedProduct(fixtures, editProduct, subpath) {
  await editResponse(fixtures, "/products/*", editProduct);
  await openProduct(fixtures, "Jelly Lip Oil", subpath);
}

export const edgeCaseScenes = [
  createScene("edge-trending", LONG_NAME, async (fixtures) => {
    await editResponse(fixtures, "/products?*", ({ items }) => ({
      items: items.map((product, index) => ({ ...product, ...productEdits[index] })),
    }));
    await fixtures.page.goto("/");
  }),
  createScene("edge-product-long", LONG_NAME, (fixtures) =>
    openEditedProduct(fixtures, () => productEdits[0]),
  ),
  createScene("edge-product-bare", "No price yet", (fixtures) =>
    openEditedProduct(fixtures, () => ({ ...noImageOrPrice, offers: [], priceHistory: [] })),
  ),
  createScene("edge-product-one-price", /^We have one price/, async (fixtures) => {
    await openEditedProduct(fixtures, ({ priceHistory }) => ({
      priceHistory: priceHistory.slice(-1),
    }));
    await scrollToHeading(fixtures, "Where to buy");
  }),
  createScene("edge-mentions", "All 200", async (fixtures) => {
    await editResponse(fixtures, "/products/*/mentions?*", ({ items }) => ({
      items: Array.from({ length: 200 }, (_, index) => {
        const mention = items[index % items.length];
        return {
          ...mention,
          id: String(index),
          creator: { ...mention.creator, ...unusualCreator },
        };
      }),
    }));
    await openEditedProduct(fixtures, () => productEdits[0], "/mentions");
  }),
  createScene("edge-video", LONG_CREATOR_NAME, async (fixtures) => {
    await editResponse(fixtures, "/videos/*", ({ creator, mentions }) => ({
      title: `I tried the ${LONG_NAME} for a year`,
      creator: { ...creator, ...unusualCreator },
      mentions: editNestedProducts(mentions),
    }));
    await fixtures.page.goto("/videos/demo-ama-01");
  }),
  createScene("edge-creator", LONG_CREATOR_NAME, async (fixtures) => {
    await editResponse(fixtures, "/creators/*", () => unusualCreator);
    await openCreator(fixtures);
  }),
  createScene("edge-saved", LONG_NAME, async (fixtures) => {
    await editResponse(fixtures, "/me/saved", ({ items }) => ({
      items: editNestedProducts(items),
    }));
    await openAs(fixtures, "free", "/saved");
  }),
];
