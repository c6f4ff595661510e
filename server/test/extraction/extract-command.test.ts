import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished, vi } from "vitest";
import { createExtractCommand } from "../../src/cli/extract-command.js";

const CATALOG = "id,brand,name,category,price\np1,Pomlo,Jelly Lip Oil,makeup,12.00\n";
const VIDEO = JSON.stringify({
  videoId: "v1",
  title: "#ad",
  description: "0:45 Pomlo Jelly Lip Oil",
});

async function runExtract({ catalog = CATALOG, videos = VIDEO }) {
  const directory = await mkdtemp(join(tmpdir(), "dewly-extract-"));
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  onTestFinished(async () => {
    log.mockRestore();
    await rm(directory, { recursive: true });
  });
  const catalogPath = join(directory, "catalog.csv");
  const videosPath = join(directory, "videos.jsonl");
  await Promise.all([writeFile(catalogPath, catalog), writeFile(videosPath, videos)]);

  await createExtractCommand().parseAsync(["--catalog", catalogPath, "--videos", videosPath], {
    from: "user",
  });
  return log.mock.calls.map(([line]) => JSON.parse(line));
}

it("prints one line per video", async () => {
  const emptyVideo = JSON.stringify({ videoId: "v2", title: "Vlog", description: "" });

  expect(await runExtract({ videos: `${VIDEO}\n${emptyVideo}\n` })).toEqual([
    {
      videoId: "v1",
      mentions: [
        {
          productId: "p1",
          confidence: 1,
          sponsored: true,
          timestampSec: 45,
          quote: "Pomlo Jelly Lip Oil",
        },
      ],
    },
    { videoId: "v2", mentions: [] },
  ]);
});

it("accepts byte order marks, CRLF and blank lines", async () => {
  const predictions = await runExtract({
    catalog: `\uFEFF${CATALOG.replaceAll("\n", "\r\n\r\n")}`,
    videos: `\uFEFF${VIDEO}\r\n\r\n`,
  });

  expect(predictions).toMatchObject([{ mentions: [{ productId: "p1" }] }]);
});

it.each([
  ["malformed JSON", { videos: `${VIDEO}\n\n{"videoId"` }, /videos\.jsonl: line 3: .*JSON/],
  ["a missing field", { videos: '{"title":"","description":""}' }, /line 1: videoId is required/],
  [
    "an unknown category",
    { catalog: `${CATALOG}p2,Pomlo,Tote,bags,9\n` },
    /catalog\.csv: line 3: category is "bags"/,
  ],
  [
    "an oversized text",
    { videos: VIDEO.replace("#ad", "a".repeat(10_001)) },
    /line 1: title must have at most/,
  ],
  ["a short row", { catalog: `${CATALOG}p2,Pomlo\n` }, /catalog\.csv: .*line 3/],
  ["an empty catalog", { catalog: "" }, /catalog\.csv: the catalog has no products/],
])("locates %s", async (_case, files, expectedMessage) => {
  await expect(runExtract(files)).rejects.toThrow(expectedMessage);
});
