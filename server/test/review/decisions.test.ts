import { expect, it } from "vitest";
import { mentions } from "../../src/db/schema/mentions.js";
import { countOpenReports } from "../../src/review/review-queue.js";
import { api, UNKNOWN_ID } from "../catalog/support.js";
import { db } from "../support/context.js";
import { createMention, createProduct, createVideo } from "../support/factories.js";
import { createReport, runMentionsCommand } from "./support.js";

it("puts an approved low-confidence mention in Trending", async () => {
  const mention = await createMention({ confidence: 0.4 });

  await runMentionsCommand("approve", mention.id);

  expect((await api.get("/products")).body.items).toMatchObject([{ id: mention.productId }]);
});

it("stops counting a rejected mention", async () => {
  const product = await createProduct();
  const mention = await createMention({ product });
  await createMention({ product });

  await runMentionsCommand("reject", mention.id);

  expect((await api.get("/products")).body.items).toMatchObject([{ mentionCount: 1 }]);
});

it.each([
  ["approve", "Approved: 1 mention, 2 resolved reports"],
  ["reject", "Rejected: 1 mention, 2 resolved reports"],
])("%s resolves only that mention's reports", async (action, expectedLine) => {
  const mention = await createMention();
  await createReport(mention);
  await createReport(mention);
  await createReport(await createMention());

  const { stdout } = await runMentionsCommand(action, mention.id);

  expect(stdout).toEqual([expectedLine]);
  expect(await countOpenReports(db)).toBe(1);
});

it("corrects a mention's time", async () => {
  const mention = await createMention();

  await runMentionsCommand("approve", mention.id, "--timestamp", "1:35");

  expect(await db.select().from(mentions)).toMatchObject([{ timestampSec: 95 }]);
});

it("adds a Sponsored badge with its reason", async () => {
  const { id } = await createMention();

  await runMentionsCommand("approve", id, "--sponsored", "gifted", "--disclosure", "Acme sent it");

  expect(await db.select().from(mentions)).toMatchObject([
    { sponsored: true, sponsorship: { reason: "gifted_by_brand", evidence: "Acme sent it" } },
  ]);
});

it("refuses to remove the badge of a declared paid promotion", async () => {
  const video = await createVideo({ hasPaidPromotion: true });
  const mention = await createMention({ video, sponsored: true });

  const { errorMessage } = await runMentionsCommand("approve", mention.id, "--sponsored", "no");

  expect(errorMessage).toContain("its video declares paid promotion");
  expect(await db.select().from(mentions)).toMatchObject([{ sponsored: true }]);
});

it.each([
  [UNKNOWN_ID, `mention ${UNKNOWN_ID} does not exist`],
  ["42", 'mentionId must be a UUID, got "42"'],
])("decides no mention when one id is %s", async (invalidId, expectedMessage) => {
  const mention = await createMention();

  const { errorMessage } = await runMentionsCommand("reject", mention.id, invalidId);

  expect(errorMessage).toBe(expectedMessage);
  expect(await db.select().from(mentions)).toMatchObject([{ reviewStatus: null }]);
});
