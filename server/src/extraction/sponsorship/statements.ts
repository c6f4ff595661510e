import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import { isTypeWord } from "../matching/product-types.js";
import { OMISSION_MARK } from "../text/links.js";
import { getSeparator, getSpanText, getSpanTokens } from "../text/passages.js";
import { getClauseBefore, hasWord, isFunctionWord } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { Cue } from "./cues.js";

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

/** Rules out "Ad: affiliate links" and contact lines such as "PR: hello@a.example". */
function isDisclosureLabel({ passage, sentence, compensation }: Cue): boolean {
  if (passage.source === "title") return true;
  const tokens = getSpanTokens(passage, sentence);
  if (compensation === "paid")
    return !hasWord(tokens, AFFILIATE_WORDS) && !hasWord(tokens, ENQUIRIES);
  const labelsAddress = passage.tokens.length === 1 && passage.text.includes(OMISSION_MARK);
  return !labelsAddress && !hasWord(tokens, ENQUIRIES);
}

/** Whether the cue states a fact about this video, and not a policy, an offer or a question. */
export function isStatement(cue: Cue): boolean {
  if (isHashtag(cue)) return true;
  const { passage, sentence, start, end } = cue;
  const tokens = getSpanTokens(passage, sentence);
  const isLegend = hasWord(tokens, LEGEND_WORDS) || getSpanText(passage, sentence).includes("=");
  if (isLegend && passage.source === "description") return false;
  if (cue.syntax === "label") return isDisclosureLabel(cue);
  return (
    !hasWord(tokens, ENQUIRIES) &&
    !hasWord(tokens, PERSONAL_OCCASIONS) &&
    !hasWord(getSpanTokens(passage, { start: sentence.start, end }), CONDITIONS) &&
    passage.tokens[start - 1]?.word !== "for" &&
    !getSeparator(passage, sentence.end).startsWith("?")
  );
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
  if (passage.source === "captions") return hasWord(tokens, UNIVERSAL_QUANTIFIERS);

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
