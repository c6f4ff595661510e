import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  computeLoveScore,
  computeRankKey,
  computeScoreBreakdown,
} from "../../src/catalog/love-score.js";

const NOW = new Date("2027-01-31T00:00:00Z");
const WINDOW_START = new Date("2027-01-01T00:00:00Z");

const scoreInputArbitrary = fc
  .record({
    organicCreatorCount: fc.nat(50),
    repeatMentionCount: fc.nat(50),
    sponsoredMentionCount: fc.integer({ min: 1, max: 50 }),
    lastMentionAt: fc.date({ min: WINDOW_START, max: NOW, noInvalidDate: true }),
  })
  .map(({ repeatMentionCount, ...input }) => ({
    ...input,
    mentionCount: input.organicCreatorCount + repeatMentionCount + input.sponsoredMentionCount,
  }));

describe("computeLoveScore", () => {
  const counts = { organicCreatorCount: 2, mentionCount: 4, sponsoredMentionCount: 1 };

  it("weighs organic creators by 3, organic mentions by 1 and sponsored mentions by 0.5", () => {
    expect(computeLoveScore({ ...counts, lastMentionAt: NOW }, NOW)).toBe(9.5);
  });

  it("halves the whole sum after 30 days", () => {
    expect(computeLoveScore({ ...counts, lastMentionAt: WINDOW_START }, NOW)).toBe(4.75);
  });

  it("equals the sum of its breakdown", () => {
    fc.assert(
      fc.property(scoreInputArbitrary, (input) => {
        const { terms, recencyFactor } = computeScoreBreakdown(input, NOW);
        const sum = terms.reduce((total, term) => total + term.count * term.weight, 0);

        expect(computeLoveScore(input, NOW)).toBeCloseTo(sum * recencyFactor);
      }),
    );
  });

  it("is higher when a mention is organic than when it is sponsored", () => {
    fc.assert(
      fc.property(scoreInputArbitrary, (input) => {
        const moreOrganic = { ...input, sponsoredMentionCount: input.sponsoredMentionCount - 1 };

        expect(computeLoveScore(moreOrganic, NOW)).toBeGreaterThan(computeLoveScore(input, NOW));
      }),
    );
  });
});

describe("computeRankKey", () => {
  it("differs between two products by log2 of the ratio of their scores", () => {
    fc.assert(
      fc.property(scoreInputArbitrary, scoreInputArbitrary, (first, second) => {
        const scoreRatio = computeLoveScore(first, NOW) / computeLoveScore(second, NOW);

        expect(computeRankKey(first) - computeRankKey(second)).toBeCloseTo(
          Math.log2(scoreRatio),
          10,
        );
      }),
    );
  });
});
