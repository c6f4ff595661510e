import weights from "../data/score-weights.json" with { type: "json" };
import { isClauseStart, isFunctionWord, isNumber } from "../text/tokens.js";
import type { Alignment } from "./align-names.js";
import { hasBrandTokens, type Anchor } from "./anchors.js";
import { isBrandSuffix } from "./brand-index.js";
import type { NameCoverage } from "./name-coverage.js";
import { getContentWordsBefore, isContentWord, type NounPhrase } from "./noun-phrase.js";
import { isTypeWord } from "./product-types.js";
import { isGenericWord } from "./word-weights.js";

const MAX_LABEL_TOKEN_COUNT = 3;
const ATTRIBUTION_WORDS = new Set(["by", "from", "de", "von"]);
const INDEFINITE_WORDS = new Set(["a", "an", "any", "some", "your", "every"]);

/** Whether a name before the brand belongs elsewhere, as in "Blush: Pomlo Jelly Lip Oil". */
function isDetachedFromBrand({ anchor, product, end }: Alignment, { gap }: NounPhrase): boolean {
  if (end > anchor.start || ATTRIBUTION_WORDS.has(gap.at(-1)?.folded ?? "")) return false;
  if (product.containsBrand && gap.length === 0) return false;
  const { tokens, source } = anchor.passage;
  const next = tokens[anchor.end];
  return (
    source === "captions" ||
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

/** After a brand and a product, further words usually name the product's shade. */
function followsOtherProduct({ anchor, start }: Alignment, { gap, leading }: NounPhrase): boolean {
  return start > anchor.end && gap.some((token) => isTypeWord(token) && !leading.includes(token));
}

/** Without a brand or a type word beside it, "low tide" is a product only as a whole list item. */
function isEverydayPhrase(
  { anchor, start }: Alignment,
  phrase: NounPhrase,
  { isComplete }: NameCoverage,
): boolean {
  const { tokens, source } = anchor.passage;

  if (hasBrandTokens(anchor) || [...phrase.aligned, ...phrase.trailing].some(isTypeWord))
    return false;
  return (
    source === "captions" ||
    !isClauseStart(tokens, start) ||
    (anchor.type === "absent" && !isComplete)
  );
}

/** A common word is a brand only beside the name: "Fresh Rose Mask", but not "fresh from a mask". */
function getEffectiveAnchorType({ anchor }: Alignment, { gap }: NounPhrase): Anchor["type"] {
  const isAdjacent = gap.every(
    (token) => !isFunctionWord(token) || token.folded === "by" || token.folded === "the",
  );
  return anchor.type === "commonWord" && !isAdjacent ? "elsewhere" : anchor.type;
}

/** Scores how surely the name belongs to the anchor's brand. A doubtful brand needs a rarer name. */
export function scoreBrand(
  alignment: Alignment,
  phrase: NounPhrase,
  coverage: NameCoverage,
): number {
  const anchorType = getEffectiveAnchorType(alignment, phrase);
  const { bias, minEvidence } = weights.anchors[anchorType];
  let score = bias + weights.brand.evidenceShortfall * Math.max(minEvidence - coverage.evidence, 0);
  score += weights.brand.gapToken * phrase.gap.length;
  if (followsOtherProduct(alignment, phrase)) score += weights.brand.afterOtherProduct;
  if (isInOtherSentence(alignment)) score += weights.brand.otherSentence;
  if (isDetachedFromBrand(alignment, phrase)) score += weights.brand.detached;
  if (hasOtherOwner(alignment, phrase)) score += weights.brand.otherOwner;
  if (isEverydayPhrase(alignment, phrase, coverage)) score += weights.brand.everydayPhrase;
  return score;
}
