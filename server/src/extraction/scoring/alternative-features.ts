import { sumBy } from "es-toolkit";
import type weights from "../data/score-weights.json";
import { hasStem, type IndexedProduct } from "../matching/product-names.js";
import type { Features } from "./features.js";
import type { Candidate } from "./score-candidate.js";

function listSameKind(product: IndexedProduct, products: IndexedProduct[]): IndexedProduct[] {
  return products.filter(({ type }) => type.kinds.at(-1) === product.type.kinds.at(-1));
}

/** Lists the products that repeat the whole name of `product`, such as its mini size. */
function listVariants(product: IndexedProduct, products: IndexedProduct[]): IndexedProduct[] {
  return listSameKind(product, products).filter((other) => {
    return product.terms.every((term) => term.isOptional || hasStem(other, term.stem));
  });
}

/** Of the `products` that a short name fits, it means the plain one that the others derive from. */
export function measurePlainnessFeatures(
  { alignment, coverage }: Candidate,
  products: IndexedProduct[],
): Features<typeof weights.plainness> {
  const { anchor, product, end } = alignment;
  const { omitted } = coverage;
  const lastTerm = product.terms.findLast((term) => !term.isOptional);
  return {
    sameLastWord: lastTerm?.word === anchor.passage.tokens[end - 1]?.word,
    sameKindProducts: Math.log(listSameKind(product, products).length),
    variants: Math.log(listVariants(product, products).length),
    omittedTerms: Math.log1p(omitted.length),
    omittedDistinctiveTerms: omitted.filter((term) => !term.isGeneric).length,
    omittedQualifiers: omitted.filter((term) => term.isQualifier).length,
    omittedVariant: omitted.some((term) => term.isVariant),
  };
}

/**
 * Variants of one product are no ambiguity, since the plain one is meant. Other products are.
 * `likelihoods` holds the relative likelihood of each product that the name fits.
 */
export function measureAmbiguityFeatures(
  product: IndexedProduct,
  likelihoods: Map<IndexedProduct, number>,
): Features<typeof weights.ambiguity> {
  const sumLikelihoods = (others: IndexedProduct[]): number =>
    sumBy(others, (other) => likelihoods.get(other) ?? 0);
  const products = [...likelihoods.keys()];
  const variants = listVariants(product, products);
  const total = sumLikelihoods(products);
  const sameKindShare = sumLikelihoods(listSameKind(product, products)) / total;
  return {
    otherProducts: Math.log1p(products.length - variants.length),
    otherKindShare: 1 - sameKindShare,
    siblingShare: sameKindShare - sumLikelihoods(variants) / total,
  };
}
