import { compareSync, hashSync } from "bcryptjs";

// The entry point of code-hasher.ts's threads. It is JavaScript because a worker thread on Node 20
// does not inherit the TypeScript loader of tsx or Vitest.

const BCRYPT_COST = 10;

/** @param {string} code */
export function hashCode(code) {
  return hashSync(code, BCRYPT_COST);
}

/** @param {{ code: string, codeHash: string }} task */
export function compareCode({ code, codeHash }) {
  return compareSync(code, codeHash);
}
