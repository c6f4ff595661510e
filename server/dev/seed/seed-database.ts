import { notInArray } from "drizzle-orm";
import type { Context } from "../../src/context.js";
import { creators } from "../../src/db/schema/videos.js";
import { demoCreators } from "../demo-data.js";
import type { StandIns } from "../stand-ins/create-stand-ins.js";
import { seedLogins } from "./seed-logins.js";
import { seedPrices } from "./seed-prices.js";
import { seedVideos } from "./seed-videos.js";

/** The YouTube stand-in knows no real video, so an ingestion would mark them all as removed. */
async function assertNoRealCreators({ db }: Context): Promise<void> {
  const channelIds = demoCreators.map(({ channelId }) => channelId);
  const [creator] = await db
    .select()
    .from(creators)
    .where(notInArray(creators.channelId, channelIds))
    .limit(1);
  if (!creator) return;
  throw new Error(
    `creator "${creator.name}" is not demo data; set DATABASE_URL to a database for development`,
  );
}

export async function seedDatabase(context: Context, standIns: StandIns): Promise<void> {
  await assertNoRealCreators(context);
  await seedPrices(context, standIns.urls.loopbackUrl);
  await seedVideos(context, standIns);
  await seedLogins(context, standIns.receiptVerifier);
}
