import express from "express";
import { expect, it } from "vitest";
import { createFeedsCommand } from "../../src/cli/feeds-command.js";
import { createPricesCommand } from "../../src/cli/prices-command.js";
import { executeCommand } from "../support/execute-command.js";
import { startLocalServer } from "../support/local-server.js";
import { writeTemporaryFile } from "../support/temporary-files.js";
import { toCsv } from "./fixtures.js";
import { getOffers } from "./imports.js";

function runFeedsCommand(...commandArguments) {
  return executeCommand(createFeedsCommand(), commandArguments);
}

it("imports a file with the given retailer, affiliation and currency", async () => {
  const path = writeTemporaryFile(toCsv([{ price: "20.00" }]));

  await runFeedsCommand("import", path, "--retailer", "Petal", "--affiliate", "--currency", "cad");

  expect(await getOffers()).toMatchObject([
    { retailer: "Petal", isAffiliate: true, currency: "CAD" },
  ]);
});

it("lists a feed's host without its key", async () => {
  await runFeedsCommand("add", "https://shop.example/secret?key=secret", "--retailer", "Petal");

  const output = JSON.stringify(await runFeedsCommand("list"));

  expect(output).toContain("shop.example");
  expect(output).not.toContain("secret");
});

it("fails a price check in which a feed failed", async () => {
  await runFeedsCommand("add", await startLocalServer(express()), "--retailer", "Petal");

  const { errorMessage } = await executeCommand(createPricesCommand(), ["check"]);

  expect(errorMessage).toMatch(/^Petal: .* HTTP 404$/);
});
