import { expect, it } from "vitest";
import { addCreator } from "../../src/ingestion/creators.js";
import { getQuotaUsage } from "../../src/ingestion/quota.js";
import { MS_PER_HOUR } from "../../src/time.js";
import { clock, context, db } from "../support/context.js";
import {
  buildChannel,
  buildVideo,
  createSerum,
  listMentions,
  replyWithError,
  startWithCreators,
} from "./support.js";

function setClock(time) {
  clock.advance(new Date(time) - clock.now());
}

async function exceedQuota({ runIngestion, overrides, requests }) {
  overrides.set("/", replyWithError(403, "quotaExceeded"));
  const summary = await runIngestion();
  overrides.clear();
  requests.length = 0;
  return summary;
}

function buildChannels(ids) {
  return ids.map((id) => buildChannel([], { id }));
}

it("counts one unit per request, for the run and for the day", async () => {
  const { runIngestion } = await startWithCreators([buildChannel([buildVideo()])]);

  const { counts } = await runIngestion();

  expect(counts.quotaUnitCount).toBe(3);
  expect(await getQuotaUsage(db, clock.now())).toEqual({ unitCount: 4, isExceeded: false });
});

it("reports an exceeded quota once, after one request", async () => {
  const youtube = await startWithCreators(buildChannels(["a", "b", "c"]));

  const { counts, failures } = await exceedQuota(youtube);

  expect(counts.quotaUnitCount).toBe(1);
  expect(failures).toEqual(["YouTube quota exceeded; requests resume at midnight Pacific Time"]);
});

it.each([
  ["2027-01-09T12:00:00Z", "2027-01-10T07:59:59Z", 0],
  ["2027-01-09T12:00:00Z", "2027-01-10T08:00:00Z", 2],
  ["2027-07-09T12:00:00Z", "2027-07-10T06:59:59Z", 0],
  ["2027-07-09T12:00:00Z", "2027-07-10T07:00:00Z", 2],
])(
  "after a quota exceeded at %s, a run at %s sends %i requests",
  async (start, end, expectedCount) => {
    setClock(start);
    const youtube = await startWithCreators([buildChannel()]);
    await exceedQuota(youtube);
    setClock(end);

    await youtube.runIngestion();

    expect(youtube.requests).toHaveLength(expectedCount);
  },
);

it("refuses to add a creator while the quota is exceeded", async () => {
  const youtube = await startWithCreators([buildChannel()]);
  await exceedQuota(youtube);

  await expect(addCreator(context, youtube.platform, "@amara")).rejects.toThrow("quota exceeded");
});

it("extracts stored videos while the quota is exceeded", async () => {
  const youtube = await startWithCreators([buildChannel([buildVideo()])]);
  await youtube.runIngestion();
  await createSerum();

  await exceedQuota(youtube);

  expect(await listMentions()).toHaveLength(1);
});

it("polls every new creator, whatever the quota", async () => {
  const { runIngestion } = await startWithCreators(buildChannels(["a", "b", "c"]), {
    dailyQuota: 24,
  });

  expect((await runIngestion()).counts.polledCreatorCount).toBe(3);
});

it("polls creators in turn when the quota covers only some each hour", async () => {
  const { runIngestion, requests } = await startWithCreators(buildChannels(["a", "b"]), {
    dailyQuota: 24,
  });
  await runIngestion();
  requests.length = 0;

  for (let runIndex = 0; runIndex < 3; runIndex++) {
    clock.advance(MS_PER_HOUR);
    await runIngestion();
  }

  expect(requests.flatMap((request) => request.query.playlistId ?? [])).toEqual([
    "UUa",
    "UUb",
    "UUa",
  ]);
});
