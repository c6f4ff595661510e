import { z } from "zod";

/** Matches text without control characters or unpaired surrogates, e.g. "L'Oréal" but not "a\0b". */
const PRINTABLE_TEXT_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u;

/** Free text from a client. PostgreSQL cannot store NUL bytes or unpaired surrogates. */
export const printableTextSchema = z
  .string()
  .trim()
  .refine((text) => PRINTABLE_TEXT_PATTERN.test(text), "must not contain control characters");

export const idSchema = z.guid();
export const idParamsSchema = z.object({ id: idSchema });

/** A Date in a handler's result, and an ISO 8601 string in JSON. */
export const dateTimeSchema = z.date().meta({ format: "date-time" });

export const decimalSchema = z.string().meta({ description: "An exact decimal", example: "35.70" });
