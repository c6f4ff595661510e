import fc from "fast-check";
import { expect, it } from "vitest";
import { parseCorrection } from "../../src/review/parse-correction.js";

it.each([
  [{}, {}],
  [{ timestamp: "0" }, { timestampSec: 0 }],
  [{ timestamp: "95" }, { timestampSec: 95 }],
  [{ timestamp: "75:05" }, { timestampSec: 4505 }],
  [{ sponsored: "no" }, { sponsorship: null }],
])("reads %j as %j", (options, expected) => {
  expect(parseCorrection(options)).toStrictEqual(expected);
});

it("reads any time of day in hh:mm:ss", () => {
  fc.assert(
    fc.property(fc.nat(86_399), (timestampSec) => {
      const timestamp = new Date(timestampSec * 1000).toISOString().slice(11, 19);

      expect(parseCorrection({ timestamp })).toEqual({ timestampSec });
    }),
  );
});

it.each(["", "-5", "1.5", "1:60", "1:5", "1:00:00:00", "9999999999"])(
  "rejects the timestamp %j",
  (timestamp) => {
    expect(() => parseCorrection({ timestamp })).toThrow(`h:mm:ss, got "${timestamp}"`);
  },
);

it.each([undefined, " ", "a".repeat(121)])(
  "rejects a badge with the disclosure %j",
  (disclosure) => {
    expect(() => parseCorrection({ sponsored: "paid", disclosure })).toThrow(
      "needs a --disclosure of 1 to 120 characters",
    );
  },
);

it("rejects a disclosure without a badge", () => {
  expect(() => parseCorrection({ disclosure: "#ad" })).toThrow("--disclosure needs --sponsored");
});
