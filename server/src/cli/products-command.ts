import { Command } from "commander";
import { refreshCatalog } from "../catalog/refresh-catalog.js";
import { findProductsByWords } from "../products/find-products.js";
import { mergeProducts } from "../products/merge-products.js";
import { runCommand } from "./command-context.js";
import { printResult, printTable } from "./output.js";

function runFind(words: string[]): Promise<void> {
  return runCommand({}, async ({ db }) => {
    const matches = await findProductsByWords(db, words);
    const rows = matches.map(({ id, brand, name, category }) => [id, brand, name, category]);
    printTable(["Id", "Brand", "Name", "Category"], rows);
  });
}

function runMerge(sourceId: string, targetId: string): Promise<void> {
  return runCommand({}, async ({ db, clock }) => {
    const { source, merged } = await mergeProducts(db, sourceId, targetId, clock.now());
    await refreshCatalog(db, clock.now());
    printResult(`Merged "${source.name}" into "${merged.name}" (${merged.id})`);
  });
}

export function createProductsCommand(): Command {
  const command = new Command("products").description("find and merge duplicate products");
  command
    .command("find")
    .description("list up to 100 products with their ids")
    .argument("<word...>", "words of the brand or name")
    .action(runFind);
  command
    .command("merge")
    .description("move a duplicate's mentions, offers and saves to another product, permanently")
    .argument("<from>", "the id of the duplicate, which is deleted")
    .argument("<into>", "the id of the product that stays")
    .action(runMerge);
  return command;
}
