import { expect, it } from "vitest";
import { mentionReports } from "../../src/db/schema/mentions.js";
import { createReportHandlers } from "../../src/reports/handlers.js";
import { createMany } from "../catalog/support.js";
import { createTestApi } from "../support/api.js";
import { context, db } from "../support/context.js";
import { createMention } from "../support/factories.js";

const api = createTestApi(createReportHandlers(context), { config: { trustedProxyCount: 1 } });

function reportMention({ id }, { reason = "wrong_time", clientAddress = "192.0.2.1" } = {}) {
  return api.post(`/mentions/${id}/reports`).set("X-Forwarded-For", clientAddress).send({ reason });
}

it("stores a guest's report as open", async () => {
  const mention = await createMention();

  await reportMention(mention, { reason: "wrong_product" }).expect(204);

  expect(await db.select().from(mentionReports)).toMatchObject([
    { mentionId: mention.id, reason: "wrong_product", resolvedAt: null },
  ]);
});

it("rejects an unknown reason", async () => {
  const response = await reportMention(await createMention(), { reason: "spam" });

  expect([response.status, response.body.code]).toEqual([400, "invalid_request"]);
});

it("replies not_found to a hidden mention", async () => {
  const response = await reportMention(await createMention({ confidence: 0.5 }));

  expect([response.status, response.body.code]).toEqual([404, "not_found"]);
});

it("stores 10 of a client's 15 concurrent reports", async () => {
  const mention = await createMention();

  const responses = await createMany(15, () => reportMention(mention));

  expect(responses.filter((response) => response.status === 429)).toHaveLength(5);
  expect(await db.$count(mentionReports)).toBe(10);
});

it("limits each client separately", async () => {
  const mention = await createMention();
  await createMany(10, () => reportMention(mention));

  const response = await reportMention(mention, { clientAddress: "192.0.2.2" });

  expect(response.status).toBe(204);
});
