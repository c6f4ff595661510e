import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

/** Creates a directory that exists until the test ends, and returns its path. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "dewly-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Writes `content` to a file that exists until the test ends, and returns its path. */
export function writeTemporaryFile(content, fileName = "file") {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return path;
}
