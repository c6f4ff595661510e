import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import { isTypeWord } from "../matching/product-types.js";
import { OMISSION_MARK } from "../text/links.js";
import { getSeparator, getSpanText, getSpanTokens } from "../text/passages.js";
import { getClauseBefore, hasWord, isClauseStart, isFunctionWord } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { Cue } from "./cues.js";

const VERB_TOKEN_COUNT = 2;
const CONDITIONS = createWordSet(disclosureWords.conditions);
const ENQUIRIES = createWordSet(disclosureWords.enquiries);
const AFFILIATE_WORDS = createWordSet(disclosureWords.affiliateWords);
const LEGEND_WORDS = createWordSet(disclosureWords.legendWords);
const PERSONAL_OCCASIONS = createWordSet(disclosureWords.personalOccasions);
const GENERAL_SUBJECTS = createWordSet(disclosureWords.generalSubjects);
const PARTIAL_QUANTIFIERS = createWordSet(disclosureWords.partialQuantifiers);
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
  return hasWord(getSpanTokens(passage, { start: sentence.start, end: verbEnd }), CONDITIONS);
}

/** Whether the cue states a fact about this video: no legend, offer, policy or question. */
export function isStatement(cue: Cue): boolean {
  const { passage, sentence, syntax } = cue;
  if (isHashtag(cue) || (syntax === "label" && passage.source === "title")) return true;
  const tokens = getSpanTokens(passage, sentence);
  const isLegend = hasWord(tokens, LEGEND_WORDS) || getSpanText(passage, sentence).includes("=");
  if ((isLegend && passage.source === "description") || isOffer(cue)) return false;
  // Some creators label affiliate links "Ad".
  if (syntax === "label") return cue.compensation === "gifted" || !hasWord(tokens, AFFILIATE_WORDS);

  const isQuestion = getSeparator(passage, sentence.end).startsWith("?");
  return !isQuestion && !isPolicy(cue) && !hasWord(tokens, PERSONAL_OCCASIONS);
}

/** Whether the cue's sentence says "all" or "everything". */
export function isUniversal({ passage, sentence }: Cue): boolean {
  return hasWord(getSpanTokens(passage, sentence), UNIVERSAL_QUANTIFIERS);
}

/**
 * Whether a gift covers the whole video: "all products were gifted", but not "some were" or "my
 * scarf was". In a video about one brand, "the mascara was" does too.
 */
export function isVideoWideGift(cue: Cue, isSingleBrandVideo: boolean): boolean {
  const { passage, sentence, start } = cue;
  if (isHashtag(cue) || passage.source === "title") return true;
  const tokens = getSpanTokens(passage, sentence);
  if (hasWord(tokens, PARTIAL_QUANTIFIERS)) return false;
  if (passage.source === "captions") return isUniversal(cue);

  const clause = getClauseBefore(passage.tokens, start, start - sentence.start);
  const subject =
    clause.length > 0 ? clause : getSpanTokens(passage, { start: sentence.start, end: start });
  return subject.every((token) => {
    return (
      isFunctionWord(token) ||
      GENERAL_SUBJECTS.has(token.word) ||
      (isSingleBrandVideo && isTypeWord(token))
    );
  });
}
