import { open, readFile } from "node:fs/promises";
import { Command } from "commander";
import { parse } from "csv-parse/sync";
import { z } from "zod";
import { CATEGORIES } from "../categories.js";
import { describeError } from "../db/errors.js";
import { removeRepeatedLines } from "../extraction/captions.js";
import { buildCatalogIndex, type CatalogIndex } from "../extraction/catalog-index.js";
import { extractMentions } from "../extraction/extract-mentions.js";
import type { CatalogProduct } from "../extraction/types.js";
import { printResult } from "./output.js";

const productSchema = z.object({
  id: z.string().min(1),
  brand: z.string().min(1),
  name: z.string().min(1),
  category: z.string().toLowerCase().pipe(z.enum(CATEGORIES)),
});

const videoSchema = z.object({
  videoId: z.string().min(1),
  title: z.string(),
  description: z.string(),
  captions: z.array(z.object({ startSec: z.number().nonnegative(), text: z.string() })).nullish(),
  hasPaidPromotion: z.boolean().default(false),
});

type Video = z.output<typeof videoSchema>;

function describeIssue({ path, message, input }: z.core.$ZodIssue): string {
  const field = path.join(".") || "record";
  if (input === undefined) return `${field} is required`;
  return `${field} is ${JSON.stringify(input)} (${message})`;
}

function parseRecord<Schema extends z.ZodType>(schema: Schema, record: unknown): z.output<Schema> {
  const result = schema.safeParse(record, { reportInput: true });
  if (!result.success) throw new Error(result.error.issues.map(describeIssue).join("; "));
  return result.data;
}

/** Prefixes the message of any error that `operation` throws with `location`. */
function withErrorLocation<Result>(location: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error(`${location}: ${describeError(error)}`, { cause: error });
  }
}

async function readCatalog(path: string): Promise<CatalogProduct[]> {
  const content = await readFile(path);
  const products = withErrorLocation(path, () => {
    return parse<CatalogProduct, unknown>(content, {
      bom: true,
      columns: true,
      skip_empty_lines: true,
      trim: true,
      on_record: (record, { lines }) => {
        return withErrorLocation(`line ${lines}`, () => parseRecord(productSchema, record));
      },
    });
  });
  if (products.length === 0) throw new Error(`${path}: the catalog has no products`);
  return products;
}

function formatPrediction(index: CatalogIndex, video: Video): string {
  const captions = removeRepeatedLines(video.captions ?? []);
  const { mentions } = extractMentions(index, { ...video, captions });
  return JSON.stringify({
    videoId: video.videoId,
    mentions: mentions.map(({ productId, confidence, sponsorship, timestampSec, quote }) => {
      return { productId, confidence, sponsored: sponsorship !== null, timestampSec, quote };
    }),
  });
}

async function printPredictions(index: CatalogIndex, videosPath: string): Promise<void> {
  const file = await open(videosPath);
  let lineNumber = 0;
  for await (const line of file.readLines()) {
    lineNumber += 1;
    const json = line.trim();
    if (json === "") continue;
    const prediction = withErrorLocation(`${videosPath}: line ${lineNumber}`, () => {
      return formatPrediction(index, parseRecord(videoSchema, JSON.parse(json)));
    });
    printResult(prediction);
  }
}

export function createExtractCommand(): Command {
  return new Command("extract")
    .description("print each video's mentions as one JSON line, without using the database")
    .requiredOption("--catalog <file>", "CSV with the columns id, brand, name and category")
    .requiredOption("--videos <file>", "JSON Lines of { videoId, title, description, captions? }")
    .action(async (options: { catalog: string; videos: string }) => {
      const index = buildCatalogIndex(await readCatalog(options.catalog), []);
      await printPredictions(index, options.videos);
    });
}
