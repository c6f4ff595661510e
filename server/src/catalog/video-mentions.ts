import { and, eq, inArray } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mentions } from "../db/schema/mentions.js";
import { brands, products } from "../db/schema/products.js";
import { isVisibleMention, mentionColumns } from "./columns.js";
import { previewColumns, toProductPreview } from "./product-preview.js";
import type { VideoMention } from "./schemas.js";

/** Lists the mentions of all `videoIds` by time, untimed ones last. */
export async function listVideoMentions(
  db: Queryable,
  videoIds: string[],
  now: Date,
): Promise<VideoMention[]> {
  const rows = await db
    .select({ mention: mentionColumns, preview: previewColumns })
    .from(mentions)
    .innerJoin(products, eq(products.id, mentions.productId))
    .innerJoin(brands, eq(brands.id, products.brandId))
    .where(and(inArray(mentions.videoId, videoIds), isVisibleMention))
    .orderBy(mentions.timestampSec, brands.name, products.name, products.id);
  return rows.map((row) => ({ ...row.mention, product: toProductPreview(row.preview, now) }));
}
