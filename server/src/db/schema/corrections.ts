import { jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import type { ExtractedMention } from "../../extraction/types.js";
import { mentions } from "./mentions.js";

/** An absent field is not corrected. */
export type Correction = Partial<Pick<ExtractedMention, "timestampSec" | "sponsorship">>;

/** The values that the operator set on a mention. They override every later extraction. */
export const mentionCorrections = pgTable("mention_corrections", {
  mentionId: uuid()
    .primaryKey()
    .references(() => mentions.id, { onDelete: "cascade" }),
  correction: jsonb().$type<Correction>().notNull(),
});
