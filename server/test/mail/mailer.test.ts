import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { describe, expect, it, onTestFinished } from "vitest";
import { buildCodeMessage } from "../../src/mail/code-message.js";
import { createSmtpMailer } from "../../src/mail/mailer.js";

const UNAVAILABLE_ERROR = { code: "service_unavailable" };
const input = { email: "ada@example.com", purpose: "sign_in", code: "048291", lifetimeMinutes: 10 };
const message = buildCodeMessage(input);

async function startSmtpServer(handlers, timeoutMs) {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  const server = smtpServer.listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => smtpServer.close());
  const smtpUrl = `smtp://127.0.0.1:${server.address().port}`;
  const mailer = createSmtpMailer({ smtpUrl, from: "Dewly <hello@dewly.example>" }, timeoutMs);
  return { server, mailer };
}

describe("buildCodeMessage", () => {
  it.each(["text", "html"])("puts the code and its lifetime in the %s part", (part) => {
    expect(message[part]).toContain("048291");
    expect(message[part]).toContain("expires in 10 minutes");
  });

  it("names a deletion code in the subject", () => {
    const { subject } = buildCodeMessage({ ...input, purpose: "delete_account" });

    expect(subject).toBe("048291 is your Dewly account deletion code");
  });
});

describe("createSmtpMailer", () => {
  it("delivers the message", async () => {
    let source;
    const { mailer } = await startSmtpServer({
      async onData(stream, _session, callback) {
        source = await text(stream);
        callback();
      },
    });

    await mailer.sendMail(message);

    expect(source).toContain("From: Dewly <hello@dewly.example>");
    expect(source).toContain("To: ada@example.com");
    expect(source).toContain("Subject: 048291 is your Dewly sign-in code");
    expect(source).toContain("Content-Type: multipart/alternative");
  });

  it("fails when the server is down", async () => {
    const { server, mailer } = await startSmtpServer({});
    await once(server.close(), "close");

    await expect(mailer.sendMail(message)).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  it("fails when the server's greeting is not SMTP", async () => {
    const { server, mailer } = await startSmtpServer({});
    server.on("connection", (socket) => socket.write("HTTP/1.1 400 Bad Request\r\n"));

    await expect(mailer.sendMail(message)).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  it("fails when slow replies together exceed the timeout", async () => {
    const delayReply = (_address, _session, callback) => setTimeout(callback, 150);
    const { mailer } = await startSmtpServer({ onMailFrom: delayReply, onRcptTo: delayReply }, 250);

    await expect(mailer.sendMail(message)).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  it("removes the recipient from the server's error reply", async () => {
    const { mailer } = await startSmtpServer({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} is unknown`)),
    });

    const error = await mailer.sendMail(message).catch((rejection) => rejection);

    expect(error.cause.message).toContain("550 [recipient] is unknown");
  });
});
