import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

/** Writes `content` to a file that exists until the test ends, and returns its path. */
export function writeCredentialFile(content) {
  const directory = mkdtempSync(join(tmpdir(), "dewly-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, "credential");
  writeFileSync(path, content);
  return path;
}

export function toPem(key) {
  return key.export({ type: key.type === "private" ? "pkcs8" : "spki", format: "pem" });
}

export function generateAppleKeyPair() {
  return generateKeyPairSync("ec", { namedCurve: "P-256" });
}
