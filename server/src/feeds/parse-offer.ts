import Big from "big.js";
import { MS_PER_DAY } from "../time.js";
import { RowError, type FeedRow } from "./feed-row.js";
import { parsePrice, resolveCurrency } from "./parse-price.js";
import { getText } from "./row-text.js";

const IN_STOCK_VALUES = new Set([
  "",
  "instock",
  "available",
  "limitedavailability",
  "limitedstock",
  "lowstock",
  "1",
  "true",
  "yes",
  "y",
]);
const SOLD_OUT_VALUES = new Set([
  "outofstock",
  "soldout",
  "unavailable",
  "discontinued",
  "preorder",
  "backorder",
  "0",
  "false",
  "no",
  "n",
]);

/** An ISO 8601 date with an optional time and offset, e.g. "2027-02-01T09:00-0500". */
const ISO_DATE_PATTERN =
  /^(?<date>\d{4}-\d\d-\d\d)(?:[T ](?<time>\d\d:\d\d[:.\d]*)(?<offset>Z|[+-]\d\d:?\d\d)?)?$/;

export interface OfferOptions {
  /** The currency of prices that state none. */
  currency?: string;
  now: Date;
}

interface ParsedOffer {
  price: string;
  currency: string;
  isInStock: boolean;
}

/** Returns NaN for an invalid date. A date without a time is `timeOfDayMs` into its UTC day. */
function parseTimeMs(text: string, timeOfDayMs: number): number {
  const { date, time, offset = "Z" } = ISO_DATE_PATTERN.exec(text.trim())?.groups ?? {};
  if (!date) return NaN;
  return time ? Date.parse(`${date}T${time}${offset}`) : Date.parse(date) + timeOfDayMs;
}

function isSaleActive(period: string, now: Date): boolean {
  if (period === "") return true;
  const [start = "", end = ""] = period.split("/");
  const startMs = parseTimeMs(start, 0);
  const endMs = parseTimeMs(end, MS_PER_DAY - 1);
  if (Number.isNaN(startMs) || Number.isNaN(endMs)) {
    const requirement = "sale_price_effective_date must be like 2027-02-01/2027-02-07 (ISO 8601)";
    throw new RowError("invalid_sale_dates", requirement, period);
  }
  return startMs <= now.getTime() && now.getTime() <= endMs;
}

function parseAvailability(text: string): boolean {
  const value = text.toLowerCase().replace(/[ _-]/g, "");
  if (IN_STOCK_VALUES.has(value)) return true;
  if (SOLD_OUT_VALUES.has(value)) return false;
  throw new RowError("invalid_availability", "availability must be in_stock or out_of_stock", text);
}

/** Returns the sale price that applies at `now`. Feeds write "no sale" as zero or as the price. */
function findSalePrice(
  row: FeedRow,
  listPrice: string,
  currency: string,
  now: Date,
): string | null {
  const text = getText(row, "salePrice");
  if (text === "") return null;
  const sale = parsePrice(text, "sale_price");
  if (resolveCurrency(sale, currency) !== currency) {
    throw new RowError("invalid_currency", `sale_price must be in ${currency}`, text);
  }
  const isReduction = Big(sale.amount).gt(0) && Big(sale.amount).lt(listPrice);
  return isReduction && isSaleActive(getText(row, "salePeriod"), now) ? sale.amount : null;
}

/** Returns what a shopper pays for `row` at `options.now`. Throws RowError for an invalid value. */
export function parseOffer(row: FeedRow, options: OfferOptions): ParsedOffer {
  const text = getText(row, "price");
  const listPrice = parsePrice(text, "price");
  if (Big(listPrice.amount).eq(0)) {
    throw new RowError("invalid_price", "price must be positive", text);
  }

  const defaultCurrency = getText(row, "currency").toUpperCase() || options.currency;
  const currency = resolveCurrency(listPrice, defaultCurrency);
  return {
    price: findSalePrice(row, listPrice.amount, currency, options.now) ?? listPrice.amount,
    currency,
    isInStock: parseAvailability(getText(row, "availability")),
  };
}
