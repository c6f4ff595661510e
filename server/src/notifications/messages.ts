import { formatPrice } from "../format-price.js";
import type { PushMessage } from "./push-sender.js";

/** Also keeps every payload below the 4,096 bytes that APNs and FCM accept. */
const MAX_NAME_LENGTH = 80;

interface PriceDrop {
  id: string;
  refId: string;
  brand: string;
  name: string;
  currency: string;
  price: string;
  previousPrice: string;
}

interface CreatorPost {
  id: string;
  refId: string;
  creatorName: string;
  videoTitle: string;
  productCount: number;
}

function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_NAME_LENGTH - 1).join("")}…`;
}

export function createPriceDropMessage(drop: PriceDrop): PushMessage {
  const productName = truncateName(`${drop.brand} ${drop.name}`);
  const price = formatPrice(drop.price, drop.currency);
  const previousPrice = formatPrice(drop.previousPrice, drop.currency);
  return {
    id: drop.id,
    title: `Price drop: now ${price}`,
    body: `${productName} is down from ${previousPrice}.`,
    data: { type: "price_drop", refId: drop.refId },
  };
}

export function createCreatorPostMessage(post: CreatorPost): PushMessage {
  const products = post.productCount === 1 ? "the product" : `the ${post.productCount} products`;
  return {
    id: post.id,
    title: `New from ${truncateName(post.creatorName)}`,
    body: `See ${products} in “${truncateName(post.videoTitle)}”`,
    data: { type: "creator_post", refId: post.refId },
  };
}
