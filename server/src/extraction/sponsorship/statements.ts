import { takeWhile } from "es-toolkit";
import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import { isTypeWord } from "../matching/product-types.js";
import { OMISSION_MARK } from "../text/links.js";
import { getSeparator, getSpanText, getSpanTokens } from "../text/passages.js";
import { buildPhraseList, hasPhrase } from "../text/phrases.js";
import {
  getClauseBefore,
  hasWord,
  isClauseStart,
  isFunctionWord,
  type Token,
} from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { Cue } from "./cues.js";

const VERB_TOKEN_COUNT = 2;
const MAX_ANSWER_TOKEN_COUNT = 2;
const MAX_OBJECT_TOKEN_COUNT = 3;
const CONDITIONS = createWordSet(disclosureWords.conditions);
const ENQUIRIES = createWordSet(disclosureWords.enquiries);
export const AFFILIATE_WORDS = createWordSet(disclosureWords.affiliateWords);
const LEGEND_WORDS = createWordSet(disclosureWords.legendWords);
const PERSONAL_OCCASIONS = createWordSet(disclosureWords.personalOccasions);
const PERSONAL_SOURCES = createWordSet(disclosureWords.personalSources);
const DENIALS = createWordSet(disclosureWords.denials);
const GENERAL_SUBJECTS = createWordSet(disclosureWords.generalSubjects);
const PARTIAL_QUANTIFIERS = createWordSet(disclosureWords.partialQuantifiers);
const CONTAINMENT_VERBS = createWordSet(["contain", "include"]);
const OBJECT_TERMINATORS = new Set(["but", "for", "in", "to"]);
const SHOWN_PRODUCTS = buildPhraseList(["all|these|this product", "product marked"]);
const UNIVERSAL_QUANTIFIERS = createWordSet(["all", "everything"]);

function isHashtag({ passage, start }: Cue): boolean {
  return passage.tokens[start]?.type === "hashtag";
}

/** E.g. "For paid promotions, e-mail me" or "PR: hello@a.example". */
function isOffer({ passage, sentence, start, end }: Cue): boolean {
  const labelsAddress = start === 0 && getSeparator(passage, end).startsWith(`: ${OMISSION_MARK}`);
  return (
    labelsAddress ||
    passage.tokens[start - 1]?.word === "for" ||
    hasWord(getSpanTokens(passage, sentence), ENQUIRIES)
  );
}

/** E.g. "Products may be gifted" or "Sponsored videos will say so". */
function isPolicy({ passage, sentence, end }: Cue): boolean {
  const verbEnd = isClauseStart(passage.tokens, end) ? end : end + VERB_TOKEN_COUNT;
  const tokens = getSpanTokens(passage, { start: sentence.start, end: verbEnd });
  // "As always" and "as you can see" set no condition.
  const aside =
    tokens[0]?.word === "as" ? tokens.findIndex((token) => token.boundary === "clause") : 0;
  return hasWord(tokens.slice(Math.max(aside, 0)), CONDITIONS);
}

/** E.g. "Sponsored? No" or "PR: none". */
function isDenied({ passage: { tokens }, end }: Cue): boolean {
  return tokens.length - end <= MAX_ANSWER_TOKEN_COUNT && hasWord(tokens.slice(-1), DENIALS);
}

/** E.g. "My mum kindly gifted this" or "It was gifted for my birthday". */
function isPersonalGift({ passage, sentence, start, compensation }: Cue): boolean {
  return (
    compensation === "gifted" &&
    (hasWord(getClauseBefore(passage.tokens, start, 1), PERSONAL_SOURCES) ||
      hasWord(getSpanTokens(passage, sentence), PERSONAL_OCCASIONS))
  );
}

/** Whether the cue states a fact about this video: no legend, offer, policy or question. */
export function isStatement(cue: Cue): boolean {
  const { passage, sentence, syntax } = cue;
  if (isHashtag(cue) || (syntax === "label" && passage.source === "title")) return true;
  const tokens = getSpanTokens(passage, sentence);
  const isLegend = hasWord(tokens, LEGEND_WORDS) || getSpanText(passage, sentence).includes("=");
  if ((isLegend && passage.source === "description") || isOffer(cue) || isDenied(cue)) return false;
  // Some creators label affiliate links "Ad".
  if (syntax === "label") return cue.compensation === "gifted" || !hasWord(tokens, AFFILIATE_WORDS);

  const isQuestion = getSeparator(passage, sentence.end).startsWith("?");
  return !isQuestion && !isPolicy(cue) && !isPersonalGift(cue);
}

/** Whether the cue's sentence says "all" or "everything". */
export function isUniversal({ passage, sentence }: Cue): boolean {
  return hasWord(getSpanTokens(passage, sentence), UNIVERSAL_QUANTIFIERS);
}

/** Whether the cue's sentence says "some" or "most". */
export function isPartial({ passage, sentence }: Cue): boolean {
  return hasWord(getSpanTokens(passage, sentence), PARTIAL_QUANTIFIERS);
}

/** E.g. "These products were gifted by Samplebox". */
export function isProductGift({ passage, sentence, compensation }: Cue): boolean {
  return compensation === "gifted" && hasPhrase(getSpanTokens(passage, sentence), SHOWN_PRODUCTS);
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
    return (
      isFunctionWord(token) ||
      GENERAL_SUBJECTS.has(token.word) ||
      (isSingleBrandVideo && isTypeWord(token))
    );
  });
}
