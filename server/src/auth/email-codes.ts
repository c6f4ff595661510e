import { randomInt } from "node:crypto";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Context } from "../context.js";
import type { Queryable } from "../db/client.js";
import { emailCodes } from "../db/schema/auth.js";
import { AppError } from "../errors.js";
import { createSharedRateLimiter } from "../http/rate-limit.js";
import { buildCodeMessage, type CodePurpose } from "../mail/code-message.js";
import type { Mailer } from "../mail/mailer.js";
import { addMilliseconds, MS_PER_MINUTE } from "../time.js";
import type { CodeHasher } from "./code-hasher.js";

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const EMAIL_SEND_LIMIT = { name: "code_send_email", maxRequestCount: 5, windowSec: 3600 };
const CLIENT_SEND_LIMIT = { name: "code_send_client", maxRequestCount: 30, windowSec: 3600 };
const CLIENT_VERIFY_LIMIT = { name: "code_verify_client", maxRequestCount: 150, windowSec: 3600 };

export interface EmailCodeDependencies {
  mailer: Mailer;
  codeHasher: CodeHasher;
}

export interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  clientAddress: string;
}

/** Proves control of an address. It never reads `users`, so it cannot reveal who has an account. */
export interface EmailCodeService {
  /** Sends a new code, which replaces the address's previous one. */
  sendCode(request: CodeRequest): Promise<void>;
  /** Throws `invalid_code` when `code` is wrong, expired, locked or already used. */
  consumeCode(request: CodeRequest, code: string): Promise<void>;
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

async function storeCodeHash(
  { db, clock }: Context,
  { email, purpose }: CodeRequest,
  codeHash: string,
): Promise<void> {
  const expiresAt = addMilliseconds(clock.now(), CODE_LIFETIME_MINUTES * MS_PER_MINUTE);
  const row = { email, purpose, codeHash, attemptCount: 0, expiresAt };
  await db
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: emailCodes.email, set: row });
}

/**
 * Counts one attempt, and returns the hash to compare with unless the code is expired or locked.
 * Counting before the comparison keeps concurrent attempts within `MAX_ATTEMPT_COUNT`.
 */
async function claimAttempt(
  { db, clock }: Context,
  { email, purpose }: CodeRequest,
): Promise<string | undefined> {
  const [row] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.email, email),
        eq(emailCodes.purpose, purpose),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, clock.now()),
      ),
    )
    .returning({ codeHash: emailCodes.codeHash });
  return row?.codeHash;
}

/** Returns false when a concurrent request has already used or replaced the code. */
async function deleteCode(db: Queryable, email: string, codeHash: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(emailCodes)
    .where(and(eq(emailCodes.email, email), eq(emailCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export function createEmailCodeService(
  context: Context,
  { mailer, codeHasher }: EmailCodeDependencies,
): EmailCodeService {
  const emailSendLimiter = createSharedRateLimiter(context.db, EMAIL_SEND_LIMIT);
  const clientSendLimiter = createSharedRateLimiter(context.db, CLIENT_SEND_LIMIT);
  const clientVerifyLimiter = createSharedRateLimiter(context.db, CLIENT_VERIFY_LIMIT);

  return {
    async sendCode(request) {
      await clientSendLimiter.consume(request.clientAddress);
      await emailSendLimiter.consume(request.email);
      const code = generateCode();
      const codeHash = await codeHasher.hashCode(code);
      const message = buildCodeMessage({
        ...request,
        code,
        lifetimeMinutes: CODE_LIFETIME_MINUTES,
      });
      // Sending comes first, so that a failed send leaves the previous code valid.
      await mailer.sendMail(message);
      await storeCodeHash(context, request, codeHash);
    },

    async consumeCode(request, code) {
      await clientVerifyLimiter.consume(request.clientAddress);
      const codeHash = await claimAttempt(context, request);
      const isMatch = codeHash !== undefined && (await codeHasher.compareCode(code, codeHash));
      const isConsumed = isMatch && (await deleteCode(context.db, request.email, codeHash));
      if (!isConsumed) throw new AppError("invalid_code", "code is wrong, expired, locked or used");
    },
  };
}
