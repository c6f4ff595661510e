import { Command } from "commander";
import { refreshCatalog } from "../catalog/refresh-catalog.js";
import { addBrandAlias, removeBrandAlias } from "../products/brand-aliases.js";
import { runCommand } from "./command-context.js";
import { printResult } from "./output.js";

function runAlias(brand: string, alias: string, { merge }: { merge?: boolean }): Promise<void> {
  return runCommand({}, async ({ db, clock }) => {
    const { name } = await addBrandAlias(db, { brand, alias, merge }, clock.now());
    await refreshCatalog(db, clock.now());
    printResult(`"${alias}" now means ${name}; the next ingestion applies it to stored videos`);
  });
}

function runUnalias(alias: string): Promise<void> {
  return runCommand({}, async ({ db, clock }) => {
    await removeBrandAlias(db, alias);
    await refreshCatalog(db, clock.now());
    printResult(`Removed the alias "${alias}"`);
  });
}

export function createBrandsCommand(): Command {
  const command = new Command("brands").description("manage the other names of a brand");
  command
    .command("alias")
    .description("recognize another name of a brand in videos and feeds")
    .argument("<brand>", "a brand of the catalog")
    .argument("<alias>", "an abbreviation, a former name or a common misspelling")
    .option("--merge", "if the alias is a brand itself, move its products to <brand>, permanently")
    .action(runAlias);
  command
    .command("unalias")
    .description("delete an alias")
    .argument("<alias>", "the alias")
    .action(runUnalias);
  return command;
}
