import { Piscina } from "piscina";

const WORKER_URL = new URL("code-hash-worker.js", import.meta.url);
const THREAD_COUNT = 2;

export interface CodeHasher {
  hashCode(code: string): Promise<string>;
  compareCode(code: string, codeHash: string): Promise<boolean>;
  close(): Promise<void>;
}

/** Runs bcrypt in worker threads, because one hash would block the event loop for about 90 ms. */
export function createCodeHasher(): CodeHasher {
  const pool = new Piscina({
    filename: WORKER_URL.href,
    minThreads: THREAD_COUNT,
    maxThreads: THREAD_COUNT,
  });
  return {
    hashCode: (code) => pool.run(code, { name: "hashCode" }),
    compareCode: (code, codeHash) => pool.run({ code, codeHash }, { name: "compareCode" }),
    close: () => pool.close(),
  };
}
