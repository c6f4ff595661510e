import { z } from "zod";
import { userSchema } from "../account/schemas.js";
import type { Routes } from "../http/route.js";
import { printableTextSchema } from "../http/schemas.js";

export const billingRoutes = {
  grantEntitlement: {
    method: "post",
    path: "/me/entitlement",
    summary: "Verify a store receipt and bind its subscription to the account",
    requiresSession: true,
    body: z
      .object({
        store: z.enum(["app_store", "play_store"]),
        receipt: printableTextSchema
          .min(1)
          .max(20_000)
          .describe("StoreKit's signed transaction, or Google Play's purchase token"),
      })
      .meta({ id: "StoreReceipt" }),
    response: userSchema,
  },
} satisfies Routes;
