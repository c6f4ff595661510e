import { z } from "zod";

type Environment = Record<string, string | undefined>;

function describeMissingValue(issue: { input?: unknown }): string | undefined {
  return issue.input === undefined ? "is required" : undefined;
}

/**
 * Parses `environment` with each schema in `schemas`, and reports every problem in one error.
 * An empty variable counts as unset.
 */
export function loadConfig<Schemas extends Record<string, z.ZodType>>(
  schemas: Schemas,
  environment: Environment = process.env,
): z.output<z.ZodObject<Schemas>> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const input = Object.fromEntries(Object.keys(schemas).map((group) => [group, variables]));
  const result = z.object(schemas).safeParse(input, { error: describeMissingValue });
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [group, variable], message }) => {
    return `  ${String(variable ?? group)}: ${message}`;
  });
  throw new Error(["invalid configuration:", ...new Set(problems)].join("\n"));
}
