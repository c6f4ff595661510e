import { Mutex } from "es-toolkit";

export interface SerialQueue {
  /** Runs `operation` after every earlier one has settled. */
  run<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  const mutex = new Mutex();
  return {
    async run(operation) {
      await mutex.acquire();
      return operation().finally(() => mutex.release());
    },
  };
}
