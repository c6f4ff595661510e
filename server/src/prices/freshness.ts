import { MS_PER_HOUR } from "../time.js";

export const MAX_OFFER_AGE_MS = 72 * MS_PER_HOUR;

export function isOutdated(checkedAt: Date, now: Date): boolean {
  return now.getTime() - checkedAt.getTime() > MAX_OFFER_AGE_MS;
}
