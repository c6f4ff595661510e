import { z } from "zod";
import { reportReasonEnum } from "../db/schema/mentions.js";
import type { Routes } from "../http/route.js";
import { idParamsSchema } from "../http/schemas.js";

export const reportRoutes = {
  reportMention: {
    method: "post",
    path: "/mentions/:id/reports",
    summary: "Report a mention to the operator",
    params: idParamsSchema,
    body: z.object({ reason: z.enum(reportReasonEnum.enumValues).meta({ id: "ReportReason" }) }),
  },
} satisfies Routes;
