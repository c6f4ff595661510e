import { normalizeName } from "./normalize-name.js";

// The keys by which an import recognizes a product, from the most to the least reliable.

export function getGtinKey(gtin: string): string {
  return `gtin:${gtin}`;
}

export function getItemGroupKey(retailer: string, groupKey: string): string {
  return `group:${retailer}:${groupKey}`;
}

export function getNameKey(brandId: string, name: string): string {
  return `name:${brandId}:${normalizeName(name)}`;
}
