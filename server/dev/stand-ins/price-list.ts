import Big from "big.js";
import { minBy } from "es-toolkit";
import { AppError } from "../../src/errors.js";
import {
  demoRetailers,
  type DemoListing,
  type DemoProduct,
  type DemoRetailer,
} from "../demo-data.js";

export interface DemoOffer {
  product: DemoProduct;
  size: string;
  price: string;
  isInStock: boolean;
}

/** What the demo retailers charge: retailers.yaml, and the console's changes to it. */
export interface PriceList {
  listOffers(retailer: DemoRetailer, daysAgo: number): DemoOffer[];
  /** Sets one retailer's price to `price`, and raises any other that is below it. */
  setLowestPrice(product: Pick<DemoProduct, "brand" | "name">, price: string): void;
}

function findPrice(listing: DemoListing, daysAgo: number): string | undefined {
  const earlierChanges = listing.prices.filter((change) => change.daysAgo >= daysAgo);
  return minBy(earlierChanges, (change) => change.daysAgo)?.price;
}

/** The listings that count toward a product's lowest price today. */
const currentListings = demoRetailers
  .filter((retailer) => retailer.feedEndedDaysAgo === undefined)
  .flatMap((retailer) => retailer.listings)
  .filter((listing) => listing.size === undefined && listing.soldOutDaysAgo === undefined);

export function createPriceList(): PriceList {
  const priceOverrides = new Map<DemoListing, string>();

  return {
    listOffers(retailer, daysAgo) {
      return retailer.listings.flatMap((listing) => {
        const { product, size = product.size, soldOutDaysAgo } = listing;
        const price = priceOverrides.get(listing) ?? findPrice(listing, daysAgo);
        const isInStock = soldOutDaysAgo === undefined || daysAgo > soldOutDaysAgo;
        return price ? { product, size, price, isInStock } : [];
      });
    },
    setLowestPrice({ brand, name }, price) {
      const [firstListing, ...otherListings] = currentListings.filter(({ product }) => {
        return product.brand === brand && product.name === name;
      });
      if (!firstListing) {
        throw new AppError("invalid_request", `no demo feed has ${brand} ${name} in stock`);
      }
      priceOverrides.set(firstListing, price);
      for (const listing of otherListings) {
        if (Big(price).gt(findPrice(listing, 0) ?? price)) priceOverrides.set(listing, price);
        else priceOverrides.delete(listing);
      }
    },
  };
}
