import { range } from "es-toolkit";
import { addFeed } from "../../src/feeds/feed-registry.js";
import { queuePriceAlerts } from "../../src/notifications/price-alerts.js";
import { toCsv } from "../feeds/fixtures.js";
import { importPrice, trackProduct } from "../feeds/imports.js";
import { toPem, writeCredentialFile } from "../google/credential-files.js";
import {
  buildChannel,
  buildDailyVideos,
  createSerum,
  startWithCreators,
} from "../ingestion/support.js";
import { apnsKeyPair, startApnsStandIn } from "../notifications/apns-stand-in.js";
import { createDevice } from "../notifications/fixtures.js";
import { clock, db } from "../support/context.js";
import { createProduct, createSave, createUser } from "../support/factories.js";
import { startLocalServer } from "../support/local-server.js";

/** Publishes videos that each mention one product. Returns the worker's environment. */
export async function prepareIngestion(videoCount) {
  await createSerum();
  const { config } = await startWithCreators([buildChannel(buildDailyVideos(videoCount))]);
  return { YOUTUBE_API_URL: config.apiUrl };
}

/** Serves a feed that adds one product, and lowers a saved one from 20.00 to 18.00. */
export async function preparePriceCheck() {
  await importPrice("20.00", "Shop A");
  await trackProduct();
  const feed = toCsv([
    { price: "18.00 USD" },
    { title: "Night Cream", link: "https://shop.example/night-cream", price: "30.00 USD" },
  ]);
  const url = await startLocalServer((_request, response) => response.end(feed));
  await addFeed(db, { url, retailer: "Shop A", isAffiliate: false });
}

/** Queues one alert each for the devices "device-0", "device-1" and so on. */
export async function prepareDelivery(alertCount, apnsReplies) {
  const product = await createProduct({ lowestPrice: "18.00" });
  for (const index of range(alertCount)) {
    const user = await createUser();
    await createDevice(user, `device-${index}`);
    await createSave({ user, product, priceAtSave: "20.00" });
  }
  await queuePriceAlerts(db, clock.now());

  const apns = await startApnsStandIn(apnsReplies);
  const environment = {
    APNS_KEY_FILE: writeCredentialFile(toPem(apnsKeyPair.privateKey)),
    APNS_KEY_ID: "KEY1234567",
    APPLE_TEAM_ID: "TEAM123456",
    APNS_URL: apns.url,
    APNS_SANDBOX_URL: apns.url,
  };
  function listPushes() {
    return apns.requests.map(({ headers }) => ({
      token: headers[":path"].replace("/3/device/", ""),
      id: headers["apns-collapse-id"],
    }));
  }
  return { environment, listPushes };
}
