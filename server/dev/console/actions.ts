import { and, eq, gt } from "drizzle-orm";
import { refreshSubscription } from "../../src/billing/entitlements.js";
import { getCreatorDetail } from "../../src/catalog/creator-detail.js";
import { getProductDetail } from "../../src/catalog/product-detail.js";
import type { Context } from "../../src/context.js";
import { subscriptions } from "../../src/db/schema/billing.js";
import { users } from "../../src/db/schema/users.js";
import { AppError } from "../../src/errors.js";
import { checkPrices } from "../../src/feeds/check-prices.js";
import { ingestVideos } from "../../src/ingestion/ingest-videos.js";
import { setVideoStream } from "../../src/ingestion/video-streams.js";
import { deliverNotifications } from "../../src/notifications/deliver-notifications.js";
import type { StandIns } from "../stand-ins/create-stand-ins.js";

// Each action changes a stand-in, and then runs the production code that detects the change.

/** Returns the resulting lowest price, which stays as it was when the import holds `price`. */
export async function changePrice(
  context: Context,
  { priceList, pushSender }: StandIns,
  { productId, price }: { productId: string; price: string },
): Promise<{ lowestPrice: string | null }> {
  const { db, clock } = context;
  priceList.setLowestPrice(await getProductDetail(db, productId, clock.now()), price);
  await checkPrices(context);
  await deliverNotifications(context, pushSender);
  const { lowestPrice } = await getProductDetail(db, productId, clock.now());
  return { lowestPrice };
}

export async function publishVideo(
  context: Context,
  { videoLibrary, platform, captionsDirectory, pushSender }: StandIns,
  creatorId: string,
): Promise<{ videoId: string; title: string }> {
  const { channelId } = await getCreatorDetail(context.db, creatorId, context.clock.now());
  const video = videoLibrary.publishVideo(channelId);
  await ingestVideos(context, { platform, captionsDirectory });
  await setVideoStream(context.db, video.id, video.streamUrl);
  await deliverNotifications(context, pushSender);
  return { videoId: video.id, title: video.title };
}

export async function expireSubscriptions(
  context: Context,
  { receiptVerifier }: StandIns,
  email: string,
): Promise<void> {
  const now = context.clock.now();
  const keys = await context.db
    .select({ store: subscriptions.store, purchaseId: subscriptions.purchaseId })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(and(eq(users.email, email), gt(subscriptions.expiresAt, now)));
  if (keys.length === 0) throw new AppError("not_found", `${email} has no active subscription`);

  for (const key of keys) {
    receiptVerifier.expireSubscription(key.purchaseId, now);
    await refreshSubscription(context, receiptVerifier, key);
  }
}
