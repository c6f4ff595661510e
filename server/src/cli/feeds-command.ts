import { Command } from "commander";
import { refreshCatalog } from "../catalog/refresh-catalog.js";
import { addFeed, listFeeds, removeFeed } from "../feeds/feed-registry.js";
import type { FeedSettings } from "../feeds/feed-settings.js";
import { importFeed } from "../feeds/import-feed.js";
import { formatImportSummary } from "../feeds/import-summary.js";
import { formatTime } from "../runs/format-status.js";
import { runCommand } from "./command-context.js";
import { printProgress, printResult, printTable } from "./output.js";

interface FeedOptions {
  retailer: string;
  affiliate?: boolean;
  currency?: string;
}

function addFeedOptions(command: Command): Command {
  return command
    .requiredOption("--retailer <name>", "the retailer's name, as shoppers see it")
    .option("--affiliate", 'show "Affiliate link" beside its offers')
    .option("--currency <code>", "the ISO 4217 code of prices that name none, e.g. CAD");
}

function toFeedSettings({ retailer, affiliate = false, currency }: FeedOptions): FeedSettings {
  return { retailer, isAffiliate: affiliate, currency };
}

function runAdd(url: string, options: FeedOptions): Promise<void> {
  return runCommand({}, async ({ db }) => {
    await addFeed(db, { url, ...toFeedSettings(options) });
    printResult(`Added the feed of ${options.retailer}; the next price check reads it`);
  });
}

function runList(): Promise<void> {
  return runCommand({}, async ({ db }) => {
    const rows = (await listFeeds(db)).map((feed) => [
      feed.retailer,
      // The rest of the URL may hold an API key.
      new URL(feed.url).host,
      feed.isAffiliate ? "yes" : "no",
      feed.currency ?? "",
      formatTime(feed.checkedAt),
      feed.lastError ?? "",
    ]);
    printTable(["Retailer", "Host", "Affiliate", "Currency", "Last read", "Last error"], rows);
  });
}

function runRemove(retailer: string): Promise<void> {
  return runCommand({}, async ({ db, clock }) => {
    const offerCount = await removeFeed(db, retailer, clock.now());
    await refreshCatalog(db, clock.now());
    printResult(`Removed ${retailer}; offers withdrawn: ${offerCount}`);
  });
}

function runImport(location: string, options: FeedOptions): Promise<void> {
  return runCommand({}, async (context) => {
    const summary = await importFeed(context, {
      location,
      ...toFeedSettings(options),
      onProgress: printProgress,
    });
    await refreshCatalog(context.db, context.clock.now());
    formatImportSummary(summary).forEach(printResult);
  });
}

export function createFeedsCommand(): Command {
  const command = new Command("feeds").description("load products and offers from retailers");
  addFeedOptions(command.command("add"))
    .description("register the feed that every price check reads, or replace a retailer's URL")
    .argument("<url>", "the feed's http(s) URL")
    .action(runAdd);
  command.command("list").description("list the registered feeds").action(runList);
  command
    .command("remove")
    .description("delete a retailer's feed and withdraw its offers; products stay")
    .argument("<retailer>", "the retailer's name")
    .action(runRemove);
  addFeedOptions(command.command("import"))
    .description("import a retailer's complete feed once; offers that it lacks are withdrawn")
    .argument("<file>", "a CSV, TSV or XML file, gzipped or not, or its http(s) URL")
    .action(runImport);
  return command;
}
