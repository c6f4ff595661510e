import { withTimeout } from "es-toolkit";
import { createTransport } from "nodemailer";
import { describeError } from "../db/errors.js";
import { AppError } from "../errors.js";
import type { MailConfig } from "./config.js";

// The app abandons a request after 10 seconds, and the reply must reach it before that.
const SEND_TIMEOUT_MS = 7000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Throws `service_unavailable` unless the mail server accepts `message` in time. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(config: MailConfig, timeoutMs = SEND_TIMEOUT_MS): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(message) {
      try {
        // nodemailer's timeouts close an idle socket, but do not bound the whole exchange.
        await withTimeout(() => transport.sendMail({ ...message, from: config.from }), timeoutMs);
      } catch (error) {
        // SMTP replies quote the recipient, whose address must not reach the log.
        const cause = new Error(describeError(error).replaceAll(message.to, "[recipient]"));
        throw new AppError("service_unavailable", "mail server is unavailable", { cause });
      }
    },
  };
}
