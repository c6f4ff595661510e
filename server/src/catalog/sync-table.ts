import { getTableColumns, sql, type SQL, type SQLChunk, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { getTableConfig, type PgColumn, type PgTable } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/client.js";

function joinWithCommas(chunks: SQLChunk[]): SQL {
  return sql.join(chunks, sql`, `);
}

function listColumns(columns: PgColumn[], qualifier = sql.empty()): SQL {
  return joinWithCommas(
    columns.map(({ name }) => sql`${qualifier}${sql.identifier(toSnakeCase(name))}`),
  );
}

/**
 * Makes `table` equal to the result of `query`, which selects its columns in their declared order.
 * Only rows that differ are written.
 */
export async function syncTable(db: Queryable, table: PgTable, query: SQLWrapper): Promise<void> {
  const { columns, primaryKeys } = getTableConfig(table);
  const keyColumns = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
  const columnList = listColumns(columns);

  await db.execute(sql`
    with expected (${columnList}) as (${query.getSQL()}),
    deleted as (
      delete from ${table} as actual where not exists (
        select from expected
        where (${listColumns(keyColumns, sql`expected.`)}) = (${listColumns(keyColumns, sql`actual.`)})
      )
    )
    insert into ${table} (${columnList})
    select ${columnList} from expected except select ${columnList} from ${table}
    on conflict (${listColumns(keyColumns)})
    do update set (${columnList}) = row(${listColumns(columns, sql`excluded.`)})
  `);
}

/** `syncTable` for `rows` that were computed in TypeScript. They are sent as one JSON parameter. */
export async function syncTableRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> {
  const definitions = Object.entries(getTableColumns(table)).map(([key, column]) => {
    return sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`;
  });
  const records = sql`json_to_recordset(${JSON.stringify(rows)})`;
  await syncTable(db, table, sql`select * from ${records} as (${joinWithCommas(definitions)})`);
}
