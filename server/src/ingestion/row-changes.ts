import { isEqual } from "es-toolkit";

/** Returns whether writing `values` would change `row`. */
export function hasChanges<Row extends object>(row: Row, values: Partial<Row>): boolean {
  return !isEqual(row, { ...row, ...values });
}
