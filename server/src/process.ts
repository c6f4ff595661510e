import { describeError } from "./db/errors.js";

/** Runs an entry point. A failure prints its cause to standard error and exits with status 1. */
export function runMain(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(`error: ${describeError(error)}`);
    process.exit(1);
  });
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.once("SIGINT", resolve);
    process.once("SIGTERM", resolve);
  });
}
