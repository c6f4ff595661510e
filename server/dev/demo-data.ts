import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { parse } from "yaml";
import { z } from "zod";
import { CATEGORIES } from "../src/categories.js";

export function getDemoPath(relativePath: string): string {
  return fileURLToPath(new URL(`demo/${relativePath}`, import.meta.url));
}

export function getMediaUrl(standInUrl: string, mediaPath: string): string {
  return `${standInUrl}/media/${mediaPath}`;
}

/** Reads a YAML or JSON file that holds a list of `itemSchema`. */
function readDemoList<Item>(relativePath: string, itemSchema: z.ZodType<Item>): Item[] {
  const content: unknown = parse(readFileSync(getDemoPath(relativePath), "utf8"));
  const result = z.array(itemSchema).safeParse(content);
  if (result.success) return result.data;
  throw new Error(`invalid demo file ${relativePath}:\n${z.prettifyError(result.error)}`);
}

/** Creates a schema that resolves a slug to the item of `items` that has it. */
function createReferenceSchema<Item extends { slug: string }>(items: Item[]): z.ZodType<Item> {
  return z.string().transform((slug, context) => {
    const item = items.find((candidate) => candidate.slug === slug);
    if (!item) context.addIssue(`unknown slug "${slug}"`);
    return item ?? z.NEVER;
  });
}

const productSchema = z.strictObject({
  slug: z.string(),
  brand: z.string(),
  name: z.string(),
  category: z.enum(CATEGORIES),
  size: z.string(),
  images: z.array(z.string()),
});

const creatorSchema = z.strictObject({
  slug: z.string(),
  name: z.string(),
  subscriberCount: z.int(),
  avatar: z.string(),
});

const videoDraftSchema = z.strictObject({
  title: z.string(),
  description: z.string(),
  /** The file name, without extension, of the video's thumbnail and clip. */
  scene: z.string(),
});

const videoSchema = videoDraftSchema.extend({
  id: z.string(),
  age: z.strictObject({ days: z.int(), hours: z.int() }),
  hasPaidPromotion: z.boolean().default(false),
  hasStream: z.boolean().default(true),
  /** The platform deletes the video after its first ingestion. */
  isRemoved: z.boolean().default(false),
});

const productReferenceSchema = createReferenceSchema(readDemoList("catalog.json", productSchema));

export const demoCreators = readDemoList("creators.json", creatorSchema).map((creator) => ({
  ...creator,
  channelId: `UC${creator.slug.padEnd(22, "_")}`,
  handle: `@${creator.slug}`,
  videos: readDemoList(`videos/${creator.slug}.yaml`, videoSchema),
}));

const listingSchema = z.strictObject({
  product: productReferenceSchema,
  /** Omitted for the product's usual size. */
  size: z.string().optional(),
  soldOutDaysAgo: z.int().optional(),
  prices: z.record(z.string(), z.string()).transform((priceByDaysAgo) => {
    return Object.entries(priceByDaysAgo).map(([key, price]) => ({ daysAgo: Number(key), price }));
  }),
});

const retailerSchema = z.strictObject({
  slug: z.string(),
  name: z.string(),
  isAffiliate: z.boolean(),
  /** Set for a retailer whose feed is no longer read, so that its offers are outdated. */
  feedEndedDaysAgo: z.int().optional(),
  listings: z.array(listingSchema),
});

const loginSchema = z.strictObject({
  email: z.email(),
  description: z.string(),
  subscription: z.enum(["none", "active", "expired"]),
  saves: z.array(productReferenceSchema),
  follows: z.array(createReferenceSchema(demoCreators)),
});

export const demoRetailers = readDemoList("retailers.yaml", retailerSchema);
export const demoLogins = readDemoList("logins.yaml", loginSchema);
export const demoVideoDrafts = readDemoList("video-drafts.yaml", videoDraftSchema);

export type DemoProduct = z.output<typeof productSchema>;
export type DemoListing = z.output<typeof listingSchema>;
export type DemoRetailer = z.output<typeof retailerSchema>;
export type DemoVideo = z.output<typeof videoSchema>;
export type DemoLogin = z.output<typeof loginSchema>;
