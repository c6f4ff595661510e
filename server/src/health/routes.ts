import { z } from "zod";
import type { Routes } from "../http/route.js";

export const healthRoutes = {
  getHealth: {
    method: "get",
    path: "/health",
    summary: "Check that the API can reach its database",
    response: z.object({ status: z.literal("ok") }),
  },
} satisfies Routes;
