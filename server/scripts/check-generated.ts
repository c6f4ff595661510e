import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

// Regenerates every generated file, and fails if one of them was out of date.

const GENERATED_PATHS = ["openapi.json", "../lib/api/generated.ts", "drizzle/meta/_journal.json"];

const previousContents = new Map(GENERATED_PATHS.map((path) => [path, readFileSync(path, "utf8")]));

execSync("npm run -s openapi && npm run -s db:generate");

const changedPaths = GENERATED_PATHS.filter(
  (path) => readFileSync(path, "utf8") !== previousContents.get(path),
);
if (changedPaths.length > 0) {
  console.error(`error: regenerated out-of-date files; review them: ${changedPaths.join(", ")}`);
  process.exitCode = 1;
}
