import words from "../data/words.json" with { type: "json" };
import { isConnector, isNumber, type Token } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { CatalogProduct } from "../types.js";
import type { BrandIndex } from "./brand-index.js";
import { matchBrandKey, type BrandMatch } from "./find-brands.js";
import {
  detectProductType,
  isAccessory,
  isVariantWord,
  type ProductType,
} from "./product-types.js";
import { getWordWeight, type WordStatistics } from "./word-weights.js";

export interface NameTerm {
  word: string;
  stem: string;
  /** The evidence that the term gives when a creator says it. */
  weight: number;
  /** The doubt that it raises when a creator leaves it out. */
  omissionCost: number;
  /** Whether the name is complete without it. */
  isOptional: boolean;
  isVariant: boolean;
}

export interface IndexedProduct {
  id: string;
  brand: string;
  terms: NameTerm[];
  type: ProductType;
  isFragrance: boolean;
  /** Whether the brand stands inside the name, as in "Bleu de Chanel Parfum". */
  containsBrand: boolean;
}

export interface TokenizedProduct extends CatalogProduct {
  tokens: Token[];
}

// Creators keep the start of a name, and drop the words that a retailer appends.
const POSITION_DECAY = 0.8;
const BASE_OMISSION_COST = 0.2;
const OPTIONAL_COST_FACTOR = 0.15;
/** Where a retailer's subtitle starts, e.g. " with Peptides", " - Holiday Edition" or " SPF 30". */
const SUBTITLE_PATTERN = /\s(?:with|for|pour|spf|broad spectrum|eau de)\b|\s?[-–—]\s|\s\(/i;
const OPTIONAL_WORDS = createWordSet(words.optionalWords);

function computeOmissionCost(weight: number, position: number, isOptional: boolean): number {
  const cost = (BASE_OMISSION_COST + weight) * POSITION_DECAY ** position;
  return isOptional ? cost * OPTIONAL_COST_FACTOR : cost;
}

function findOwnBrand(
  index: BrandIndex,
  { brand, tokens }: TokenizedProduct,
): BrandMatch | undefined {
  for (let start = 0; start < tokens.length; start += 1) {
    const match = matchBrandKey(index, tokens, start);
    const isWholeName = start === 0 && match?.end === tokens.length;
    if (match?.type === "exact" && match.brands.includes(brand) && !isWholeName) return match;
  }
  return undefined;
}

export function indexProduct(
  product: TokenizedProduct,
  brandIndex: BrandIndex,
  statistics: WordStatistics,
): IndexedProduct {
  const ownBrand = findOwnBrand(brandIndex, product);
  const tokens = ownBrand
    ? product.tokens.toSpliced(ownBrand.start, ownBrand.end - ownBrand.start)
    : product.tokens;
  const subtitleOffset = SUBTITLE_PATTERN.exec(product.name)?.index ?? Infinity;
  const terms = tokens
    .filter(
      (token, index) =>
        !isConnector(token) && tokens.findIndex(({ stem }) => stem === token.stem) === index,
    )
    .map((token, position) => {
      const { word, stem } = token;
      const weight = getWordWeight(statistics, token);
      const isOptional =
        token.startOffset > subtitleOffset || (position > 0 && OPTIONAL_WORDS.has(word));
      const omissionCost = computeOmissionCost(isNumber(token) ? 0 : weight, position, isOptional);
      return { word, stem, weight, omissionCost, isOptional, isVariant: isVariantWord(token) };
    });

  const isFragrance = product.category === "fragrance";
  // A bundled accessory does not change the type: "Baked Bronzer with Brush".
  const type = detectProductType(
    tokens.filter((token) => token.startOffset < subtitleOffset || !isAccessory(token)),
  );
  if (isFragrance) type.kinds.push("fragrance");
  const containsBrand = ownBrand !== undefined && ownBrand.start > 0;
  return { id: product.id, brand: product.brand, terms, type, isFragrance, containsBrand };
}
