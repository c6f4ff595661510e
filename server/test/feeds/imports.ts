import { eq } from "drizzle-orm";
import { products } from "../../src/db/schema/products.js";
import { importFeed } from "../../src/feeds/import-feed.js";
import { listOffers } from "../../src/prices/offers.js";
import { createDevice } from "../notifications/fixtures.js";
import { clock, context, db } from "../support/context.js";
import { createSave, createUser } from "../support/factories.js";
import { writeTemporaryFile } from "../support/temporary-files.js";
import { toCsv } from "./fixtures.js";

export function importContent(content, settings = {}) {
  const location = writeTemporaryFile(content);
  return importFeed(context, { location, retailer: "Shop A", isAffiliate: false, ...settings });
}

export function importRows(rows, settings) {
  return importContent(toCsv(rows), settings);
}

export function importPrice(price, retailer = "Shop A") {
  return importRows([{ price: `${price} USD` }], { retailer });
}

export async function getProduct(name = "Dew Serum") {
  const [product] = await db.select().from(products).where(eq(products.name, name));
  return product;
}

export async function listProductNames() {
  const rows = await db.select().from(products);
  return rows.map((product) => product.name).sort();
}

export async function getOffers(productName) {
  return listOffers(db, (await getProduct(productName)).id, clock.now());
}

/** Saves the product at its current price, for a new user who can receive pushes. */
export async function trackProduct(productName) {
  const user = await createUser();
  await createDevice(user);
  await createSave({ user, product: await getProduct(productName) });
  return user;
}
