import { createPrivateKey, type KeyObject } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";

export function createEndpointSchema(defaultUrl: string): z.ZodDefault<z.ZodURL> {
  return z.url({ protocol: /^https?$/ }).default(defaultUrl);
}

/** A variable that holds a file's path. The output is the file's content, as `parse` returns it. */
export function createFileSchema<Content>(
  description: string,
  parse: (bytes: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      // The value and the error are left out, because either can quote a private key.
      context.addIssue(`must be the path of ${description} that this process can read`);
      return z.NEVER;
    }
  });
}

/** Applies `schema` when any of `variableNames` is set. Otherwise the output is undefined. */
export function createOptionalGroupSchema<Group>(
  variableNames: string[],
  schema: z.ZodType<Group>,
): z.ZodType<Group | undefined> {
  return z
    .record(z.string(), z.unknown())
    .transform((env): unknown => (variableNames.some((name) => name in env) ? env : undefined))
    .pipe(schema.optional());
}

function parseAppleKey(bytes: Buffer): KeyObject {
  const key = createPrivateKey(bytes);
  const curve = key.asymmetricKeyDetails?.namedCurve;
  if (curve !== "prime256v1") throw new Error(`curve must be prime256v1, got ${curve}`);
  return key;
}

export const appleKeyFileSchema = createFileSchema("a .p8 private key", parseAppleKey);
