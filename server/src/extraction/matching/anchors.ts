import type { CatalogIndex } from "../catalog-index.js";
import { getSpanTokens, type Passage } from "../text/passages.js";
import { isConnector, type Span, type Token } from "../text/tokens.js";
import { isBrandSuffix } from "./brand-index.js";
import type { BrandMatch } from "./find-brands.js";

/** A position at which a product of `brands` may be named. Empty when the brand is not written there. */
export interface Anchor extends Span {
  passage: Passage;
  brands: string[];
  type:
    | BrandMatch["type"]
    /** The brand heads the list. */
    | "heading"
    /** The line starts with a name, and the video is about only a few brands. */
    | "featured"
    /** The brand is named elsewhere in the video, or not at all. */
    | "elsewhere"
    | "absent";
  /** The tokens that may hold the product's name. */
  window: Span;
}

export type BrandMatchesByPassage = Map<Passage, BrandMatch[]>;

/** The less certain the brand is, the more evidence the name has to give. */
export const MIN_EVIDENCE: Record<Anchor["type"], number> = {
  exact: 0.45,
  heading: 0.5,
  featured: 0.8,
  misspelt: 0.8,
  commonWord: 0.9,
  elsewhere: 1.25,
  absent: 2,
};

const MAX_TOKENS_BEFORE_BRAND = 10;
const MAX_TOKENS_AFTER_BRAND = 14;
const MAX_PREFIX_TOKEN_COUNT = 4;
/** In a video with so few brands, any line may name one of their products. */
const MAX_FEATURED_BRAND_COUNT = 3;

export function hasBrandTokens({ start, end }: Anchor): boolean {
  return start < end;
}

function listExactBrands(matches: BrandMatch[]): string[] {
  return [...new Set(matches.flatMap((match) => (match.type === "exact" ? match.brands : [])))];
}

/** Whether a brand's name is also a word in the product names of `brands`: "Pur" in "Rouge Pur". */
function isProductWord(index: CatalogIndex, brands: string[], tokens: Token[]): boolean {
  return brands.some((brand) => {
    const stems = index.vocabulariesByBrand.get(brand)?.productsByStem;
    return tokens.every((token) => stems?.has(token.stem));
  });
}

/** A brand's window ends at the neighbouring brands. */
function anchorBrandMatches(
  index: CatalogIndex,
  passage: Passage,
  matches: BrandMatch[],
): Anchor[] {
  return matches.map((match, matchIndex) => {
    const neighbors = matches
      .slice(Math.max(matchIndex - MAX_TOKENS_BEFORE_BRAND, 0), matchIndex + MAX_TOKENS_AFTER_BRAND)
      .filter((other) => other.type === "exact" && other !== match)
      .filter((other) => !isProductWord(index, match.brands, getSpanTokens(passage, other)));
    const previousEnd = neighbors.findLast(({ end }) => end <= match.start)?.end ?? 0;
    const nextStart =
      neighbors.find(({ start }) => start >= match.end)?.start ?? passage.tokens.length;
    const window = {
      start: Math.max(match.start - MAX_TOKENS_BEFORE_BRAND, previousEnd),
      end: Math.min(match.end + MAX_TOKENS_AFTER_BRAND, nextStart),
    };
    return {
      start: match.start,
      end: match.end,
      brands: match.brands,
      type: match.type,
      passage,
      window,
    };
  });
}

function createEmptyAnchor(
  passage: Passage,
  start: number,
  brands: string[],
  type: Anchor["type"],
): Anchor {
  return {
    start,
    end: start,
    brands,
    type,
    passage,
    window: { start, end: start + MAX_TOKENS_AFTER_BRAND },
  };
}

/** Anchors each pair of words that starts a product's name. */
function anchorNamePrefixes(
  index: CatalogIndex,
  passage: Passage,
  matches: BrandMatch[],
  videoBrands: Set<string>,
): Anchor[] {
  const brandEnds = new Set(matches.filter(({ type }) => type === "exact").map(({ end }) => end));
  const anchors: Anchor[] = [];
  passage.tokens.forEach((token, start) => {
    const brandsBySecondStem = index.namePrefixes.get(token.stem);
    if (!brandsBySecondStem) return;
    const next = passage.tokens
      .slice(start + 1, start + MAX_PREFIX_TOKEN_COUNT)
      .find((other) => !isConnector(other));
    const brands = next && brandsBySecondStem.get(next.stem);
    // A name directly after its brand is already anchored.
    if (!brands || brandEnds.has(start)) return;
    const namedBrands = brands.filter((brand) => videoBrands.has(brand));
    if (namedBrands.length > MAX_FEATURED_BRAND_COUNT) return;
    if (namedBrands.length > 0) {
      anchors.push(createEmptyAnchor(passage, start, namedBrands, "elsewhere"));
    } else if (brands.length === 1) {
      anchors.push(createEmptyAnchor(passage, start, brands, "absent"));
    }
  });
  return anchors;
}

/** Whether a line introduces a brand's products, as "Pomlo" and "New from Pomlo:" do. */
function isBrandHeading({ text, tokens }: Passage, match: BrandMatch): boolean {
  if (match.type === "exact" && text.endsWith(":")) return true;
  const otherTokens = tokens.toSpliced(match.start, match.end - match.start);
  return match.type !== "misspelt" && otherTokens.every(isBrandSuffix);
}

function anchorHeadingBrands(brandMatches: BrandMatchesByPassage): Anchor[] {
  const anchors: Anchor[] = [];
  let heading: { passage: Passage; brands: string[] } | undefined;
  for (const [passage, matches] of brandMatches) {
    if (passage.source !== "description") continue;
    const match = matches.find(({ type }) => type === "exact") ?? matches[0];
    const isInSection =
      passage.heading === heading?.passage || passage.heading === heading?.passage.heading;
    if (match && isBrandHeading(passage, match)) heading = { passage, brands: match.brands };
    else if (heading && isInSection && match?.type !== "exact") {
      anchors.push(createEmptyAnchor(passage, 0, heading.brands, "heading"));
    } else heading = undefined;
  }
  return anchors;
}

/** Lists the brands that a video is about: all of them if they are few, or else those in its title. */
function listFeaturedBrands(brandMatches: BrandMatchesByPassage): string[] {
  const titleMatches = [...brandMatches].flatMap(([{ source }, matches]) =>
    source === "title" ? matches : [],
  );
  const brandLists = [[...brandMatches.values()].flat(), titleMatches].map(listExactBrands);
  return brandLists.find((brands) => brands.length <= MAX_FEATURED_BRAND_COUNT) ?? [];
}

export function findAnchors(index: CatalogIndex, brandMatches: BrandMatchesByPassage): Anchor[] {
  const videoBrands = new Set([...brandMatches.values()].flat().flatMap((match) => match.brands));
  const featuredBrands = listFeaturedBrands(brandMatches);
  const anchors = [...brandMatches].flatMap(([passage, matches]) => {
    const brandAnchors = anchorBrandMatches(index, passage, matches);
    const isListItem =
      passage.source !== "captions" && passage.tokens.length <= MAX_TOKENS_AFTER_BRAND;
    if (isListItem && listExactBrands(matches).length > 0) return brandAnchors;
    return [
      ...brandAnchors,
      ...anchorNamePrefixes(index, passage, matches, videoBrands),
      createEmptyAnchor(passage, 0, featuredBrands, "featured"),
    ];
  });
  return [...anchorHeadingBrands(brandMatches), ...anchors].filter(
    ({ brands, passage }) => brands.length > 0 && !passage.isOtherVideoTitle,
  );
}
