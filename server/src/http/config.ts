import { z } from "zod";

export const httpConfigSchema = z
  .object({
    HOST: z.string().default("0.0.0.0"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  })
  .transform((env) => ({
    host: env.HOST,
    port: env.PORT,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
  }));

export type HttpConfig = z.output<typeof httpConfigSchema>;
