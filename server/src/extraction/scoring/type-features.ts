import type weights from "../data/score-weights.json";
import type { Alignment } from "../matching/align-names.js";
import { compareForms, compareKinds, detectProductType } from "../matching/product-types.js";
import { isGenericWord } from "../matching/word-weights.js";
import { getSpanTokens } from "../text/passages.js";
import type { Token } from "../text/tokens.js";
import type { Features } from "./features.js";
import type { NameCoverage } from "./name-coverage.js";
import type { NounPhrase } from "./noun-phrase.js";

const MAX_LABEL_TOKEN_COUNT = 8;

/** Finds the words that say what a product is used as: "Blush:", "for blush I use" or a heading. */
function findLabel({ anchor, start }: Alignment): Token[] {
  const { passage } = anchor;
  const end = Math.min(anchor.start, start);
  const preceding = getSpanTokens(passage, { start: end - MAX_LABEL_TOKEN_COUNT, end });
  if (passage.source === "captions") {
    const labelStart = preceding.findLastIndex((token) => token.word === "for");
    return labelStart < 0 ? [] : preceding.slice(labelStart);
  }
  const label = end === 0 ? (passage.heading?.tokens ?? []) : preceding;
  return label.length < MAX_LABEL_TOKEN_COUNT && label.every(isGenericWord) ? label : [];
}

/** Measures whether the creator and the catalog mean the same type of product. */
export function measureTypeFeatures(
  alignment: Alignment,
  { leading, aligned, trailing }: NounPhrase,
  { isComplete }: NameCoverage,
): Features<typeof weights.type> {
  const { type, category } = alignment.product;
  const statedType = detectProductType([...leading, ...aligned, ...trailing]);
  const kind = compareKinds(statedType, type);
  const form = compareForms(statedType, type);
  const labelType = detectProductType(kind === "unstated" ? findLabel(alignment) : []);
  const labelKind = compareKinds(labelType, type);
  const addsType = kind === "unlisted" || form === "unlisted";
  return {
    sameKind: kind === "same",
    unlistedKind: kind === "unlisted",
    // An eau de toilette is another product than the eau de parfum.
    differentKind: kind === "different" || (category === "fragrance" && form === "different"),
    sameForm: form === "same",
    unlistedForm: form === "unlisted",
    differentForm: form === "different",
    // "Soft Skin Foundation" is less likely to mean the Soft Skin Foundation Stick.
    omittedForm: kind === "same" && form === "unstated" && type.forms.length > 0,
    // "Cloud Paint blush" adds a type to a name. "Cloud blush" puts a type in place of part of it.
    replacesTerm: addsType && kind !== "same" && form !== "same" && !isComplete,
    sameLabel: labelKind === "same" || compareForms(labelType, type) === "same",
    differentLabel: labelKind === "different" && labelType.kinds.length > 0,
  };
}
