import { z } from "zod";
import { AppError } from "../errors.js";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({ cursor: z.string().max(400).optional() });

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns the sort key inside `cursor`, or undefined for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch (cause) {
    throw new AppError("invalid_request", "query.cursor: not a cursor of this list", { cause });
  }
}

/** Builds a page from `rows`, which the caller selected with a limit of `pageSize + 1`. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString("base64url");
  return { items, nextCursor };
}
