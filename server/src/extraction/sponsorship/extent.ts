import { takeWhile } from "es-toolkit";
import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import { isTypeWord } from "../matching/product-types.js";
import { OMISSION_MARK } from "../text/links.js";
import { getSeparator, getSpanTokens } from "../text/passages.js";
import { buildPhraseList, hasPhrase } from "../text/phrases.js";
import { getClauseBefore, hasWord, isFunctionWord, type Token } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import { isHashtag, type Cue } from "./cues.js";

const MAX_OBJECT_TOKEN_COUNT = 3;
const GENERAL_SUBJECTS = createWordSet(disclosureWords.generalSubjects);
const PARTIAL_QUANTIFIERS = buildPhraseList(disclosureWords.partialQuantifiers);
const UNIVERSAL_QUANTIFIERS = createWordSet(["all", "everything"]);
const CONTAINMENT_VERBS = createWordSet(["contain", "include"]);
const OBJECT_TERMINATORS = new Set(["but", "for", "in", "to"]);
const SHOWN_PRODUCTS = buildPhraseList(["all|these|this product", "product marked"]);

function isGeneralWord(token: Token): boolean {
  return isFunctionWord(token) || GENERAL_SUBJECTS.has(token.word);
}

/** Whether the cue's sentence says "all" or "everything". */
export function isUniversal({ passage, sentence }: Cue): boolean {
  return hasWord(getSpanTokens(passage, sentence), UNIVERSAL_QUANTIFIERS);
}

/** Whether the cue's sentence says "some", "most" or "gifted or bought". */
export function isPartial({ passage, sentence }: Cue): boolean {
  return hasPhrase(getSpanTokens(passage, sentence), PARTIAL_QUANTIFIERS);
}

/** E.g. "These products were gifted by Samplebox". */
export function isProductGift({ passage, sentence, compensation }: Cue): boolean {
  return compensation === "gifted" && hasPhrase(getSpanTokens(passage, sentence), SHOWN_PRODUCTS);
}

/** Whether a label is on one linked item, or is a keyword: "Top (ad) <link>", "haul, sponsored, pr". */
export function isItemLabel(cue: Cue): boolean {
  const { passage, syntax, start, end } = cue;
  if (syntax !== "label" || passage.source !== "description" || isHashtag(cue)) return false;
  const isListed =
    passage.text.includes(OMISSION_MARK) || getSeparator(passage, end).startsWith(",");
  return isListed && !passage.tokens.slice(0, start).every(isGeneralWord);
}

/** Returns the words for what was given: the subject, or the object of "I was gifted". */
function findGiftWords({ passage, sentence, start, end }: Cue): Token[] {
  const clause = getClauseBefore(passage.tokens, start, start - sentence.start);
  if (clause.length === 0) return getSpanTokens(passage, { start: sentence.start, end: start });
  if (clause.at(-1)?.word !== "i") return clause;
  const object = getSpanTokens(passage, {
    start: end,
    end: Math.min(end + MAX_OBJECT_TOKEN_COUNT, sentence.end),
  });
  return takeWhile(object, (token) => !OBJECT_TERMINATORS.has(token.word));
}

/**
 * Whether a gift covers the whole video: "all products were gifted", but not "some were" or "my
 * scarf was". In a video about one brand, "the mascara was" and "contains PR samples" do too.
 */
export function isVideoWideGift(cue: Cue, isSingleBrandVideo: boolean): boolean {
  const { passage, sentence } = cue;
  if (isHashtag(cue) || passage.source === "title") return true;
  const tokens = getSpanTokens(passage, sentence);
  if (isPartial(cue)) return false;
  if (passage.source === "captions") return isUniversal(cue);
  if (hasWord(tokens, CONTAINMENT_VERBS)) return isSingleBrandVideo;
  return findGiftWords(cue).every((token) => {
    return isGeneralWord(token) || (isSingleBrandVideo && isTypeWord(token));
  });
}
