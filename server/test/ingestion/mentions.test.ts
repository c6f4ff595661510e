import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { brandAliases } from "../../src/db/schema/products.js";
import { mergeProducts } from "../../src/products/merge-products.js";
import { decideMentions } from "../../src/review/decisions.js";
import { MS_PER_HOUR } from "../../src/time.js";
import { clock, context, db, getDaysAgo } from "../support/context.js";
import { createProduct } from "../support/factories.js";
import {
  buildChannel,
  buildVideo,
  createSerum,
  ingestOneVideo,
  listMentions,
  listVideos,
  startWithCreators,
} from "./support.js";

const GIFT = { reason: "gifted_by_brand", source: "captions", evidence: "Acme sent me this" };

/** PostgreSQL changes a row's `xmin` on every write, even one that stores equal values. */
async function listRowVersions() {
  const result = await db.execute(sql`
    select xmin::text from creators
    union all select xmin::text from videos
    union all select xmin::text from mentions`);
  return result.rows;
}

async function decideOnlyMention(reviewStatus, correction) {
  const [mention] = await listMentions();
  await decideMentions(context, [mention.id], { reviewStatus, correction });
}

describe("stored mentions", () => {
  it("stores a mention with its video's date", async () => {
    await ingestOneVideo({ publishedAt: new Date("2027-01-05T10:00:00Z") });

    expect(await listMentions()).toMatchObject([
      { timestampSec: 42, publishedAt: new Date("2027-01-05T10:00:00Z"), isVisible: true },
    ]);
  });

  it("stores a mention below the threshold as hidden", async () => {
    await ingestOneVideo({ description: "Acme Dew Serum broke me out, I regret buying it" });

    expect(await listMentions()).toMatchObject([{ isVisible: false }]);
  });

  it("writes no creator, video or mention row in a second run", async () => {
    const { runIngestion } = await ingestOneVideo({ hasPaidPromotion: true });
    const rowVersions = await listRowVersions();
    clock.advance(MS_PER_HOUR);

    const { counts } = await runIngestion();

    expect(counts.extractedVideoCount).toBe(0);
    expect(await listRowVersions()).toEqual(rowVersions);
  });

  it("writes no such row when another extraction has the same result", async () => {
    const { runIngestion } = await ingestOneVideo({ hasPaidPromotion: true });
    const rowVersions = await listRowVersions();
    await createProduct({ brand: "Pomlo", name: "Cloud Blush", category: "makeup" });

    const { counts } = await runIngestion();

    expect(counts.extractedVideoCount).toBe(1);
    expect(await listRowVersions()).toEqual(rowVersions);
  });

  it("keeps a mention's id when its description line is edited", async () => {
    const { runIngestion, video } = await ingestOneVideo();
    const [{ id }] = await listMentions();
    video.description = "1:10 Acme Dew Serum";

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ id, timestampSec: 70 }]);
  });

  it("deletes a mention that an edit removes", async () => {
    const { runIngestion, video } = await ingestOneVideo();
    video.description = "Thanks for watching";

    await runIngestion();

    expect(await listMentions()).toEqual([]);
  });

  it("marks a video and its mention sponsored after a later declaration", async () => {
    const { runIngestion, video } = await ingestOneVideo();
    video.hasPaidPromotion = true;

    await runIngestion();

    expect(await listVideos()).toMatchObject([{ isSponsoredVideo: true }]);
    expect(await listMentions()).toMatchObject([{ sponsored: true }]);
  });
});

describe("catalog changes", () => {
  it("finds a new product in an older stored video", async () => {
    const video = buildVideo({ publishedAt: getDaysAgo(90) });
    const { runIngestion } = await startWithCreators([buildChannel([video])]);
    await runIngestion();
    const product = await createSerum();

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ productId: product.id }]);
  });

  it("finds a new alias in a stored video", async () => {
    const { runIngestion, product } = await ingestOneVideo({
      description: "0:42 Zephyrine Dew Serum",
    });
    await db
      .insert(brandAliases)
      .values({ alias: "Zephyrine", normalizedAlias: "zephyrine", brandId: product.brandId });

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ productId: product.id, isVisible: true }]);
  });

  it("keeps a mention with the product that its own was merged into", async () => {
    const { runIngestion, product } = await ingestOneVideo();
    const [{ id }] = await listMentions();
    const target = await createProduct({ name: "Morning Glow Elixir" });
    await mergeProducts(db, product.id, target.id, clock.now());

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ id, productId: target.id }]);
  });
});

describe("an operator's decision", () => {
  it("keeps a rejected mention hidden after an edit", async () => {
    const { runIngestion, video } = await ingestOneVideo();
    await decideOnlyMention("rejected");
    video.description = "1:10 Acme Dew Serum";

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ reviewStatus: "rejected", isVisible: false }]);
  });

  it.each(["approved", "rejected"])(
    "keeps a mention that is %s and no longer extracted",
    async (reviewStatus) => {
      const { runIngestion, video } = await ingestOneVideo();
      await decideOnlyMention(reviewStatus);
      video.description = "Thanks for watching";

      await runIngestion();

      expect(await listMentions()).toMatchObject([{ reviewStatus }]);
    },
  );

  it("keeps successive corrections after an edit", async () => {
    const { runIngestion, video } = await ingestOneVideo();
    await decideOnlyMention("approved", { timestampSec: 95 });
    await decideOnlyMention("approved", { sponsorship: GIFT });
    video.description = "1:10 Acme Dew Serum";

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ timestampSec: 95, sponsorship: GIFT }]);
  });

  it("still updates the fields that were not corrected", async () => {
    const { runIngestion, video } = await ingestOneVideo();
    await decideOnlyMention("approved", { sponsorship: GIFT });
    video.description = "1:10 Acme Dew Serum";

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ timestampSec: 70 }]);
  });

  it("keeps a removed badge removed", async () => {
    const { runIngestion, video } = await ingestOneVideo({ title: "My routine #ad" });
    await decideOnlyMention("approved", { sponsorship: null });
    video.description = "1:10 Acme Dew Serum";

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ sponsored: false }]);
  });

  it("restores a removed badge when the creator declares paid promotion", async () => {
    const { runIngestion, video } = await ingestOneVideo();
    await decideOnlyMention("approved", { sponsorship: null });
    video.hasPaidPromotion = true;

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ sponsored: true }]);
  });

  it("applies a later paid promotion to a mention that is no longer extracted", async () => {
    const { runIngestion, video } = await ingestOneVideo();
    await decideOnlyMention("approved");
    Object.assign(video, { description: "Thanks for watching", hasPaidPromotion: true });

    await runIngestion();

    expect(await listMentions()).toMatchObject([{ sponsored: true }]);
  });
});
