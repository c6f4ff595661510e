import { getTableColumns, sql, type SQLWrapper } from "drizzle-orm";
import { integer, json, pgTable, text, uuid, type PgTable } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/client.js";
import type { FeedItem } from "./parse-item.js";

// A product's rows may be anywhere in a feed that does not fit in memory, so an import has
// PostgreSQL sort them in temporary tables, which exist only inside its transaction.

const FETCH_SIZE = 2000;
const MAX_GROUP_SIZE = 10_000;

export const stagedItems = pgTable("staged_items", {
  groupKey: text("group_key").notNull(),
  rowNumber: integer("row_number").notNull(),
  gtin: text("gtin"),
  item: json("item").$type<FeedItem>().notNull(),
});

export const stagedGroups = pgTable("staged_groups", {
  groupKey: text("group_key").notNull(),
  productId: uuid("product_id").notNull(),
  commonName: text("common_name").notNull(),
});

async function createTemporaryTable(transaction: Queryable, table: PgTable): Promise<void> {
  const definitions = Object.values(getTableColumns(table)).map((column) => {
    return sql`${sql.identifier(column.name)} ${sql.raw(column.getSQLType())}`;
  });
  const columnList = sql.join(definitions, sql`, `);
  await transaction.execute(sql`create temporary table ${table} (${columnList}) on commit drop`);
}

export async function createStagingTables(transaction: Queryable): Promise<void> {
  await createTemporaryTable(transaction, stagedItems);
  await createTemporaryTable(transaction, stagedGroups);
}

export type Group<Row> = [Row, ...Row[]];

interface KeyedRow {
  key: string;
  item: FeedItem | null;
}

/** Adds `row` to the last of `groups` if that has its key, and otherwise to a new group. */
function appendRow<Row extends KeyedRow>(groups: Group<Row>[], row: Row): void {
  const lastGroup = groups.at(-1);
  if (lastGroup?.[0].key !== row.key) {
    groups.push([row]);
  } else if (lastGroup.length < MAX_GROUP_SIZE) {
    lastGroup.push(row);
  } else {
    throw new Error(`the product of row ${row.item?.rowNumber} has over ${MAX_GROUP_SIZE} rows`);
  }
}

/** Streams `query`, which must be ordered by its `key` column, as batches of whole groups. */
export async function* readGroups<Row extends KeyedRow>(
  transaction: Queryable,
  query: SQLWrapper,
): AsyncGenerator<Group<Row>[]> {
  await transaction.execute(sql`declare staged_rows no scroll cursor for ${query}`);
  const groups: Group<Row>[] = [];
  let hasMoreRows = true;
  while (hasMoreRows) {
    const result = await transaction.execute(sql.raw(`fetch ${FETCH_SIZE} from staged_rows`));
    // Drizzle cannot infer the rows of a cursor.
    for (const row of result.rows as Row[]) appendRow(groups, row);
    hasMoreRows = result.rows.length === FETCH_SIZE;
    // The last group may continue in the next fetch.
    yield groups.splice(0, hasMoreRows ? groups.length - 1 : groups.length);
  }
  await transaction.execute(sql`close staged_rows`);
}
