import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { DecodeStream } from "encoding-sniffer";
import { noop } from "es-toolkit";
import { MS_PER_MINUTE } from "../time.js";
import { downloadFeed } from "./download-feed.js";
import type { FeedRow } from "./feed-row.js";
import { parseHttpUrl } from "./http-url.js";
import { readTableRows } from "./read-table.js";
import { readXmlRows } from "./read-xml.js";

const READ_TIMEOUT_MINUTES = 30;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const FORMAT_PREVIEW_LENGTH = 64 * 1024;

/** Reads the first `length` bytes or characters of `source`. `chunks` still yields all of it. */
async function peekChunks<Chunk extends { length: number }>(
  source: AsyncIterable<Chunk>,
  length: number,
): Promise<{ head: Chunk[]; chunks: AsyncIterable<Chunk> }> {
  const iterator = source[Symbol.asyncIterator]();
  const head: Chunk[] = [];
  let headLength = 0;
  while (headLength < length) {
    const result = await iterator.next();
    if (result.done) break;
    head.push(result.value);
    headLength += result.value.length;
  }

  async function* readAllChunks(): AsyncGenerator<Chunk> {
    yield* head;
    yield* { [Symbol.asyncIterator]: () => iterator };
  }
  return { head, chunks: readAllChunks() };
}

function readBytes(location: string, signal: AbortSignal): AsyncIterable<Uint8Array> {
  const url = parseHttpUrl(location);
  if (url) return downloadFeed(url, signal);
  // A file system error would quote the URL, with its credentials.
  if (location.includes("://")) throw new Error("location must be a file path or an http(s) URL");
  return createReadStream(location, { signal });
}

async function readText(location: string, signal: AbortSignal): Promise<AsyncIterable<string>> {
  const { head, chunks } = await peekChunks(readBytes(location, signal), GZIP_SIGNATURE.length);
  const isCompressed = Buffer.concat(head, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
  // A pipeline's error also reaches the reader of its last stream.
  const bytes = isCompressed ? pipeline(chunks, createGunzip(), noop) : chunks;
  return pipeline(bytes, new DecodeStream({ defaultEncoding: "utf-8" }), noop);
}

/** Streams the rows of a CSV, TSV or XML feed. Throws when the feed is unreadable or truncated. */
export async function* readFeed(location: string): AsyncGenerator<FeedRow> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), READ_TIMEOUT_MINUTES * MS_PER_MINUTE);
  try {
    const text = await readText(location, controller.signal);
    const { head, chunks } = await peekChunks(text, FORMAT_PREVIEW_LENGTH);
    const preview = head.join("");
    yield* preview.trimStart().startsWith("<")
      ? readXmlRows(chunks)
      : readTableRows(chunks, preview);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new Error(`reading the feed exceeded ${READ_TIMEOUT_MINUTES} minutes`, { cause: error });
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
