import type weights from "../data/score-weights.json";
import type { Alignment } from "../matching/align-names.js";
import { hasBrandTokens, MIN_EVIDENCE } from "../matching/anchors.js";
import { isBrandSuffix } from "../matching/brand-index.js";
import { isTypeWord } from "../matching/product-types.js";
import { isGenericWord } from "../matching/word-weights.js";
import { hasWord, isClauseStart, isFunctionWord, isNumber } from "../text/tokens.js";
import type { Features } from "./features.js";
import type { NameCoverage } from "./name-coverage.js";
import { getContentWordsBefore, isContentWord, type NounPhrase } from "./noun-phrase.js";

const MAX_LABEL_TOKEN_COUNT = 3;
const MIN_LONG_NAME_TERM_COUNT = 3;
const ATTRIBUTION_WORDS = new Set(["by", "from", "de", "von"]);
const INDEFINITE_WORDS = new Set(["a", "an", "any", "some", "your", "every"]);

function hasTypeWord({ aligned, trailing }: NounPhrase): boolean {
  return aligned.some(isTypeWord) || trailing.some(isTypeWord);
}

/** Whether a name before the brand belongs elsewhere, as in "Blush: Pomlo Jelly Lip Oil". */
function isDetachedFromBrand({ anchor, end }: Alignment, { gap }: NounPhrase): boolean {
  if (end > anchor.start || ATTRIBUTION_WORDS.has(gap.at(-1)?.folded ?? "")) return false;
  const { tokens, source } = anchor.passage;
  const next = tokens[anchor.end];
  return (
    source === "captions" ||
    gap.some(isFunctionWord) ||
    (next !== undefined &&
      !isClauseStart(tokens, anchor.end) &&
      isContentWord(next) &&
      !isBrandSuffix(next))
  );
}

/** Whether a list item without a catalog brand has another: "Zara: Low Tide", "Low Tide @zara". */
function hasUnknownBrandLabel({ anchor, start, end }: Alignment): boolean {
  const { tokens, source } = anchor.passage;
  if (source === "captions" || hasBrandTokens(anchor)) return false;
  const label = start <= MAX_LABEL_TOKEN_COUNT ? tokens.slice(0, start) : [];
  const hasName = label.some((token) => !isGenericWord(token) && !isNumber(token));
  return hasName || tokens[end]?.type === "handle";
}

/** Whether the name has another owner: "Zara Low Tide", "Low Tide by Zara" or "a clay mask". */
function hasOtherOwner(alignment: Alignment, { trailing }: NounPhrase): boolean {
  const { anchor, start, end } = alignment;
  if (anchor.type === "exact" || anchor.type === "misspelt") return false;
  const { tokens } = anchor.passage;
  const firstIndex = anchor.type === "commonWord" ? Math.min(anchor.start, start) : start;
  return (
    hasUnknownBrandLabel(alignment) ||
    getContentWordsBefore(tokens, firstIndex, 1).length > 0 ||
    INDEFINITE_WORDS.has(tokens[firstIndex - 1]?.folded ?? "") ||
    (end > anchor.start && ATTRIBUTION_WORDS.has(tokens[end + trailing.length]?.folded ?? ""))
  );
}

function isInOtherSentence({ anchor, start, end }: Alignment): boolean {
  const separatingTokens = anchor.passage.tokens.slice(
    Math.min(end, anchor.end),
    Math.max(start, anchor.start) + 1,
  );
  return hasBrandTokens(anchor) && separatingTokens.some((token) => token.boundary === "sentence");
}

/** Whether the brand already belongs to another product: "Pomlo mascara and a cheeky blush". */
function followsOtherProduct({ anchor, start }: Alignment, { gap, leading }: NounPhrase): boolean {
  return start > anchor.end && gap.some((token) => isTypeWord(token) && !leading.includes(token));
}

/** Whether the words stand where a list item has its shade: "Pomlo Jelly Stick - Low Tide". */
function isInShadePosition({ anchor, product, start }: Alignment, phrase: NounPhrase): boolean {
  if (start <= anchor.end || anchor.passage.source === "captions" || hasTypeWord(phrase)) {
    return false;
  }
  // Fragrances are often listed under one brand: "Orvélie: High Noon, Low Tide".
  const isNameWord = product.category === "fragrance" ? isTypeWord : isContentWord;
  return phrase.gap.some((token) => isNameWord(token) && !phrase.leading.includes(token));
}

/** Without a brand or a type word beside it, "low tide" is a product only as a list item. */
function isEverydayPhrase(
  { anchor, start, matchedTerms }: Alignment,
  phrase: NounPhrase,
  { isComplete }: NameCoverage,
): boolean {
  const { tokens, source } = anchor.passage;
  if (hasBrandTokens(anchor) || hasTypeWord(phrase)) return false;
  const isListItem = source !== "captions" && isClauseStart(tokens, start);
  if (isComplete) return !isListItem && matchedTerms.length < MIN_LONG_NAME_TERM_COUNT;
  const isBrandsList = anchor.type === "heading" || anchor.type === "featured";
  return !isListItem || !isBrandsList || matchedTerms.length === 1;
}

/** Measures how surely the name belongs to the anchor's brand. */
export function measureBrandFeatures(
  alignment: Alignment,
  phrase: NounPhrase,
  coverage: NameCoverage,
): Features<typeof weights.brand> {
  const anchorType = alignment.anchor.type;
  return {
    exact: anchorType === "exact",
    heading: anchorType === "heading",
    featured: anchorType === "featured",
    misspelt: anchorType === "misspelt",
    commonWord: anchorType === "commonWord",
    elsewhere: anchorType === "elsewhere",
    absent: anchorType === "absent",
    evidenceShortfall: Math.max(MIN_EVIDENCE[anchorType] - coverage.evidence, 0),
    gapTokens: phrase.gap.length,
    indefiniteGap: hasWord(phrase.gap, INDEFINITE_WORDS),
    afterOtherProduct: followsOtherProduct(alignment, phrase),
    shadePosition: isInShadePosition(alignment, phrase),
    otherSentence: isInOtherSentence(alignment),
    detached: isDetachedFromBrand(alignment, phrase),
    otherOwner: hasOtherOwner(alignment, phrase),
    everydayPhrase: isEverydayPhrase(alignment, phrase, coverage),
  };
}
