import { z } from "zod";
import { productSummarySchema } from "../catalog/schemas.js";
import { createPageSchema, pageQuerySchema } from "../http/pagination.js";
import type { Routes } from "../http/route.js";
import { dateTimeSchema, decimalSchema, idSchema } from "../http/schemas.js";

const productParamsSchema = z.object({ productId: idSchema });

const saveSchema = z
  .object({ productId: z.string(), priceAtSave: decimalSchema.nullable() })
  .meta({ id: "Save" });

const savedProductSchema = saveSchema
  .extend({ savedAt: dateTimeSchema, product: productSummarySchema })
  .meta({ id: "SavedProduct" });

export const saveRoutes = {
  listSavedProducts: {
    method: "get",
    path: "/me/saved",
    summary: "List saved products, newest first",
    requiresSession: true,
    query: pageQuerySchema,
    response: createPageSchema(savedProductSchema),
  },
  listSaves: {
    method: "get",
    path: "/me/saved/index",
    summary: "List saves without their products, 1,000 a page",
    requiresSession: true,
    query: pageQuerySchema,
    response: createPageSchema(saveSchema),
  },
  saveProduct: {
    method: "put",
    path: "/me/saved/:productId",
    summary: "Save a product. Saving twice changes nothing",
    requiresSession: true,
    params: productParamsSchema,
    response: saveSchema,
  },
  removeSave: {
    method: "delete",
    path: "/me/saved/:productId",
    summary: "Remove a save",
    requiresSession: true,
    params: productParamsSchema,
  },
  restoreSave: {
    method: "post",
    path: "/me/saved/:productId/restore",
    summary: "Undo a removal, keeping the original price and date",
    requiresSession: true,
    params: productParamsSchema,
    response: saveSchema,
  },
} satisfies Routes;

export type Save = z.output<typeof saveSchema>;
export type SavedProduct = z.output<typeof savedProductSchema>;
