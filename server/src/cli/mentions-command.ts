import { Command, InvalidArgumentError, Option } from "commander";
import { capitalize } from "es-toolkit";
import { z } from "zod";
import { decideMentions, type Decision } from "../review/decisions.js";
import { formatReviewList } from "../review/format-review.js";
import {
  parseCorrection,
  SPONSORED_CHOICES,
  type CorrectionOptions,
} from "../review/parse-correction.js";
import {
  listAllMentionsOfVideo,
  listLowConfidenceMentions,
  listReportedMentions,
} from "../review/review-queue.js";
import { formatCounts } from "../runs/format-status.js";
import { runCommand } from "./command-context.js";
import { createExtractCommand } from "./extract-command.js";
import { printResult } from "./output.js";

const DEFAULT_LIMIT = 20;
const MAX_LIMIT = 1000;
const MENTION_ID_DESCRIPTION = 'an id that "mentions review" prints';

function parseLimit(value: string): number {
  const result = z.coerce.number().int().min(1).max(MAX_LIMIT).safeParse(value);
  if (result.success) return result.data;
  throw new InvalidArgumentError(`It must be an integer from 1 to ${MAX_LIMIT}.`);
}

function runReview({ limit, video }: { limit: number; video?: string }): Promise<void> {
  return runCommand({}, async ({ db }) => {
    const lines = video
      ? formatReviewList(
          `Mentions in video ${video}`,
          await listAllMentionsOfVideo(db, video, limit),
        )
      : [
          ...formatReviewList("Reported by users", await listReportedMentions(db, limit)),
          ...formatReviewList("Low confidence", await listLowConfidenceMentions(db, limit)),
        ];
    lines.forEach(printResult);
  });
}

function runDecision(mentionIds: string[], decision: Decision): Promise<void> {
  return runCommand({}, async (context) => {
    const resolvedReportCount = await decideMentions(context, mentionIds, decision);
    const counts = formatCounts({ mentionCount: mentionIds.length, resolvedReportCount });
    printResult(`${capitalize(decision.reviewStatus)}: ${counts}`);
  });
}

function runApprove(mentionIds: string[], options: CorrectionOptions): Promise<void> {
  return runDecision(mentionIds, {
    reviewStatus: "approved",
    correction: parseCorrection(options),
  });
}

export function createMentionsCommand(): Command {
  const command = new Command("mentions").description("review and correct extracted mentions");
  command
    .command("review")
    .description("list reported and low-confidence mentions, newest video first")
    .option("--limit <count>", "the most mentions per list", parseLimit, DEFAULT_LIMIT)
    .option("--video <videoId>", "list every mention of this video instead")
    .action(runReview);
  command
    .command("approve")
    .description("show mentions whatever their confidence, and resolve their reports")
    .argument("<mentionId...>", MENTION_ID_DESCRIPTION)
    .option("--timestamp <time>", "correct the time: seconds, m:ss or h:mm:ss")
    .addOption(new Option("--sponsored <type>", "correct the badge").choices(SPONSORED_CHOICES))
    .option("--disclosure <text>", "for paid or gifted: the creator's words, which the app shows")
    .action(runApprove);
  command
    .command("reject")
    .description("hide mentions whatever their confidence, and resolve their reports")
    .argument("<mentionId...>", MENTION_ID_DESCRIPTION)
    .action((mentionIds: string[]) => runDecision(mentionIds, { reviewStatus: "rejected" }));
  return command.addCommand(createExtractCommand());
}
