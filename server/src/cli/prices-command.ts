import { Command } from "commander";
import { checkPrices } from "../feeds/check-prices.js";
import { pushConfigSchema } from "../notifications/config.js";
import { createPushSender } from "../notifications/create-push-sender.js";
import { deliverNotifications } from "../notifications/deliver-notifications.js";
import { formatCounts } from "../runs/format-status.js";
import { runCommand } from "./command-context.js";
import { printProgress, printResult } from "./output.js";

function runCheck(): Promise<void> {
  return runCommand({ push: pushConfigSchema }, async (context, { push }) => {
    const { counts, failures } = await checkPrices(context, printProgress);
    printResult(`Price check completed: ${formatCounts(counts)}`);

    const pushSender = createPushSender(context, push);
    try {
      const { sentCount, failedCount } = await deliverNotifications(context, pushSender);
      printResult(`Alerts: ${sentCount} sent, ${failedCount} failed`);
    } finally {
      pushSender.close();
    }
    if (failures.length > 0) throw new Error(failures.join("; "));
  });
}

export function createPricesCommand(): Command {
  const command = new Command("prices").description("check retailers' prices");
  command
    .command("check")
    .description("read every registered feed and send price alerts now")
    .action(runCheck);
  return command;
}
