import type { LowestPrice } from "./lowest-price.js";
import type { Variant } from "./plan-offers.js";
import { getMetricAmount, type PriceBasis } from "./price-basis.js";

/** Returns the size of the median variant, so that the size with the most shades tends to win. */
function findUsualSize(variants: Variant[]): string | null {
  // Beside a variant without a size, a stated size is the exception, such as a "10 ml" tube.
  if (variants.some((variant) => variant.size === null)) return null;
  const measuredSizes = variants
    .map(({ size }) => ({ size, amount: getMetricAmount(size) ?? 0 }))
    .filter(({ amount }) => amount > 0)
    .sort((left, right) => left.amount - right.amount);
  const median = measuredSizes[Math.floor(measuredSizes.length / 2)] ?? variants[0];
  return median?.size ?? null;
}

/**
 * Returns the product's currency and reference size, which its first full-size `variants` fix.
 * A reference size that no feed had stated gets its name from a variant at the product's price.
 */
export function choosePriceBasis(
  product: PriceBasis & LowestPrice,
  variants: Variant[],
): PriceBasis {
  const fullSizeVariants = variants.filter((variant) => variant.isFullSize);
  const currency = product.currency ?? fullSizeVariants[0]?.currency ?? null;
  const candidates = fullSizeVariants.filter((variant) => variant.currency === currency);
  if (product.currency === null) return { currency, referenceSize: findUsualSize(candidates) };

  const samePriceVariants = candidates.filter((variant) => variant.price === product.lowestPrice);
  return { currency, referenceSize: product.referenceSize ?? findUsualSize(samePriceVariants) };
}
