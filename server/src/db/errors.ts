import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), e.g. "57P01". */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

/** undefined_table and undefined_column. */
const MISSING_MIGRATION_SQLSTATES = ["42P01", "42703"];

/** Drizzle's wrapper lists the query's parameter values in its message; its cause does not. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the message of `error`, without query parameters. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof AggregateError) return cause.errors.map(describeError).join("; ");
  if (cause instanceof pg.DatabaseError && MISSING_MIGRATION_SQLSTATES.includes(cause.code ?? "")) {
    return `${cause.message}; run "npm run db:migrate"`;
  }
  return cause instanceof Error ? cause.message : String(cause);
}

/** The pool could not supply a connection. */
export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    super(`cannot connect to PostgreSQL: ${describeError(cause)}`);
  }
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? "");
  // A query that failed without a SQLSTATE never got a reply from the server.
  return error instanceof DrizzleQueryError;
}
