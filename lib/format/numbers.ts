import { i18n } from "../i18n";

// Constructing an Intl formatter is slow on Hermes, and every card shows a price.
const priceFormats = new Map<string, Intl.NumberFormat>();
const threeDigitFormat = new Intl.NumberFormat(i18n.language, { maximumSignificantDigits: 3 });
const decimalFormat = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 2 });

export function formatPrice(amount: string | number, currency: string): string {
  const format =
    priceFormats.get(currency) ??
    new Intl.NumberFormat(i18n.language, { style: "currency", currency });
  priceFormats.set(currency, format);
  return format.format(Number(amount));
}

export function formatNumber(value: number): string {
  return decimalFormat.format(value);
}

/** "862K" or "1.24M". Hermes on iOS ignores `notation: "compact"`. */
export function formatCompactCount(count: number): string {
  const rounded = Number(count.toPrecision(3));
  if (rounded >= 1e6) {
    return i18n.t("counts.millions", { value: threeDigitFormat.format(rounded / 1e6) });
  }
  if (rounded >= 1e3) {
    return i18n.t("counts.thousands", { value: threeDigitFormat.format(rounded / 1e3) });
  }
  return String(count);
}

/** A whole number, or one decimal below 10 so that a small score does not read as 0. */
export function formatScore(score: number): string {
  return formatNumber(Number(score.toFixed(score < 10 ? 1 : 0)));
}
