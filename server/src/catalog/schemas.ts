import { z } from "zod";
import { CATEGORIES } from "../categories.js";
import { priceStatusEnum } from "../db/schema/products.js";
import { SPONSORSHIP_REASONS, SPONSORSHIP_SOURCES } from "../extraction/types.js";
import { dateTimeSchema, decimalSchema } from "../http/schemas.js";

export const categorySchema = z.enum(CATEGORIES).meta({ id: "Category" });

const productPreviewSchema = z
  .object({
    id: z.string(),
    brand: z.string(),
    name: z.string(),
    category: categorySchema,
    imageUrls: z.array(z.string()),
    lowestPrice: decimalSchema.nullable(),
    currency: z.string().nullable(),
    priceStatus: z.enum(priceStatusEnum.enumValues).nullable(),
  })
  .meta({ id: "ProductPreview" });

export const productSummarySchema = productPreviewSchema
  .extend({
    loveScore: z.number().describe("Of the last 30 days; 0 without a recent mention"),
    creatorCount: z.number(),
    mentionCount: z.number(),
    sponsoredMentionCount: z.number(),
    hasSponsoredMention: z.boolean().describe("Whatever the mention's date"),
    lastMentionAt: dateTimeSchema.nullable(),
    priceDropPercent: z.number().describe("Below the 30-day high; 0 without a drop"),
    creatorAvatarUrls: z.array(z.string()).describe("Of up to five creators who mentioned it"),
  })
  .meta({
    id: "ProductSummary",
    description: "Counts cover the last 30 days in GET /products, and all time elsewhere.",
  });

export const creatorSchema = z
  .object({
    id: z.string(),
    channelId: z.string(),
    name: z.string(),
    avatarUrl: z.string().nullable(),
    subscriberCount: z.number().nullable(),
    lastVideoAt: dateTimeSchema.nullable(),
  })
  .meta({ id: "Creator" });

export const videoSchema = z
  .object({
    id: z.string(),
    creatorId: z.string(),
    title: z.string(),
    publishedAt: dateTimeSchema,
    thumbnailUrl: z.string().nullable(),
    isSponsoredVideo: z.boolean(),
    isAvailable: z.boolean(),
  })
  .meta({ id: "Video" });

const sponsorshipSchema = z
  .object({
    reason: z.enum(SPONSORSHIP_REASONS),
    source: z.enum(SPONSORSHIP_SOURCES),
    evidence: z.string().nullable(),
  })
  .meta({ id: "Sponsorship" });

const mentionSchema = z.object({
  id: z.string(),
  productId: z.string(),
  videoId: z.string(),
  creatorId: z.string(),
  timestampSec: z.number().nullable(),
  sponsored: z.boolean(),
  sponsorship: sponsorshipSchema.nullable(),
  confidence: z.number(),
  quote: z.string(),
});

export const productMentionSchema = mentionSchema
  .extend({
    creator: creatorSchema,
    video: videoSchema,
    creatorVideoCount: z.number().describe("This creator's videos that mention the product"),
  })
  .meta({ id: "ProductMention" });

export const videoMentionSchema = mentionSchema
  .extend({ product: productPreviewSchema })
  .meta({ id: "VideoMention" });

const offerSchema = z
  .object({
    id: z.string(),
    productId: z.string(),
    retailer: z.string(),
    url: z.string(),
    isAffiliate: z.boolean(),
    price: decimalSchema,
    currency: z.string(),
    checkedAt: dateTimeSchema,
    size: z.string().nullable().describe("Null for the product's reference size"),
    shade: z.string().nullable().describe("Set when the retailer's shades differ in price"),
    isInStock: z.boolean(),
    isOutdated: z.boolean(),
    isLowest: z.boolean(),
  })
  .meta({ id: "Offer" });

const dailyPriceSchema = z
  .object({ date: z.string().meta({ format: "date" }), price: decimalSchema })
  .meta({ id: "DailyPrice", description: "The lowest price on one UTC day." });

const scoreBreakdownSchema = z
  .object({
    terms: z.array(
      z.object({
        type: z.enum(["organic_creators", "organic_mentions", "sponsored_mentions"]),
        count: z.number(),
        weight: z.number(),
      }),
    ),
    recencyFactor: z.number(),
  })
  .meta({ id: "ScoreBreakdown", description: "loveScore = sum(count × weight) × recencyFactor" });

export const productDetailSchema = productSummarySchema
  .extend({
    referenceSize: z.string().nullable(),
    scoreBreakdown: scoreBreakdownSchema.nullable(),
    mentions: z.array(productMentionSchema).describe("The 10 newest"),
    offers: z.array(offerSchema).describe("Up to 30, the lowest first"),
    priceHistory: z.array(dailyPriceSchema).describe("The last 90 days, oldest first"),
  })
  .meta({ id: "ProductDetail" });

const creatorProductSchema = productPreviewSchema
  .extend({
    lastMentionAt: dateTimeSchema,
    mentionCount: z.number(),
    hasSponsoredMention: z.boolean(),
  })
  .meta({ id: "CreatorProduct", description: "Mention fields cover this creator's videos only." });

export const creatorDetailSchema = creatorSchema
  .extend({
    mentionCount: z.number(),
    sponsoredMentionCount: z.number(),
    products: z.array(creatorProductSchema).describe("One page, newest mention first"),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: "CreatorDetail" });

const playbackSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("stream"), url: z.string() }),
    z.object({ type: z.literal("embed"), videoId: z.string(), isEmbeddable: z.boolean() }),
  ])
  .meta({ id: "Playback" });

export const videoDetailSchema = videoSchema
  .extend({
    playback: playbackSchema,
    watchUrl: z.string(),
    creator: creatorSchema,
    mentions: z.array(videoMentionSchema).describe("Up to 100, by time, untimed ones last"),
  })
  .meta({ id: "VideoDetail" });

export type ProductPreview = z.output<typeof productPreviewSchema>;
export type ProductSummary = z.output<typeof productSummarySchema>;
export type ProductDetail = z.output<typeof productDetailSchema>;
export type ProductMention = z.output<typeof productMentionSchema>;
export type Offer = z.output<typeof offerSchema>;
export type DailyPrice = z.output<typeof dailyPriceSchema>;
export type Creator = z.output<typeof creatorSchema>;
export type CreatorDetail = z.output<typeof creatorDetailSchema>;
export type VideoDetail = z.output<typeof videoDetailSchema>;
export type VideoMention = z.output<typeof videoMentionSchema>;
export type CreatorProduct = z.output<typeof creatorProductSchema>;
export type ScoreBreakdown = z.output<typeof scoreBreakdownSchema>;
