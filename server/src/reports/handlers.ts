import { and, eq } from "drizzle-orm";
import { isVisibleMention } from "../catalog/columns.js";
import type { Context } from "../context.js";
import { mentionReports, mentions } from "../db/schema/mentions.js";
import { AppError } from "../errors.js";
import { createSharedRateLimiter, getClientAddress } from "../http/rate-limit.js";
import { handleRoute, type RouteHandler } from "../http/route.js";
import { reportRoutes } from "./routes.js";

const REPORT_RATE_LIMIT = { name: "mention_report", maxRequestCount: 10, windowSec: 3600 };

export function createReportHandlers({ db, clock }: Context): RouteHandler[] {
  const rateLimiter = createSharedRateLimiter(db, REPORT_RATE_LIMIT);
  return [
    handleRoute(
      reportRoutes.reportMention,
      async ({ params: { id }, body: { reason }, request }) => {
        await rateLimiter.consume(getClientAddress(request));
        const mentionCount = await db.$count(mentions, and(eq(mentions.id, id), isVisibleMention));
        if (mentionCount === 0) throw new AppError("not_found", `mention ${id} does not exist`);
        await db.insert(mentionReports).values({ mentionId: id, reason, createdAt: clock.now() });
      },
    ),
  ];
}
