import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

export const SERUM = {
  title: "Dew Serum",
  brand: "Acme",
  google_product_category: "567",
  link: "https://shop.example/dew-serum",
  price: "20.00 USD",
};

/** Formats a Merchant CSV feed. Each row takes the values that it lacks from SERUM. */
export function toCsv(rows, delimiter = ",") {
  const records = rows.map((row) => ({ ...SERUM, ...row }));
  const header = Object.keys(Object.assign({}, SERUM, ...records));
  const lines = records.map((record) => {
    return header.map((name) => `"${(record[name] ?? "").replaceAll('"', '""')}"`);
  });
  return [header, ...lines].map((cells) => `${cells.join(delimiter)}\n`).join("");
}

/** Writes `content` to a file that exists until the test ends, and returns its path. */
export async function writeFeed(content) {
  const directory = await mkdtemp(join(tmpdir(), "dewly-feed-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, "feed");
  await writeFile(path, content);
  return path;
}
