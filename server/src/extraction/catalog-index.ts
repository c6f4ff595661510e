import { appendToGroup } from "./collections.js";
import { buildBrandIndex, type BrandIndex } from "./matching/brand-index.js";
import { buildBrandVocabulary, type BrandVocabulary } from "./matching/brand-vocabulary.js";
import {
  indexProduct,
  type IndexedProduct,
  type TokenizedProduct,
} from "./matching/product-names.js";
import { computeWordStatistics, type WordStatistics } from "./matching/word-weights.js";
import { tokenizeText } from "./text/tokens.js";
import type { BrandAlias, CatalogProduct } from "./types.js";

/** Brands by the first and second stem of a name, to find a product named without its brand. */
type NamePrefixIndex = Map<string, Map<string, string[]>>;

export interface CatalogIndex {
  brandIndex: BrandIndex;
  statistics: WordStatistics;
  vocabulariesByBrand: Map<string, BrandVocabulary>;
  namePrefixes: NamePrefixIndex;
}

function indexNamePrefixes(products: IndexedProduct[]): NamePrefixIndex {
  const namePrefixes: NamePrefixIndex = new Map();
  for (const { brand, terms } of products) {
    const [first, second] = terms;
    if (!first || !second) continue;
    const brandsBySecondStem = namePrefixes.get(first.stem) ?? new Map<string, string[]>();
    namePrefixes.set(first.stem, brandsBySecondStem);
    if (!brandsBySecondStem.get(second.stem)?.includes(brand)) {
      appendToGroup(brandsBySecondStem, second.stem, brand);
    }
  }
  return namePrefixes;
}

/** Prepares a catalog for `extractMentions`. Build it once and use it for many videos. */
export function buildCatalogIndex(products: CatalogProduct[], aliases: BrandAlias[]): CatalogIndex {
  const productsByBrand = new Map<string, TokenizedProduct[]>();
  // Sorted, so that a tie between two products does not depend on the order of the rows.
  for (const { id, brand, name, category } of products.toSorted((left, right) =>
    left.id < right.id ? -1 : 1,
  )) {
    appendToGroup(productsByBrand, brand, {
      id,
      brand,
      name,
      category,
      tokens: tokenizeText(name),
    });
  }

  const statistics = computeWordStatistics(
    [...productsByBrand.values()].map((group) => group.flatMap((product) => product.tokens)),
  );
  const brandIndex = buildBrandIndex([...productsByBrand.keys()], aliases);

  const vocabulariesByBrand = new Map<string, BrandVocabulary>();
  const indexedGroups: IndexedProduct[][] = [];
  for (const [brand, group] of productsByBrand) {
    const indexedProducts = group.map((product) => indexProduct(product, brandIndex, statistics));
    const names = group.map((product) => product.tokens);
    vocabulariesByBrand.set(brand, buildBrandVocabulary(indexedProducts, names));
    indexedGroups.push(indexedProducts);
  }
  return {
    brandIndex,
    statistics,
    vocabulariesByBrand,
    namePrefixes: indexNamePrefixes(indexedGroups.flat()),
  };
}
