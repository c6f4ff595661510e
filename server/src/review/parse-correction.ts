import type { Correction } from "../db/schema/corrections.js";
import type { Sponsorship } from "../extraction/types.js";

/** Seconds, m:ss or h:mm:ss, e.g. "95", "1:35" or "1:01:35". */
const TIMESTAMP_PATTERN = /^\d{1,5}(:[0-5]\d){0,2}$/;
const MAX_DISCLOSURE_LENGTH = 120;

export const SPONSORED_CHOICES = ["paid", "gifted", "no"] as const;

export interface CorrectionOptions {
  timestamp?: string;
  sponsored?: (typeof SPONSORED_CHOICES)[number];
  disclosure?: string;
}

function parseTimestamp(timestamp: string): number {
  if (!TIMESTAMP_PATTERN.test(timestamp)) {
    throw new Error(`--timestamp must be seconds, m:ss or h:mm:ss, got "${timestamp}"`);
  }
  return timestamp.split(":").reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
}

function parseSponsorship(sponsored: "paid" | "gifted", disclosure = ""): Sponsorship {
  const evidence = disclosure.trim();
  if (evidence === "" || evidence.length > MAX_DISCLOSURE_LENGTH) {
    throw new Error(
      `--sponsored ${sponsored} needs a --disclosure of 1 to ${MAX_DISCLOSURE_LENGTH} characters, got ${evidence.length}`,
    );
  }
  // The app presents the source "captions" as something that the creator said in the video.
  return { reason: `${sponsored}_by_brand`, source: "captions", evidence };
}

/** Converts the options of `mentions approve` to a correction. */
export function parseCorrection({
  timestamp,
  sponsored,
  disclosure,
}: CorrectionOptions): Correction {
  const correction: Correction = {};
  if (timestamp !== undefined) correction.timestampSec = parseTimestamp(timestamp);
  if (sponsored === "no") correction.sponsorship = null;
  if (sponsored === "paid" || sponsored === "gifted") {
    correction.sponsorship = parseSponsorship(sponsored, disclosure);
  } else if (disclosure !== undefined) {
    throw new Error("--disclosure needs --sponsored paid or --sponsored gifted");
  }
  return correction;
}
