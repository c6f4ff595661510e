import { z } from "zod";
import { creatorSchema, videoMentionSchema, videoSchema } from "../catalog/schemas.js";
import { createPageSchema, pageQuerySchema } from "../http/pagination.js";
import type { Routes } from "../http/route.js";
import { dateTimeSchema, idSchema } from "../http/schemas.js";

const creatorParamsSchema = z.object({ creatorId: idSchema });

const followSchema = z
  .object({ creatorId: z.string(), followedAt: dateTimeSchema, creator: creatorSchema })
  .meta({ id: "Follow" });

const feedVideoSchema = videoSchema
  .extend({
    creator: creatorSchema,
    mentionCount: z.number(),
    mentions: z.array(videoMentionSchema).describe("The first 10, by time"),
  })
  .meta({ id: "FeedVideo" });

export const followRoutes = {
  listFollows: {
    method: "get",
    path: "/me/follows",
    summary: "List followed creators, newest first, 200 a page",
    requiresSession: true,
    query: pageQuerySchema,
    response: createPageSchema(followSchema),
  },
  followCreator: {
    method: "put",
    path: "/me/follows/:creatorId",
    summary: "Follow a creator. Requires Pro",
    requiresSession: true,
    params: creatorParamsSchema,
  },
  unfollowCreator: {
    method: "delete",
    path: "/me/follows/:creatorId",
    summary: "Unfollow a creator",
    requiresSession: true,
    params: creatorParamsSchema,
  },
  listFeedVideos: {
    method: "get",
    path: "/me/feed",
    summary: "List followed creators' videos that have mentions, newest first. Requires Pro",
    requiresSession: true,
    query: pageQuerySchema,
    response: createPageSchema(feedVideoSchema),
  },
} satisfies Routes;

export type Follow = z.output<typeof followSchema>;
export type FeedVideo = z.output<typeof feedVideoSchema>;
