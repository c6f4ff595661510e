import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../http/pagination.js";
import type { Routes } from "../http/route.js";
import { idParamsSchema } from "../http/schemas.js";
import {
  categorySchema,
  creatorDetailSchema,
  creatorSchema,
  productDetailSchema,
  productMentionSchema,
  productSummarySchema,
  videoDetailSchema,
} from "./schemas.js";

/** A video platform id, e.g. "aB3_x-9QkLm". */
const VIDEO_ID_PATTERN = /^[\w-]{1,64}$/;

const productSortSchema = z
  .enum(["most_loved", "newest_mention", "price_drop"])
  .meta({ id: "ProductSort" });

const mentionFilterSchema = z.enum(["all", "organic", "sponsored"]).meta({ id: "MentionFilter" });

export const catalogRoutes = {
  listProducts: {
    method: "get",
    path: "/products",
    summary: "List the products mentioned in the last 30 days",
    query: pageQuerySchema.extend({
      category: z.enum(["all", ...categorySchema.options]).default("all"),
      sort: productSortSchema.default("most_loved"),
    }),
    response: createPageSchema(productSummarySchema),
  },
  getProduct: {
    method: "get",
    path: "/products/:id",
    summary: "Get a product with its newest mentions, offers and price history",
    params: idParamsSchema,
    response: productDetailSchema,
  },
  listProductMentions: {
    method: "get",
    path: "/products/:id/mentions",
    summary: "List every mention of a product, newest first",
    params: idParamsSchema,
    query: pageQuerySchema.extend({ filter: mentionFilterSchema.default("all") }),
    response: createPageSchema(productMentionSchema),
  },
  listCreators: {
    method: "get",
    path: "/creators",
    summary: "List the creators who have a mention, by subscriber count",
    query: pageQuerySchema,
    response: createPageSchema(creatorSchema),
  },
  getCreator: {
    method: "get",
    path: "/creators/:id",
    summary: "Get a creator with one page of the products they mention",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: creatorDetailSchema,
  },
  getVideo: {
    method: "get",
    path: "/videos/:id",
    summary: "Get a video with its playback source and products",
    params: z.object({ id: z.string().regex(VIDEO_ID_PATTERN) }),
    response: videoDetailSchema,
  },
} satisfies Routes;

export type TrendingQuery = z.output<typeof catalogRoutes.listProducts.query>;
export type MentionQuery = z.output<typeof catalogRoutes.listProductMentions.query>;
