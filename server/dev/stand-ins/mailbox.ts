import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { getPort, LOOPBACK_HOST } from "../network.js";

const MAX_MESSAGE_COUNT = 500;

/** A one-time code, e.g. "042913". */
const CODE_PATTERN = /\b\d{6}\b/;

export interface MailboxMessage {
  to: string;
  subject: string;
  code: string | null;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  listMessages(): MailboxMessage[];
  close(): Promise<void>;
}

async function parseMessage(stream: NodeJS.ReadableStream): Promise<MailboxMessage> {
  const { to = [], subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
  return { to: to[0]?.address ?? "", subject, code: text.match(CODE_PATTERN)?.[0] ?? null };
}

/** Starts an SMTP server on a free loopback port, which keeps messages in memory. */
export async function startMailbox(onMessage: (message: MailboxMessage) => void): Promise<Mailbox> {
  let messages: MailboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMessage(stream).then((message) => {
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        onMessage(message);
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, "listening");

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${getPort(server)}`,
    listMessages: () => messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
