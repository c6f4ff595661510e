import { z } from "zod";
import type { Routes } from "../http/route.js";

/** An APNs token (hexadecimal) or an FCM token, e.g. "dQ4x-9:APA91bH_k". */
const PUSH_TOKEN_PATTERN = /^[\w:-]{1,1024}$/;

export const notificationRoutes = {
  registerPushToken: {
    method: "put",
    path: "/me/push-token",
    summary: "Store this device's push token for the current session",
    requiresSession: true,
    body: z
      .object({
        token: z.string().regex(PUSH_TOKEN_PATTERN),
        platform: z.enum(["ios", "android"]),
        apnsEnvironment: z.enum(["production", "sandbox"]).default("production"),
      })
      .meta({ id: "PushToken" }),
  },
} satisfies Routes;
