import { sql } from "drizzle-orm";
import type { Context } from "../context.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { healthRoutes } from "./routes.js";

export function createHealthHandlers({ db }: Context): RouteHandler[] {
  return [
    handleRoute(healthRoutes.getHealth, async () => {
      await db.execute(sql`select 1`);
      return { status: "ok" as const };
    }),
  ];
}
