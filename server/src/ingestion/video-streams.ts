import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../db/client.js";
import { videos } from "../db/schema/videos.js";

const streamUrlSchema = z.url({ protocol: /^https?$/, normalize: true }).nullable();

/** Makes the app play `url` for the video. A null `url` restores the embedded player. */
export async function setVideoStream(
  db: Queryable,
  videoId: string,
  url: string | null,
): Promise<void> {
  const result = streamUrlSchema.safeParse(url);
  if (!result.success) throw new Error(`url must be an http(s) URL, got "${url}"`);

  const [video] = await db
    .update(videos)
    .set({ streamUrl: result.data })
    .where(eq(videos.id, videoId))
    .returning({ id: videos.id });
  if (!video) throw new Error(`videoId "${videoId}" is not a stored video`);
}
