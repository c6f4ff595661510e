import { z } from "zod";

// HS256 requires a key of at least 256 bits.
const MIN_SECRET_LENGTH = 32;

export const authConfigSchema = z
  .object({ JWT_SECRET: z.string().min(MIN_SECRET_LENGTH) })
  .transform((env) => ({ jwtSecret: new TextEncoder().encode(env.JWT_SECRET) }));
