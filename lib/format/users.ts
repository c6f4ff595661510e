import type { User } from "../api/generated";
import { i18n } from "../i18n";
import { formatFullDate } from "./dates";

export function formatPlanStatus({ tier, proExpiresAt }: User): string {
  if (!proExpiresAt) return i18n.t("settings.freePlan");
  const date = formatFullDate(proExpiresAt);
  return i18n.t(tier === "pro" ? "settings.proUntil" : "settings.proEnded", { date });
}
