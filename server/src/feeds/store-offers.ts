import { and, eq } from "drizzle-orm";
import { groupBy, partition } from "es-toolkit";
import { offers, priceHolds } from "../db/schema/offers.js";
import { choosePriceBasis } from "../prices/choose-basis.js";
import { isHoldActive, planOffers, type Variant } from "../prices/plan-offers.js";
import { loadProductOffers, storeProductPrices } from "../prices/product-prices.js";
import { insertRows, isAnyOf } from "../db/bulk-rows.js";
import type { ImportJob } from "./import-job.js";

/** Replaces the retailer's offers of each product. A product without variants loses them. */
export async function storeOffers(
  job: ImportJob,
  variantsByProductId: Map<string, Variant[]>,
): Promise<void> {
  const { transaction, retailer, isAffiliate, now, summary } = job;
  const productIds = [...variantsByProductId.keys()];
  const storedProducts = await loadProductOffers(transaction, productIds);
  const previousHolds = await transaction
    .delete(priceHolds)
    .where(and(isAnyOf(priceHolds.productId, productIds), eq(priceHolds.retailer, retailer)))
    .returning();
  const holdsByProductId = groupBy(previousHolds, (hold) => hold.productId);

  const plans = storedProducts.map((stored) => {
    const { product } = stored;
    const variants = variantsByProductId.get(product.id) ?? [];
    const basis = choosePriceBasis(product, variants);
    const { checkedOffers, missingOffers, holds } = planOffers({
      product: { ...product, ...basis },
      retailer,
      isAffiliate,
      variants,
      previousOffers: stored.offers.filter((offer) => offer.retailer === retailer),
      previousHolds: holdsByProductId[product.id] ?? [],
      now,
    });
    const withdrawnOffers = missingOffers.filter((offer) => !job.invalidRowLinks.has(offer.url));
    const replacedIds = new Set([...checkedOffers, ...withdrawnOffers].map((offer) => offer.id));
    const [replacedOffers, keptOffers] = partition(stored.offers, ({ id }) => replacedIds.has(id));
    return {
      product,
      basis,
      offers: [...keptOffers, ...checkedOffers],
      checkedOffers,
      withdrawnOffers,
      replacedOffers,
      holds,
    };
  });

  const replacedIds = plans.flatMap((plan) => plan.replacedOffers).map((offer) => offer.id);
  const checkedOffers = plans.flatMap((plan) => plan.checkedOffers);
  const holds = plans.flatMap((plan) => plan.holds);
  await transaction.delete(offers).where(isAnyOf(offers.id, replacedIds));
  await insertRows(transaction, offers, checkedOffers);
  await insertRows(transaction, priceHolds, holds);
  await storeProductPrices(transaction, plans, now);

  summary.offerCount += checkedOffers.length;
  summary.withdrawnCount += plans.flatMap((plan) => plan.withdrawnOffers).length;
  summary.heldCount += holds.filter((hold) => isHoldActive(hold, now)).length;
}
