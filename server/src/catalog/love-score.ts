import { MS_PER_DAY, subtractMilliseconds } from "../time.js";
import type { ScoreBreakdown } from "./schemas.js";

const TRENDING_WINDOW_MS = 30 * MS_PER_DAY;
const HALF_LIFE_MS = 30 * MS_PER_DAY;

/** A product's visible mentions within the trending window. */
interface ScoreInput {
  organicCreatorCount: number;
  mentionCount: number;
  sponsoredMentionCount: number;
  lastMentionAt: Date;
}

/** The date of the oldest mention that still counts at `now`. */
export function getTrendingWindowStart(now: Date): Date {
  return subtractMilliseconds(now, TRENDING_WINDOW_MS);
}

function listScoreTerms(input: ScoreInput): ScoreBreakdown["terms"] {
  const { organicCreatorCount, mentionCount, sponsoredMentionCount } = input;
  return [
    { type: "organic_creators", count: organicCreatorCount, weight: 3 },
    { type: "organic_mentions", count: mentionCount - sponsoredMentionCount, weight: 1 },
    { type: "sponsored_mentions", count: sponsoredMentionCount, weight: 0.5 },
  ];
}

function sumScoreTerms(input: ScoreInput): number {
  return listScoreTerms(input).reduce((sum, { count, weight }) => sum + count * weight, 0);
}

function computeRecencyFactor({ lastMentionAt }: ScoreInput, now: Date): number {
  return 0.5 ** ((now.getTime() - lastMentionAt.getTime()) / HALF_LIFE_MS);
}

export function computeLoveScore(input: ScoreInput, now: Date): number {
  return sumScoreTerms(input) * computeRecencyFactor(input, now);
}

export function computeScoreBreakdown(input: ScoreInput, now: Date): ScoreBreakdown {
  return { terms: listScoreTerms(input), recencyFactor: computeRecencyFactor(input, now) };
}

/**
 * Returns log2 of the love score at the Unix epoch. All scores decay at the same rate, so this key
 * orders products as their scores do at any time, and can be stored and indexed.
 */
export function computeRankKey(input: ScoreInput): number {
  return Math.log2(sumScoreTerms(input)) + input.lastMentionAt.getTime() / HALF_LIFE_MS;
}
