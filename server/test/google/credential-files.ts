import { generateKeyPairSync } from "node:crypto";
import { writeTemporaryFile } from "../support/temporary-files.js";

export function writeCredentialFile(content) {
  return writeTemporaryFile(content, "credential");
}

export function toPem(key) {
  return key.export({ type: key.type === "private" ? "pkcs8" : "spki", format: "pem" });
}

export function generateAppleKeyPair() {
  return generateKeyPairSync("ec", { namedCurve: "P-256" });
}
