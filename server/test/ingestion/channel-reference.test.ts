import fc from "fast-check";
import { expect, it } from "vitest";
import { parseChannelReference } from "../../src/ingestion/channel-reference.js";

it.each([
  ["@Amara.in-Bloom", { handle: "@amara.in-bloom" }],
  [" UCx3_9fT-b ", { channelId: "UCx3_9fT-b" }],
  ["https://www.youtube.com/@amara/videos", { handle: "@amara" }],
  ["youtube.com/@amara?si=abc", { handle: "@amara" }],
  ["https://m.youtube.com/@%E7%BE%8E%E5%AE%B9", { handle: "@美容" }],
  ["https://www.youtube.com/channel/UCx3_9fT-b/", { channelId: "UCx3_9fT-b" }],
])("parses %j", (reference, expected) => {
  expect(parseChannelReference(reference)).toEqual(expected);
});

it.each([
  "",
  "@",
  "Amara in Bloom",
  "UC1,UC2",
  "https://www.youtube.com/watch?v=abc",
  "https://www.youtube.com/c/amara",
  "https://www.youtube.com/@100%",
  "https://videos.example/@amara",
])("rejects %j, naming the value", (reference) => {
  expect(() => parseChannelReference(reference)).toThrow(`got "${reference}"`);
});

it("parses any handle and its channel URL alike", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\wéñ美.-]{3,30}$/), (name) => {
      const url = `https://www.youtube.com/@${encodeURIComponent(name)}`;

      expect(parseChannelReference(url)).toEqual(parseChannelReference(`@${name}`));
    }),
  );
});
