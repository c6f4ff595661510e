import { OMISSION_MARK } from "./links.js";

interface TimedText {
  text: string;
  timestampSec: number | null;
}

/** E.g. "2:31" or "1:02:31", but not a time of day such as "5:30 pm" or "18:00 CET". */
const TIMESTAMP_PATTERN =
  /(?<!\d:?)(?:(\d{1,2}):)?(\d{1,3}):([0-5]\d)(?!:?\d| ?(?:[ap]\.?m|[ecmp][sd]?t|gmt|utc|bst|cet|ist|uhr|ratio)\b(?! routine))/gi;
/** Marks a line as a schedule, e.g. "New videos every Sunday at 6:30". */
const SCHEDULE_PATTERN =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun|every ?)days?|daily|tomorrow|tonight) (?:at|@) ?\d/i;
const LETTER_PATTERN = /\p{L}/u;

function parseTimestamp([, hours = "0", minutes, seconds]: RegExpExecArray): number {
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

/**
 * Pairs a description line's text with its timestamp, which may come first, last or in between.
 * A line that holds several chapters is split, and a range ("1:10-2:00") counts from its start.
 */
export function splitChapters(line: string): TimedText[] {
  if (!line.includes(":") || SCHEDULE_PATTERN.test(line)) {
    return [{ text: line, timestampSec: null }];
  }

  const timestampsSec: number[] = [];
  const texts: string[] = [];
  let offset = 0;
  for (const match of line.matchAll(TIMESTAMP_PATTERN)) {
    const precedingText = line.slice(offset, match.index);
    if (timestampsSec.length === 0 || hasLetter(precedingText)) {
      texts.push(precedingText);
      timestampsSec.push(parseTimestamp(match));
    }
    offset = match.index + match[0].length;
  }
  const trailingText = line.slice(offset);
  texts.push(trailingText);

  if (timestampsSec.length <= 1) {
    return [{ text: texts.join(OMISSION_MARK), timestampSec: timestampsSec[0] ?? null }];
  }
  const chapterTexts = hasLetter(trailingText) ? texts.slice(1) : texts;
  const chapters: TimedText[] = timestampsSec.map((timestampSec, index) => {
    return { text: chapterTexts[index] ?? "", timestampSec };
  });
  if (hasLetter(trailingText)) chapters.unshift({ text: texts[0] ?? "", timestampSec: null });
  return chapters;
}
