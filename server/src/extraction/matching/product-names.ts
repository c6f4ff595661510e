import { uniqBy } from "es-toolkit";
import words from "../data/words.json" with { type: "json" };
import { isConnector, isNumber, type Token } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { CatalogProduct } from "../types.js";
import type { BrandIndex } from "./brand-index.js";
import { matchBrandKey } from "./find-brands.js";
import {
  detectProductType,
  isAccessory,
  isQualifier,
  isTypeWord,
  isVariantWord,
  type ProductType,
} from "./product-types.js";
import { getWordWeight, isGenericWord, type WordStatistics } from "./word-weights.js";

export interface NameTerm {
  word: string;
  stem: string;
  /** The evidence that the term gives when a creator says it. */
  weight: number;
  /** The doubt that it raises when a creator leaves it out. */
  omissionCost: number;
  /** Whether the name is complete without it. */
  isOptional: boolean;
  isRare: boolean;
  isGeneric: boolean;
  isVariant: boolean;
  isQualifier: boolean;
}

export interface IndexedProduct {
  id: string;
  brand: string;
  terms: NameTerm[];
  type: ProductType;
  category: CatalogProduct["category"];
}

export interface TokenizedProduct extends CatalogProduct {
  tokens: Token[];
}

// Creators keep the start of a name, and drop the words that a retailer appends.
const POSITION_DECAY = 0.8;
const BASE_OMISSION_COST = 0.2;
const OPTIONAL_COST_FACTOR = 0.15;
const MIN_RARE_WORD_WEIGHT = 0.85;
/** Where a retailer's subtitle starts, e.g. " with Peptides", " - Holiday Edition" or " SPF 30". */
const SUBTITLE_PATTERN =
  /\s(?:with(?! me| you)|for|pour|spf|broad spectrum|eau de)\b|\s?[-–—]\s|\s\(/i;
const OPTIONAL_WORDS = createWordSet(words.optionalWords);

export function hasStem({ terms }: IndexedProduct, stem: string | undefined): boolean {
  return terms.some((term) => term.stem === stem);
}

function computeOmissionCost(weight: number, position: number, isOptional: boolean): number {
  const cost = (BASE_OMISSION_COST + weight) * POSITION_DECAY ** position;
  return isOptional ? cost * OPTIONAL_COST_FACTOR : cost;
}

/** Returns the tokens of a name without the brand, which some names repeat: "Pomlo Lip Oil". */
function removeOwnBrand(index: BrandIndex, { brand, tokens }: TokenizedProduct): Token[] {
  for (let start = 0; start < tokens.length; start += 1) {
    const match = matchBrandKey(index, tokens, start);
    const isWholeName = start === 0 && match?.end === tokens.length;
    if (match?.type === "exact" && match.brands.includes(brand) && !isWholeName) {
      return tokens.toSpliced(start, match.end - start);
    }
  }
  return tokens;
}

/** A subtitle follows the type, so "Cloudnest for Oily Skin Primer" has none. */
function findSubtitleOffset({ name, tokens, category }: TokenizedProduct): number {
  const offset = SUBTITLE_PATTERN.exec(name)?.index ?? Infinity;
  const precedesType = (tokens.find(isTypeWord)?.startOffset ?? 0) > offset;
  return precedesType && category !== "fragrance" ? Infinity : offset;
}

function createTerm(
  token: Token,
  position: number,
  isOptional: boolean,
  statistics: WordStatistics,
): NameTerm {
  const weight = getWordWeight(statistics, token);
  return {
    word: token.word,
    stem: token.stem,
    weight,
    omissionCost: computeOmissionCost(isNumber(token) ? 0 : weight, position, isOptional),
    isOptional,
    isRare: weight >= MIN_RARE_WORD_WEIGHT,
    isGeneric: isGenericWord(token),
    isVariant: isVariantWord(token),
    isQualifier: isQualifier(token),
  };
}

export function indexProduct(
  product: TokenizedProduct,
  brandIndex: BrandIndex,
  statistics: WordStatistics,
): IndexedProduct {
  const { id, brand, category } = product;
  const tokens = removeOwnBrand(brandIndex, product);
  const subtitleOffset = findSubtitleOffset(product);
  const termTokens = uniqBy(tokens, ({ stem }) => stem).filter((token) => !isConnector(token));
  const terms = termTokens.map((token, position) => {
    const isOptional =
      token.startOffset > subtitleOffset || (position > 0 && OPTIONAL_WORDS.has(token.word));
    return createTerm(token, position, isOptional, statistics);
  });

  // A bundled accessory does not change the type: "Baked Bronzer with Brush".
  const type = detectProductType(
    tokens.filter((token) => token.startOffset < subtitleOffset || !isAccessory(token)),
  );
  if (category === "fragrance") type.kinds.push("fragrance");
  return { id, brand, category, terms, type };
}
