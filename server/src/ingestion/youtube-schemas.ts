import { z } from "zod";
import { toStorableText } from "../db/storable-text.js";
import type { PlatformChannel, PlatformVideo, Upload } from "./video-platform.js";

/** The id of a channel, playlist or video, e.g. "UCx3_9fT-b". */
const PLATFORM_ID_PATTERN = /^[\w-]{1,100}$/;
const THUMBNAIL_SIZES = ["maxres", "standard", "high", "medium", "default"];

export const platformIdSchema = z.string().regex(PLATFORM_ID_PATTERN);

const textSchema = z.string().transform(toStorableText);
const dateSchema = z.iso.datetime({ offset: true }).transform((value) => new Date(value));

/** Parses a `thumbnails` object to the URL of its largest size. */
const thumbnailUrlSchema = z
  .record(z.string(), z.object({ url: z.url({ protocol: /^https?$/ }).pipe(textSchema) }))
  .transform((thumbnails) => THUMBNAIL_SIZES.map((size) => thumbnails[size]).find(Boolean))
  .transform((thumbnail) => thumbnail?.url ?? null)
  .catch(null);

const subscriberCountSchema = z
  .object({
    subscriberCount: z.coerce.number().pipe(z.int32().nonnegative()),
    hiddenSubscriberCount: z.boolean().optional(),
  })
  .transform((statistics) => (statistics.hiddenSubscriberCount ? null : statistics.subscriberCount))
  .catch(null);

export const channelItemSchema = z
  .object({
    id: platformIdSchema,
    snippet: z.object({
      title: textSchema,
      customUrl: textSchema.nullish(),
      thumbnails: thumbnailUrlSchema,
    }),
    contentDetails: z.object({ relatedPlaylists: z.object({ uploads: platformIdSchema }) }),
    statistics: subscriberCountSchema,
  })
  .transform(({ id, snippet, contentDetails, statistics }): PlatformChannel => ({
    id,
    handle: snippet.customUrl?.toLowerCase() ?? null,
    name: snippet.title,
    avatarUrl: snippet.thumbnails,
    subscriberCount: statistics,
    uploadsPlaylistId: contentDetails.relatedPlaylists.uploads,
  }));

export const playlistItemSchema = z
  .object({
    contentDetails: z.object({
      videoId: platformIdSchema,
      videoPublishedAt: dateSchema.nullable().catch(null),
    }),
  })
  .transform(({ contentDetails }): Upload => ({
    videoId: contentDetails.videoId,
    publishedAt: contentDetails.videoPublishedAt,
  }));

export const videoItemSchema = z
  .object({
    id: platformIdSchema,
    snippet: z.object({
      title: textSchema,
      description: textSchema.nullish(),
      publishedAt: dateSchema,
      thumbnails: thumbnailUrlSchema,
      liveBroadcastContent: z.string().default("none"),
    }),
    status: z
      .object({
        privacyStatus: z.string().default("public"),
        embeddable: z.boolean().default(true),
        madeForKids: z.boolean().default(false),
      })
      .prefault({}),
    paidProductPlacementDetails: z
      .object({ hasPaidProductPlacement: z.boolean().default(false) })
      .prefault({}),
  })
  .transform(({ id, snippet, status, paidProductPlacementDetails }): PlatformVideo => ({
    id,
    isPublic: status.privacyStatus === "public",
    isLiveOrUpcoming: snippet.liveBroadcastContent !== "none",
    details: {
      title: snippet.title,
      description: snippet.description ?? "",
      publishedAt: snippet.publishedAt,
      thumbnailUrl: snippet.thumbnails,
      hasPaidPromotion: paidProductPlacementDetails.hasPaidProductPlacement,
      // Embedding a video that is made for kids has legal requirements; it opens externally.
      isEmbeddable: status.embeddable && !status.madeForKids,
    },
  }));

/**
 * A reply without results can omit `items`, but not every field. Requiring one of them keeps
 * unrelated JSON, such as `{}` from a proxy, from marking every requested video as removed.
 */
export const listReplySchema = z
  .object({
    kind: z.string().optional(),
    pageInfo: z.object({}).optional(),
    items: z.array(z.unknown()).optional(),
    nextPageToken: z.string().optional(),
  })
  .refine((reply) => reply.items ?? reply.kind ?? reply.pageInfo, "is not a list");

export const errorReplySchema = z
  .object({
    error: z.object({
      message: z.string().optional(),
      errors: z.array(z.object({ reason: z.string().optional() })).optional(),
    }),
  })
  .transform(({ error }) => ({ reason: error.errors?.[0]?.reason, message: error.message }))
  .catch({ reason: undefined, message: undefined });
