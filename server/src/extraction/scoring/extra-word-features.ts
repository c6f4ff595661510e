import { sumBy } from "es-toolkit";
import type { CatalogIndex } from "../catalog-index.js";
import type weights from "../data/score-weights.json";
import type { Alignment } from "../matching/align-names.js";
import { hasStem, type IndexedProduct } from "../matching/product-names.js";
import { areOpposites, isQualifier, isTypeWord, isVariantWord } from "../matching/product-types.js";
import { getWordWeight, isGenericWord } from "../matching/word-weights.js";
import { isNumber, type Token } from "../text/tokens.js";
import type { Features } from "./features.js";
import type { NameCoverage } from "./name-coverage.js";
import type { NounPhrase } from "./noun-phrase.js";

function listExtraWords(tokens: Token[], product: IndexedProduct): Token[] {
  return tokens.filter(
    (token) => !isNumber(token) && !isTypeWord(token) && !hasStem(product, token.stem),
  );
}

/** Measures the words that the name lacks. In place of missing terms, they name a sibling product. */
export function measureExtraWordFeatures(
  { statistics, vocabulariesByBrand }: CatalogIndex,
  { product }: Alignment,
  phrase: NounPhrase,
  { missing, omitted, hasPrefix }: NameCoverage,
): Features<typeof weights.extraWords> {
  const sumWeights = (tokens: Token[]): number =>
    sumBy(tokens, (token) => getWordWeight(statistics, token));
  const brandStems = vocabulariesByBrand.get(product.brand)?.productsByStem;
  const leading = listExtraWords(phrase.leading, product);
  const inner = listExtraWords(phrase.inner, product);
  const suffix = listExtraWords(phrase.trailing, product);
  // Only makeup has shades: "Cheeky Stick Apricot". Words before a type word are part of a name.
  const mayBeShade = product.category === "makeup" && !phrase.trailing.some(isTypeWord);
  const trailing = mayBeShade ? [] : suffix;
  const words = [...leading, ...inner, ...suffix];
  const isFragrance = product.category === "fragrance";
  const replacesInnerTerm = inner.length > 0 && missing.inner.length > 0;
  const replacesTrailingTerm = trailing.length > 0 && missing.trailing.length > 0;
  return {
    leading: sumWeights(leading),
    inner: sumWeights(inner),
    trailing: sumWeights(trailing),
    possibleShade: mayBeShade && suffix.length > 0 && missing.trailing.length > 0,
    interruptsName: inner.length > 0,
    replacesLeadingTerm: leading.length > 0 && missing.leading.length > 0,
    replacesInnerTerm,
    replacesTrailingTerm,
    // "Cloudnest daily cream" describes the Cloudnest Barrier Repair Cream in other words.
    paraphrase:
      (replacesInnerTerm || replacesTrailingTerm) && hasPrefix && words.every(isGenericWord),
    otherProductsWord: words.some((token) => !isGenericWord(token) && brandStems?.has(token.stem)),
    variant: words.some(isVariantWord),
    qualifier: words.some(isQualifier),
    oppositeQualifier: words.some((token) => omitted.some((term) => areOpposites(token, term))),
    fragranceWord: isFragrance && words.length > 0,
  };
}
