import { z } from "zod";
import { dateTimeSchema } from "../http/schemas.js";

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    createdAt: dateTimeSchema,
    tier: z.enum(["free", "pro"]),
    proExpiresAt: dateTimeSchema.nullable().describe("In the past for a lapsed subscriber"),
    saveLimit: z.number().nullable().describe("Null when saves are unlimited"),
    notifyPriceDrops: z.boolean(),
    notifyCreatorPosts: z.boolean(),
  })
  .meta({ id: "User" });

export type User = z.output<typeof userSchema>;
