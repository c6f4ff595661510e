import { assert, nat, property } from "fast-check";
import { formatDate, formatDay, formatDuration, formatRelativeTime } from "@/lib/format/dates";
import { formatCompactCount, formatPrice, formatScore } from "@/lib/format/numbers";

it.each([
  [0, "0:00"],
  [252, "4:12"],
  [3852, "1:04:12"],
])("formats %i seconds as %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it("formats any duration so that it parses back", () => {
  const parseDuration = (text) =>
    text.split(":").reduce((total, part) => total * 60 + Number(part), 0);

  assert(
    property(nat(100_000), (durationSec) => {
      expect(parseDuration(formatDuration(durationSec))).toBe(durationSec);
    }),
  );
});

it.each([
  [999, "999"],
  [52_700, "52.7K"],
  [999_999, "1M"],
  [1_240_000, "1.24M"],
])("abbreviates %i as %s", (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

it.each([
  ["1106.18", "USD", "$1,106.18"],
  ["18.00", "EUR", "€18.00"],
])("formats %s %s in its own currency", (amount, currency, expected) => {
  expect(formatPrice(amount, currency)).toBe(expected);
});

it.each([
  [0.25, "0.3"],
  [39.4, "39"],
])("shows the score %d as %s", (score, expected) => {
  expect(formatScore(score)).toBe(expected);
});

it.each([
  ["2027-01-09T12:05:00Z", "just now"],
  ["2027-01-09T11:59:00Z", "1 minute ago"],
  ["2027-01-09T10:00:00Z", "2 hours ago"],
  ["2027-01-06T12:00:00Z", "3 days ago"],
  ["2026-12-01T12:00:00Z", "Dec 1"],
])("describes %s as %s", (time, expected) => {
  expect(formatRelativeTime(time)).toBe(expected);
});

it("adds the year to an old date", () => {
  expect(formatDate("2026-01-07T12:00:00Z")).toBe("Jan 7, 2026");
});

it("formats a calendar day", () => {
  expect(formatDay("2027-01-01")).toBe("Jan 1");
});
