import { countBy, range } from "es-toolkit";
import { expect, it, onTestFinished } from "vitest";
import { startMailbox } from "../../dev/stand-ins/mailbox.js";
import { savedProducts } from "../../src/db/schema/saves.js";
import { createAuthHeaders } from "../support/api.js";
import { db } from "../support/context.js";
import { startApi } from "../support/entry-points.js";
import { createProduct, createUser } from "../support/factories.js";
import { sendConcurrentRequests } from "../support/requests.js";
import "./support.js";

const email = "ada@example.com";

async function startTwoApis() {
  const mailbox = await startMailbox(() => {});
  onTestFinished(() => mailbox.close());
  const environment = { SMTP_URL: mailbox.smtpUrl };
  const apiProcesses = await Promise.all([startApi(environment), startApi(environment)]);

  /** Sends concurrent requests to the two processes in turn, and counts the replies by status. */
  async function sendRequests(requestCount, sendRequest) {
    const responses = await sendConcurrentRequests(requestCount, (index) => {
      return sendRequest(apiProcesses[index % 2].api, index);
    });
    return countBy(responses, ({ status }) => status);
  }
  return { mailbox, sendRequests };
}

function requestCode(api) {
  return api.post("/auth/email/start").send({ email });
}

it("leaves a free user with 10 of 30 concurrent saves", async () => {
  const { sendRequests } = await startTwoApis();
  const headers = await createAuthHeaders(await createUser());
  const products = await Promise.all(range(30).map(() => createProduct()));

  const statusCounts = await sendRequests(30, (api, index) => {
    return api.put(`/me/saved/${products[index].id}`).set(headers);
  });

  expect(statusCounts).toEqual({ 200: 10, 403: 20 });
  expect(await db.$count(savedProducts)).toBe(10);
});

it("accepts a sign-in code once", async () => {
  const { mailbox, sendRequests } = await startTwoApis();
  await sendRequests(1, requestCode);
  const [{ code }] = mailbox.listMessages();

  const statusCounts = await sendRequests(4, (api) => {
    return api.post("/auth/email/verify").send({ email, code });
  });

  expect(statusCounts).toEqual({ 200: 1, 400: 3 });
});

it("shares the limit of 5 codes per address", async () => {
  const { sendRequests } = await startTwoApis();

  expect(await sendRequests(10, requestCode)).toEqual({ 204: 5, 429: 5 });
});
