import { z } from "zod";

export const catalogConfigSchema = z
  .object({ TRENDING_CACHE_TTL_MS: z.coerce.number().int().min(0).default(2000) })
  .transform((env) => ({ trendingCacheTtlMs: env.TRENDING_CACHE_TTL_MS }));

export type CatalogConfig = z.output<typeof catalogConfigSchema>;
