import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { onTestFinished, vi } from "vitest";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

export const PROCESS_TIMEOUT_MS = 180_000;

/** Runs a TypeScript entry point with `environment` as its whole environment. */
export function startProcess(args, environment) {
  const child = spawn(process.execPath, ["--import", "tsx", ...args], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
  onTestFinished(() => child.kill("SIGKILL"));
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  const result = once(child, "close").then(([exitCode]) => ({ exitCode, ...output }));

  function findLine(text) {
    if (child.exitCode !== null) throw new Error(`${args[0]} exited: ${output.stderr}`);
    return output.stdout.split("\n").find((line) => line.includes(text));
  }

  return {
    result,
    waitForLine: (text) => vi.waitUntil(() => findLine(text), { timeout: PROCESS_TIMEOUT_MS }),
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return result;
    },
  };
}

export function runProcess(args, environment) {
  return startProcess(args, environment).result;
}
