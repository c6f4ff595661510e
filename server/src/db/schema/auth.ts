import { bigint, index, integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../columns.js";
import { users } from "./users.js";

export const codePurposeEnum = pgEnum("code_purpose", ["sign_in", "delete_account"]);

/** One signed-in device. Signing out and revoking both delete the row. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The oldest refresh token generation that is still valid. */
    minGeneration: integer().notNull().default(0),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);

/** The last code sent to each address, whether or not the address has an account. */
export const emailCodes = pgTable("email_codes", {
  email: text().primaryKey(),
  purpose: codePurposeEnum().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

/** `credentialId` and `publicKey` (a COSE key) are base64url strings. */
export const passkeys = pgTable(
  "passkeys",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    credentialId: text().notNull().unique("passkeys_credential_id_unique"),
    publicKey: text().notNull(),
    signatureCount: bigint({ mode: "number" }).notNull(),
    name: text().notNull(),
    createdAt: timestamptz().notNull(),
    lastUsedAt: timestamptz(),
  },
  (table) => [index("passkeys_user_index").on(table.userId, table.createdAt, table.id)],
);

export const passkeyChallenges = pgTable(
  "passkey_challenges",
  {
    challenge: text().primaryKey(),
    /** The user who is registering a passkey. Null for a sign-in challenge. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index("passkey_challenges_user_index").on(table.userId)],
);
