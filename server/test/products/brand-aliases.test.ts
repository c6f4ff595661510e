import { beforeEach, expect, it } from "vitest";
import { addBrandAlias, removeBrandAlias } from "../../src/products/brand-aliases.js";
import { loadExtractionCatalog } from "../../src/products/extraction-catalog.js";
import { findProductsByWords } from "../../src/products/find-products.js";
import { getOffers, importRows } from "../feeds/imports.js";
import { clock, db } from "../support/context.js";

function addAlias(values = {}) {
  return addBrandAlias(db, { brand: "acme", alias: "AC Labs", ...values }, clock.now());
}

function importAliasedRows() {
  const rows = ["Dew Serum", "Lip Balm"].map((title) => ({ brand: "AC Labs", title }));
  return importRows(rows, { retailer: "Shop B" });
}

beforeEach(async () => {
  await importRows([{}]);
});

it("gives extraction an alias once, however often it is added", async () => {
  await addAlias();
  await addAlias();

  expect((await loadExtractionCatalog(db)).aliases).toEqual([{ brand: "Acme", alias: "AC Labs" }]);
});

it("matches a feed's brand by its alias", async () => {
  await addAlias();

  await importAliasedRows();

  expect(await getOffers("Dew Serum")).toHaveLength(2);
});

it("refuses an alias that is another brand", async () => {
  await importAliasedRows();

  await expect(addAlias()).rejects.toThrow("pass --merge");
});

it("merges another brand on request, also for later imports", async () => {
  await importAliasedRows();

  await addAlias({ merge: true });
  await importAliasedRows();

  expect(await findProductsByWords(db, ["ac"])).toMatchObject([
    { brand: "Acme", name: "Dew Serum" },
    { brand: "Acme", name: "Lip Balm" },
  ]);
});

it("refuses an unknown brand", async () => {
  await expect(addAlias({ brand: "Zeta" })).rejects.toThrow('brand "Zeta" is not in the catalog');
});

it("removes an alias", async () => {
  await addAlias();

  await removeBrandAlias(db, "ac labs");

  expect((await loadExtractionCatalog(db)).aliases).toEqual([]);
});
