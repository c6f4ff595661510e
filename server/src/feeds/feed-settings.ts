import { isCurrencyCode } from "./parse-price.js";

const MAX_RETAILER_LENGTH = 80;

export interface FeedSettings {
  retailer: string;
  isAffiliate: boolean;
  /** The ISO 4217 code of prices that state no currency. */
  currency?: string;
}

export function parseFeedSettings(settings: FeedSettings): FeedSettings {
  const retailer = settings.retailer.trim();
  if (retailer === "" || retailer.length > MAX_RETAILER_LENGTH) {
    throw new Error(`retailer must have 1 to ${MAX_RETAILER_LENGTH} characters, got "${retailer}"`);
  }
  const currency = settings.currency?.trim().toUpperCase();
  if (currency !== undefined && !isCurrencyCode(currency)) {
    throw new Error(`currency must be an ISO 4217 code such as USD, got "${settings.currency}"`);
  }
  return { retailer, isAffiliate: settings.isAffiliate, currency };
}
