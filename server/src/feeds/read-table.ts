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

interface Table {
  delimiter: string;
  columnNames: string[];
}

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

/** Returns the error that skips a row. Throws when the row has absorbed an unknown part of the feed. */
function checkCells(table: Table, cells: string[], rowNumber: number): RowError | undefined {
  const columnCount = table.columnNames.length;
  // An unclosed quote makes one cell of everything up to the next quote, in a later row.
  const cellsWithRows = cells.filter((cell) => {
    return LINE_ENDING_PATTERN.test(cell) && cell.split(table.delimiter).length >= columnCount;
  });
  if (cellsWithRows.length > 0 && cells.length !== columnCount) {
    throw new Error(`row ${rowNumber} opens a quote that it does not close`);
  }
  if (cellsWithRows.some((cell) => cell.startsWith('"'))) {
    return new RowError("malformed_row", "an unclosed quote joins it with the following rows");
  }
  if (cells.length > columnCount) {
    const counts = `${cells.length} cells for ${columnCount} columns`;
    return new RowError("malformed_row", `${counts}; quote values that contain the delimiter`);
  }
  return undefined;
}

function toFeedRow(table: Table, cells: string[], rowNumber: number): FeedRow {
  const row: FeedRow = { rowNumber, values: new Map(), error: checkCells(table, cells, rowNumber) };
  table.columnNames.forEach((name, index) => addValue(row, name, cells[index] ?? ""));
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
    isLastRowShort = cells.length < columnNames.length;
    yield toFeedRow({ delimiter, columnNames }, cells, rowNumber);
  }
  if (isLastRowShort && !endsWithLineBreak) {
    throw new Error(`the feed is truncated: it ends in the middle of row ${rowNumber}`);
  }
}
