import Big from "big.js";
import { memoize } from "es-toolkit";
import parseCurrency from "parsecurrency";
import { RowError } from "./feed-row.js";

const MAX_PRICE = "9999999999.99";
const CURRENCY_CODES = new Set(Intl.supportedValuesOf("currency"));

/** Applies when neither the row nor the operator names a currency. */
const CURRENCY_BY_SYMBOL = new Map([
  ["$", "USD"],
  ["US$", "USD"],
  ["CA$", "CAD"],
  ["A$", "AUD"],
  ["€", "EUR"],
  ["£", "GBP"],
]);

/** The zeros that databases append to a decimal, e.g. the last two of "18.9900". */
const PADDING_ZEROS_PATTERN = /(?<=[.,]\d\d)0{2,}(?!\d)/;

/** An amount whose only separator could mark decimals or thousands, e.g. "1.234". */
const AMBIGUOUS_AMOUNT_PATTERN = /^\d+[.,]\d{3}$/;

/** What may stand beside an amount and its code, e.g. "$" in "$18 USD", but not "." in ".99 USD". */
const OPTIONAL_SYMBOL_PATTERN = /^(?:[A-Z]{0,2}\p{Sc})?$/u;

interface Price {
  /** An exact decimal with two places. */
  amount: string;
  /** An ISO 4217 code, a symbol such as "$", or "" when the price has neither. */
  currencyLabel: string;
}

export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODES.has(text);
}

const getCurrencyFormat = memoize((currency: string) => {
  const options = { style: "currency", currency, currencyDisplay: "narrowSymbol" } as const;
  const parts = new Intl.NumberFormat("en", options).formatToParts(1);
  return {
    symbol: parts.find((part) => part.type === "currency")?.value.toUpperCase(),
    hasDecimals: parts.some((part) => part.type === "decimal"),
  };
});

/** Reads a price such as "18.00 USD", "$1,106.18" or "18,50 €". `column` names it in errors. */
export function parsePrice(text: string, column: string): Price {
  const parsed = parseCurrency(text.toUpperCase().replace(PADDING_ZEROS_PATTERN, ""));
  const hasStrayText = parsed?.currency && !OPTIONAL_SYMBOL_PATTERN.test(parsed.symbol.trim());
  if (!parsed || parsed.value < 0 || hasStrayText) {
    throw new RowError("invalid_price", `${column} must be one amount such as 18.00 USD`, text);
  }

  const currencyLabel = parsed.currency || parsed.symbol.trim();
  const hasDecimals =
    !isCurrencyCode(currencyLabel) || getCurrencyFormat(currencyLabel).hasDecimals;
  if (hasDecimals && AMBIGUOUS_AMOUNT_PATTERN.test(parsed.integer + parsed.decimals)) {
    throw new RowError("invalid_price", `${column} is ambiguous; write it with two decimals`, text);
  }

  const amount = Big(`${parsed.integer.replace(/\D/g, "")}.${parsed.decimals.slice(1) || "0"}`);
  if (amount.gt(MAX_PRICE)) {
    throw new RowError("invalid_price", `${column} must be at most ${MAX_PRICE}`, text);
  }
  return { amount: amount.toFixed(2), currencyLabel };
}

/** Returns the ISO 4217 code of a price. `defaultCurrency` comes from the row or the operator. */
export function resolveCurrency(
  { amount, currencyLabel }: Price,
  defaultCurrency?: string,
): string {
  if (isCurrencyCode(currencyLabel)) return currencyLabel;
  const symbolCurrency = CURRENCY_BY_SYMBOL.get(currencyLabel);
  const text = currencyLabel + amount;

  if (!defaultCurrency) {
    if (symbolCurrency) return symbolCurrency;
    throw new RowError("invalid_currency", "price names no currency; pass --currency", text);
  }
  if (!isCurrencyCode(defaultCurrency)) {
    throw new RowError("invalid_currency", "currency must be an ISO 4217 code", defaultCurrency);
  }
  const acceptedLabels = ["", getCurrencyFormat(defaultCurrency).symbol];
  if (symbolCurrency === defaultCurrency || acceptedLabels.includes(currencyLabel)) {
    return defaultCurrency;
  }
  throw new RowError(
    "invalid_currency",
    `price must be in ${defaultCurrency} or name its code`,
    text,
  );
}
