import { expect, it } from "vitest";
import { clock, getDaysAgo } from "../support/context.js";
import { createCreator, createMention, createProduct, createVideo } from "../support/factories.js";
import { createReport, runMentionsCommand } from "./support.js";

const EMPTY_REVIEW = ["Reported by users: none", "", "Low confidence: none", ""];

it("prints what the operator needs to judge a reported mention", async () => {
  const product = await createProduct({ name: "Dew Serum" });
  const video = await createVideo({
    id: "routine",
    creator: await createCreator({ name: "Amara" }),
  });
  const mention = await createMention({ product, video });
  await createReport(mention, { reason: "wrong_time" });
  await createReport(mention, { reason: "wrong_time" });
  await createReport(mention, { reason: "sponsorship_not_shown" });

  const { stdout } = await runMentionsCommand("review");

  expect(stdout.slice(0, 9)).toEqual([
    "Reported by users: 1 of 1",
    "",
    `${mention.id}  visible, confidence 0.90`,
    `  Product:   Acme Dew Serum (${product.id})`,
    "  Video:     Amara: Morning routine",
    "  Quote:     I use this every morning.",
    "  Sponsored: no",
    "  Watch:     https://www.youtube.com/watch?v=routine&t=42s",
    "  Reports:   wrong_time (2), sponsorship_not_shown (1)",
  ]);
});

it("lists a mention below the threshold", async () => {
  const mention = await createMention({ confidence: 0.69 });

  const { stdout } = await runMentionsCommand("review");

  expect(stdout).toContain(`${mention.id}  hidden, confidence 0.69`);
});

it.each([
  { confidence: 0.7 },
  { confidence: 0.5, reviewStatus: "approved" },
  { confidence: 0.5, reviewStatus: "rejected" },
])("does not list a mention with %j", async (values) => {
  await createMention(values);

  expect((await runMentionsCommand("review")).stdout).toEqual(EMPTY_REVIEW);
});

it("does not list a resolved report", async () => {
  await createReport(await createMention(), { resolvedAt: clock.now() });

  expect((await runMentionsCommand("review")).stdout).toEqual(EMPTY_REVIEW);
});

it("lists the newest mentions up to the limit, with the total", async () => {
  await createMention({ confidence: 0.5, publishedAt: getDaysAgo(9) });
  const newest = await createMention({ confidence: 0.5, publishedAt: getDaysAgo(1) });

  const { stdout } = await runMentionsCommand("review", "--limit", "1");

  expect(stdout.slice(2, 5)).toEqual([
    "Low confidence: 1 of 2",
    "",
    `${newest.id}  hidden, confidence 0.50`,
  ]);
});

it("lists a rejected mention under its video", async () => {
  const mention = await createMention({ reviewStatus: "rejected" });

  const { stdout } = await runMentionsCommand("review", "--video", mention.videoId);

  expect(stdout).toContain(`${mention.id}  rejected, confidence 0.90`);
});
