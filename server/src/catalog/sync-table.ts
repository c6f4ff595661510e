import { getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { getTableConfig, type PgColumn, type PgTable } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/client.js";
import { toBatchRelation } from "../db/bulk-rows.js";

function listColumns(columns: PgColumn[], qualifier = ""): SQL {
  const identifiers = columns.map(({ name }) => sql.identifier(toSnakeCase(name)));
  const references = identifiers.map((identifier) => sql`${sql.raw(qualifier)}${identifier}`);
  return sql.join(references, sql`, `);
}

/**
 * Makes `table` equal to the result of `query`, which selects its columns in their declared order.
 * Only rows that differ are written.
 */
export async function syncTable(db: Queryable, table: PgTable, query: SQLWrapper): Promise<void> {
  const { columns, primaryKeys } = getTableConfig(table);
  const keys = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);

  // A row of `differences` holds the expected values, which are null for a row to delete.
  await db.execute(sql`
    with expected (${listColumns(columns)}) as (${query.getSQL()}),
    differences as (
      select expected.*, actual
      from expected full join ${table} as actual using (${listColumns(keys)})
      where (${listColumns(columns, "expected.")})
        is distinct from (${listColumns(columns, "actual.")})
    ),
    deletions as (
      delete from ${table} where (${listColumns(keys)}) in (
        select ${listColumns(keys, "(actual).")}
        from differences where (${listColumns(keys)}) is null
      )
    )
    insert into ${table} (${listColumns(columns)})
    select ${listColumns(columns)} from differences where (${listColumns(keys)}) is not null
    on conflict (${listColumns(keys)})
    do update set (${listColumns(columns)}) = row(${listColumns(columns, "excluded.")})
  `);
}

/** `syncTable` for `rows` that were computed in TypeScript. */
export async function syncTableRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> {
  const batch = toBatchRelation<string>(getTableColumns(table), rows);
  await syncTable(db, table, sql`select * from ${batch}`);
}
