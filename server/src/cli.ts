import { Command } from "commander";
import { createBrandsCommand } from "./cli/brands-command.js";
import { createCreatorsCommand } from "./cli/creators-command.js";
import { createFeedsCommand } from "./cli/feeds-command.js";
import { createMentionsCommand } from "./cli/mentions-command.js";
import { createPricesCommand } from "./cli/prices-command.js";
import { createProductsCommand } from "./cli/products-command.js";
import { createStatusCommand } from "./cli/status-command.js";
import { createVideosCommand } from "./cli/videos-command.js";
import { runMain } from "./process.js";

runMain(async () => {
  // npm runs a script in its package's directory. File arguments are relative to INIT_CWD, the
  // directory in which npm was started.
  if (process.env.npm_lifecycle_event === "cli" && process.env.INIT_CWD) {
    process.chdir(process.env.INIT_CWD);
  }

  await new Command("dewly")
    .description("Manage Dewly's creators, feeds and mentions.")
    .addCommand(createCreatorsCommand())
    .addCommand(createVideosCommand())
    .addCommand(createMentionsCommand())
    .addCommand(createFeedsCommand())
    .addCommand(createPricesCommand())
    .addCommand(createProductsCommand())
    .addCommand(createBrandsCommand())
    .addCommand(createStatusCommand())
    .parseAsync();
});
