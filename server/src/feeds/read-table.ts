import { pipeline } from "node:stream";
import { parse } from "csv-parse";
import { noop } from "es-toolkit";
import {
  addValue,
  hasField,
  MAX_ROW_LENGTH,
  normalizeColumnName,
  RowError,
  type FeedRow,
} from "./feed-row.js";

const DELIMITERS = [",", "\t", ";", "|"];
const LINE_ENDINGS = ["\r\n", "\n", "\r"];
const LINE_ENDING_PATTERN = /\r\n|\n|\r/;

function isHeader(cells: string[]): boolean {
  const names = cells.map(normalizeColumnName);
  return hasField(names, "name") && (hasField(names, "brand") || hasField(names, "price"));
}

/** Returns the delimiter that splits a line of `preview` into a header. */
function findDelimiter(preview: string): string {
  for (const line of preview.split(LINE_ENDING_PATTERN)) {
    const delimiter = DELIMITERS.find((candidate) => isHeader(line.split(candidate)));
    if (delimiter) return delimiter;
  }
  throw new Error(
    "the feed must be XML, or a table whose header has title (or name), brand and price",
  );
}

/** Whether a cell contains whole rows, which happens between two unbalanced quotes. */
function hasEmbeddedRows(cells: string[], delimiter: string, columnCount: number): boolean {
  return cells.some(
    (cell) => LINE_ENDING_PATTERN.test(cell) && cell.split(delimiter).length >= columnCount,
  );
}

function toFeedRow(rowNumber: number, columnNames: string[], cells: string[]): FeedRow {
  const row: FeedRow = { rowNumber, values: new Map() };
  columnNames.forEach((name, index) => addValue(row, name, cells[index] ?? ""));
  if (cells.length > columnNames.length) {
    const counts = `${cells.length} cells for ${columnNames.length} columns`;
    row.error = new RowError("malformed_row", `${counts}; quote values that contain the delimiter`);
  }
  return row;
}

/** Streams the rows below the header of a delimited table, of which `preview` is the beginning. */
export async function* readTableRows(
  chunks: AsyncIterable<string>,
  preview: string,
): AsyncGenerator<FeedRow> {
  let endsWithLineBreak = false;
  async function* observeChunks(): AsyncGenerator<string> {
    for await (const chunk of chunks) {
      endsWithLineBreak = LINE_ENDINGS.some((ending) => chunk.endsWith(ending));
      yield chunk;
    }
  }

  const delimiter = findDelimiter(preview);
  const parser = parse({
    delimiter,
    record_delimiter: LINE_ENDINGS,
    max_record_size: MAX_ROW_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== "\t",
  });
  const records: AsyncIterable<string[]> = pipeline(observeChunks(), parser, noop);

  let columnNames: string[] | undefined;
  let rowNumber = 0;
  let isLastRowShort = false;
  for await (const cells of records) {
    rowNumber += 1;
    if (cells.every((cell) => cell.trim() === "")) continue;
    if (!columnNames) {
      if (isHeader(cells)) columnNames = cells.map(normalizeColumnName);
      continue;
    }
    if (
      cells.length !== columnNames.length &&
      hasEmbeddedRows(cells, delimiter, columnNames.length)
    ) {
      throw new Error(`row ${rowNumber} opens a quote that it does not close`);
    }
    isLastRowShort = cells.length < columnNames.length;
    yield toFeedRow(rowNumber, columnNames, cells);
  }
  if (isLastRowShort && !endsWithLineBreak) {
    throw new Error(`the feed is truncated: it ends in the middle of row ${rowNumber}`);
  }
}
