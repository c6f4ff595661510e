import { Command } from "commander";
import { formatStatus } from "../runs/format-status.js";
import { getStatus } from "../runs/status.js";
import { runCommand } from "./command-context.js";
import { printResult } from "./output.js";

function runShow(): Promise<void> {
  return runCommand({}, async ({ db, clock }) => {
    const status = await getStatus(db, clock.now());
    formatStatus(status).forEach(printResult);
    if (status.overdueReasons.length > 0) {
      throw new Error(`overdue: ${status.overdueReasons.join("; ")}`);
    }
  });
}

export function createStatusCommand(): Command {
  const command = new Command("status").description("check that scheduled work is up to date");
  command
    .command("show")
    .description(
      "print the last runs, failures, quota, stale feeds and open reports; " +
        "exit with status 1 when ingestion or prices are overdue",
    )
    .action(runShow);
  return command;
}
