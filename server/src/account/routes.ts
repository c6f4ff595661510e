import { z } from "zod";
import type { Routes } from "../http/route.js";
import { userSchema } from "./schemas.js";

export const accountRoutes = {
  getUser: {
    method: "get",
    path: "/me",
    summary: "Get the signed-in user",
    requiresSession: true,
    response: userSchema,
  },
  updateUser: {
    method: "patch",
    path: "/me",
    summary: "Change notification settings",
    requiresSession: true,
    body: z
      .strictObject({ notifyPriceDrops: z.boolean(), notifyCreatorPosts: z.boolean() })
      .partial()
      .meta({ id: "NotificationSettings" }),
    response: userSchema,
  },
  deleteUser: {
    method: "delete",
    path: "/me",
    summary: "Delete the account and everything stored with it",
    requiresSession: true,
  },
} satisfies Routes;
