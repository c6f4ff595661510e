import { desc, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { buildPage, decodeCursor, type Page } from "./pagination.js";
import { idSchema, printableTextSchema } from "./schemas.js";

/** Cursors come from clients, so each value is held to the range of its column's type. */
const VALUE_SCHEMA_BY_COLUMN_TYPE = {
  PgUUID: idSchema,
  PgText: printableTextSchema,
  PgInteger: z.int32(),
  PgDoublePrecision: z.number(),
  PgTimestamp: z.iso.datetime().pipe(z.coerce.date<string>().min(new Date(0))),
};

type KeyColumn = PgColumn & { columnType: keyof typeof VALUE_SCHEMA_BY_COLUMN_TYPE };
type SortKey = Record<string, unknown>;

/** The descending order of a paged list. */
interface Keyset {
  /** The query selects these as `sortKey`. */
  columns: Record<string, KeyColumn>;
  order: SQL[];
  /** Throws `invalid_request` for a malformed cursor and for one of another keyset. */
  parseCursor(cursor: string | undefined): SortKey | undefined;
  /** Matches the rows that follow `cursor`; undefined for the first page. */
  isAfter(cursor: string | undefined): SQL | undefined;
  /** `isAfter` for a prepared statement, which takes the result of `parseCursor` as its values. */
  isAfterPlaceholders: SQL;
}

/** Orders by `columns`, most significant first. Together they must be unique within the list. */
export function createKeyset(columns: Record<string, KeyColumn>): Keyset {
  const entries = Object.entries(columns);
  const keySchema = z.strictObject(
    Object.fromEntries(
      entries.map(([name, column]) => [name, VALUE_SCHEMA_BY_COLUMN_TYPE[column.columnType]]),
    ),
  );

  function buildRowComparison(getValue: (name: string) => SQLWrapper): SQL {
    // Drizzle renders an array as a row constructor: (a, b) < ($1, $2).
    return sql`${Object.values(columns)} < ${Object.keys(columns).map(getValue)}`;
  }

  return {
    columns,
    order: Object.values(columns).map(desc),
    parseCursor: (cursor) => decodeCursor(cursor, keySchema),
    isAfter(cursor) {
      const sortKey = this.parseCursor(cursor);
      return sortKey && buildRowComparison((name) => sql.param(sortKey[name]));
    },
    isAfterPlaceholders: buildRowComparison(sql.placeholder),
  };
}

/** Builds a page of items from rows that were selected with a limit of `pageSize + 1`. */
export function buildKeysetPage<Row extends { sortKey: unknown }, Item>(
  rows: Row[],
  pageSize: number,
  toItem: (row: Row) => Item,
): Page<Item> {
  const { items, nextCursor } = buildPage(rows, pageSize, (row) => row.sortKey);
  return { items: items.map(toItem), nextCursor };
}
