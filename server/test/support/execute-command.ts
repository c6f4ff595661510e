import { vi } from "vitest";
import { systemClock } from "../../src/time.js";
import { clock, databaseUrl } from "./context.js";

/** Runs a CLI command group on the test database and clock, and returns its output and error. */
export async function executeCommand(command, commandArguments, environment = {}) {
  const stdout = [];
  const stderr = [];
  vi.spyOn(console, "log").mockImplementation((line) => stdout.push(line));
  vi.spyOn(console, "error").mockImplementation((line) => stderr.push(line));
  vi.spyOn(systemClock, "now").mockImplementation(clock.now);
  for (const [name, value] of Object.entries({ DATABASE_URL: databaseUrl, ...environment })) {
    vi.stubEnv(name, value);
  }

  try {
    await command.parseAsync(commandArguments, { from: "user" });
    return { stdout, stderr, errorMessage: undefined };
  } catch (error) {
    return { stdout, stderr, errorMessage: error.message };
  } finally {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
  }
}
