import { i18n } from "../i18n";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "../time";

const MAX_RELATIVE_AGE_MS = 14 * MS_PER_DAY;

const monthAndDay = { month: "short", day: "numeric" } as const;
const shortDateFormat = new Intl.DateTimeFormat(i18n.language, monthAndDay);
const fullDateFormat = new Intl.DateTimeFormat(i18n.language, { ...monthAndDay, year: "numeric" });
const utcDayFormat = new Intl.DateTimeFormat(i18n.language, { ...monthAndDay, timeZone: "UTC" });

/** "Jan 9, 2028" */
export function formatFullDate(time: string): string {
  return fullDateFormat.format(new Date(time));
}

/** "Jan 7", with the year once the date is more than 300 days old. */
export function formatDate(time: string | number): string {
  const date = new Date(time);
  const isRecent = Date.now() - date.getTime() < 300 * MS_PER_DAY;
  return (isRecent ? shortDateFormat : fullDateFormat).format(date);
}

/** Formats a calendar day such as "2027-01-07" as "Jan 7", in every time zone. */
export function formatDay(day: string): string {
  return utcDayFormat.format(new Date(day));
}

/** "2 hours ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(time: string | number): string {
  const ageMs = Date.now() - new Date(time).getTime();
  if (ageMs < MS_PER_MINUTE) return i18n.t("time.justNow");
  if (ageMs < MS_PER_HOUR) {
    return i18n.t("time.minutesAgo", { count: Math.floor(ageMs / MS_PER_MINUTE) });
  }
  if (ageMs < MS_PER_DAY) {
    return i18n.t("time.hoursAgo", { count: Math.floor(ageMs / MS_PER_HOUR) });
  }
  if (ageMs < MAX_RELATIVE_AGE_MS) {
    return i18n.t("time.daysAgo", { count: Math.floor(ageMs / MS_PER_DAY) });
  }
  return formatDate(time);
}

/** "4:12", or "1:04:12" from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = String(durationSec % 60).padStart(2, "0");
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`;
}
