import { Router } from "express";
import Papa from "papaparse";
import { AppError } from "../../src/errors.js";
import { demoRetailers, getMediaUrl, type DemoRetailer } from "../demo-data.js";
import { compilePage } from "../pages.js";
import type { DemoOffer, PriceList } from "./price-list.js";

const GOOGLE_CATEGORY_IDS = { skincare: 567, makeup: 477, hair: 486, fragrance: 479 };

const renderShopPage = compilePage("shop");

function getRetailer(slug: string): DemoRetailer {
  const retailer = demoRetailers.find((candidate) => candidate.slug === slug);
  if (!retailer) throw new AppError("not_found", `retailer "${slug}" does not exist`);
  return retailer;
}

function getItemId({ product, size }: DemoOffer): string {
  return `${product.slug}-${size.replace(" ", "")}`;
}

function toMerchantRow(standInUrl: string, retailer: DemoRetailer, offer: DemoOffer): object {
  const { product, size } = offer;
  const [imageUrl, ...otherImageUrls] = product.images.map((path) => getMediaUrl(standInUrl, path));
  return {
    id: getItemId(offer),
    title: `${product.brand} ${product.name} ${size}`,
    brand: product.brand,
    google_product_category: GOOGLE_CATEGORY_IDS[product.category],
    size,
    price: `${offer.price} USD`,
    availability: offer.isInStock ? "in_stock" : "out_of_stock",
    link: `${standInUrl}/shops/${retailer.slug}/${getItemId(offer)}`,
    image_link: imageUrl,
    additional_image_link: otherImageUrls.join(","),
  };
}

/** Serves each retailer's shop pages and Google Merchant feed. `?daysAgo=` selects a past feed. */
export function createRetailerRouter(priceList: PriceList, standInUrl: string): Router {
  const router = Router();

  router.get("/feeds/:retailerSlug.csv", (request, response) => {
    const retailer = getRetailer(request.params.retailerSlug);
    const offers = priceList.listOffers(retailer, Number(request.query.daysAgo ?? 0));
    const rows = offers.map((offer) => toMerchantRow(standInUrl, retailer, offer));
    response.type("csv").send(Papa.unparse(rows));
  });

  router.get("/shops/:retailerSlug/:itemId", (request, response) => {
    const { retailerSlug, itemId } = request.params;
    const retailer = getRetailer(retailerSlug);
    const offer = priceList.listOffers(retailer, 0).find((entry) => getItemId(entry) === itemId);
    if (!offer) throw new AppError("not_found", `${retailer.name} has no item "${itemId}"`);
    response.send(renderShopPage({ retailer, offer, imagePath: offer.product.images[0] }));
  });

  return router;
}
