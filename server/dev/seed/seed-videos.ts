import { eq } from "drizzle-orm";
import type { Context } from "../../src/context.js";
import { videos } from "../../src/db/schema/videos.js";
import { updateIngestionState } from "../../src/ingestion/creator-state.js";
import { addCreator } from "../../src/ingestion/creators.js";
import { ingestVideos } from "../../src/ingestion/ingest-videos.js";
import { setVideoStream } from "../../src/ingestion/video-streams.js";
import { demoCreators } from "../demo-data.js";
import type { StandIns } from "../stand-ins/create-stand-ins.js";
import { assertRunSucceeded } from "./seed-support.js";

/** Replaces the demo creators' videos. Creators keep their ids, and so their followers. */
export async function seedVideos(context: Context, standIns: StandIns): Promise<void> {
  const { platform, captionsDirectory, videoLibrary } = standIns;
  for (const { handle } of demoCreators) {
    const creator = await addCreator(context, platform, handle);
    await context.db.delete(videos).where(eq(videos.creatorId, creator.id));
    // Videos published before `addedAt` are backfill, which causes no post alert.
    await updateIngestionState(context.db, creator.id, { addedAt: context.clock.now() });
  }
  assertRunSucceeded(await ingestVideos(context, { platform, captionsDirectory }));

  for (const video of demoCreators.flatMap((creator) => creator.videos)) {
    if (video.isRemoved) videoLibrary.removeVideo(video.id);
  }
  assertRunSucceeded(await ingestVideos(context, { platform, captionsDirectory }));

  for (const video of videoLibrary.channels.flatMap((channel) => channel.videos)) {
    await setVideoStream(context.db, video.id, video.streamUrl);
  }
}
