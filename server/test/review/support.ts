import { createMentionsCommand } from "../../src/cli/mentions-command.js";
import { mentionReports } from "../../src/db/schema/mentions.js";
import { db } from "../support/context.js";
import { executeCommand } from "../support/execute-command.js";

export function runMentionsCommand(...commandArguments) {
  return executeCommand(createMentionsCommand(), commandArguments);
}

export async function createReport(mention, values = {}) {
  await db
    .insert(mentionReports)
    .values({ mentionId: mention.id, reason: "wrong_time", ...values });
}
