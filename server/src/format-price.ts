import { memoize } from "es-toolkit";

// Constructing a format takes far longer than using it, and one alert run formats many prices.
const getCurrencyFormat = memoize((currency: string) => {
  return new Intl.NumberFormat("en-US", { style: "currency", currency });
});

/** For example "$1,106.18" for "1106.18" and "USD". */
export function formatPrice(price: string, currency: string): string {
  return getCurrencyFormat(currency).format(Number(price));
}
