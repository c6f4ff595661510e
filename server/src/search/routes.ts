import { z } from "zod";
import { creatorSchema, productSummarySchema } from "../catalog/schemas.js";
import type { Routes } from "../http/route.js";
import { printableTextSchema } from "../http/schemas.js";

export const searchRoutes = {
  searchCatalog: {
    method: "get",
    path: "/search",
    summary: "Find up to 20 products and 10 creators",
    query: z.object({ q: printableTextSchema.min(2).max(100) }),
    response: z
      .object({ products: z.array(productSummarySchema), creators: z.array(creatorSchema) })
      .meta({ id: "SearchResults" }),
  },
} satisfies Routes;

export type SearchResults = z.output<typeof searchRoutes.searchCatalog.response>;
