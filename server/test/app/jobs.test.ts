import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createFakeStore } from "../../dev/stand-ins/fake-store.js";
import { sessions } from "../../src/db/schema/auth.js";
import { subscriptions } from "../../src/db/schema/billing.js";
import { products } from "../../src/db/schema/products.js";
import { runs } from "../../src/db/schema/runs.js";
import { users } from "../../src/db/schema/users.js";
import { createJobs, startJobs } from "../../src/jobs.js";
import { registerDevice } from "../../src/notifications/devices.js";
import { createSession } from "../support/api.js";
import { clock, context, db, getDaysAgo } from "../support/context.js";
import {
  createCreator,
  createFollow,
  createMention,
  createProduct,
  createProUser,
  createUser,
} from "../support/factories.js";
import { createLoggingPushSender } from "../support/logging-push-sender.js";
import { createRecordingLogger } from "../support/recording-logger.js";

const POLL_OPTIONS = { timeout: 30_000 };
/** February 31 never occurs, so only a test starts a job with this schedule. */
const NEVER = "0 0 31 2 *";

function runJob(name, dependencies = {}) {
  return createJobs(context, dependencies)
    .find((job) => job.name === name)
    .run();
}

async function startRunner(runByName) {
  const { lines, logger } = createRecordingLogger();
  const findLogEntry = (message) =>
    lines.map((line) => JSON.parse(line)).find(({ msg }) => msg === message);
  const jobs = Object.entries(runByName).map(([name, run]) => ({ name, schedule: NEVER, run }));
  const runner = await startJobs({ ...context, logger }, jobs);
  onTestFinished(() => runner.stop());
  return {
    queueJob: (name) => runner.addJob(name, {}, { jobKey: name }),
    waitForLogEntry: (message) => vi.waitUntil(() => findLogEntry(message), POLL_OPTIONS),
  };
}

/** Starts the job `name`, and keeps it in progress until the test ends. */
async function startBlockedRun(worker, name, run) {
  const testEnd = new Promise((resolve) => onTestFinished(resolve));
  run.mockReturnValue(testEnd);
  await worker.queueJob(name);
  await vi.waitUntil(() => run.mock.calls.length > 0, POLL_OPTIONS);
}

describe("jobs", () => {
  it.each([
    ["ingest_videos", "ingestion"],
    ["check_prices", "price_check"],
  ])("%s records a run", async (name, type) => {
    await runJob(name, { platform: { dailyQuota: 10_000 } });

    expect(await db.select().from(runs)).toMatchObject([{ type, error: null }]);
  });

  it("refresh_derived_data marks an old price as outdated", async () => {
    await createProduct({ priceCheckedAt: getDaysAgo(4) });

    await runJob("refresh_derived_data");

    expect(await db.select().from(products)).toMatchObject([{ priceStatus: "outdated" }]);
  });

  it("deliver_notifications sends the alert that refresh_derived_data queued", async () => {
    const user = await createProUser();
    const creator = await createCreator();
    const device = { token: "device-1", platform: "ios", apnsEnvironment: "production" };
    await registerDevice(db, await createSession(user), device, clock.now());
    await createFollow({ user, creator, followedAt: getDaysAgo(1) });
    const { videoId } = await createMention({ creator });
    const pushSender = createLoggingPushSender();

    await runJob("refresh_derived_data");
    await runJob("deliver_notifications", { pushSender });

    expect(pushSender.pushes).toMatchObject([{ data: { refId: videoId } }]);
  });

  it("recheck_subscriptions stores a renewal", async () => {
    const user = await createUser();
    const key = { store: "app_store", purchaseId: "purchase-1" };
    await db
      .insert(subscriptions)
      .values({ ...key, userId: user.id, expiresAt: clock.now(), checkedAt: getDaysAgo(1) });
    const expiresAt = new Date("2027-02-08T12:00:00Z");

    await runJob("recheck_subscriptions", {
      receiptVerifier: createFakeStore([{ ...key, expiresAt }]),
    });

    expect(await db.select().from(users)).toMatchObject([{ proExpiresAt: expiresAt }]);
  });

  it("delete_expired_rows deletes an expired session", async () => {
    const user = await createUser();
    await db.insert(sessions).values({ userId: user.id, expiresAt: getDaysAgo(1) });

    await runJob("delete_expired_rows");

    expect(await db.$count(sessions)).toBe(0);
  });
});

describe("job runner", () => {
  it("logs a failed query without its parameters", async () => {
    await createUser({ email: "ada@example.com" });
    const worker = await startRunner({ failing: () => createUser({ email: "ada@example.com" }) });

    await worker.queueJob("failing");

    const entry = await worker.waitForLogEntry("job failed");
    expect(entry.error.message).toContain("users_email_unique");
    expect(JSON.stringify(entry)).not.toContain("ada@example.com");
  });

  it("skips a run while the same worker has the previous one in progress", async () => {
    const run = vi.fn();
    const worker = await startRunner({ slow: run, other: vi.fn() });
    await startBlockedRun(worker, "slow", run);

    await worker.queueJob("slow");

    await worker.waitForLogEntry("job skipped: previous run in progress");
    expect(run).toHaveBeenCalledTimes(1);
  });

  it("starts a run while another worker never releases the previous one", async () => {
    const run = vi.fn();
    await startBlockedRun(await startRunner({ stuck: run }), "stuck", run);
    const worker = await startRunner({ stuck: async () => "second run" });

    await worker.queueJob("stuck");

    expect(await worker.waitForLogEntry("job completed")).toMatchObject({ result: "second run" });
  });
});
