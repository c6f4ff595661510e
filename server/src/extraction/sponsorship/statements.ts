import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import { OMISSION_MARK } from "../text/links.js";
import { getSeparator, getSpanText, getSpanTokens } from "../text/passages.js";
import { getClauseBefore, hasWord, isClauseStart } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import { isHashtag, type Cue } from "./cues.js";

const VERB_TOKEN_COUNT = 2;
const MAX_LABEL_TOKEN_COUNT = 2;
const MAX_ANSWER_TOKEN_COUNT = 2;
const CONDITIONS = createWordSet(disclosureWords.conditions);
const ENQUIRIES = createWordSet(disclosureWords.enquiries);
export const AFFILIATE_WORDS = createWordSet(disclosureWords.affiliateWords);
export const LEGEND_WORDS = createWordSet(disclosureWords.legendWords);
const QUOTING_VERBS = createWordSet([...disclosureWords.legendWords, "say", "see"]);
const PERSONAL_OCCASIONS = createWordSet(disclosureWords.personalOccasions);
const PERSONAL_SOURCES = createWordSet(disclosureWords.personalSources);
const DENIALS = createWordSet(disclosureWords.denials);

/** E.g. "Paid videos are marked #ad" or "If I am paid you will see #ad". */
function isQuotedHashtag({ passage, sentence, start }: Cue): boolean {
  const clause = getClauseBefore(passage.tokens, start, start - sentence.start);
  return hasWord(clause.slice(-2), QUOTING_VERBS);
}

/** E.g. "For paid promotions, e-mail me", "PR: hello@a.example" or "PR" above an address. */
function isOffer({ passage, sentence, start, end }: Cue): boolean {
  const labelsAddress =
    start === 0 &&
    end <= MAX_LABEL_TOKEN_COUNT &&
    getSeparator(passage, end).includes(OMISSION_MARK);
  return (
    labelsAddress ||
    passage.text === "PR" ||
    passage.tokens[start - 1]?.word === "for" ||
    hasWord(getSpanTokens(passage, sentence), ENQUIRIES)
  );
}

/** E.g. "Products may be gifted" or "Sponsored videos will say so". */
function isPolicy({ passage, sentence, end }: Cue): boolean {
  const verbEnd = isClauseStart(passage.tokens, end) ? end : end + VERB_TOKEN_COUNT;
  const tokens = getSpanTokens(passage, { start: sentence.start, end: verbEnd });
  // "As always" and "as you can see" set no condition.
  const asideEnd =
    tokens[0]?.word === "as" ? tokens.findIndex((token) => token.boundary === "clause") : 0;
  return hasWord(tokens.slice(Math.max(asideEnd, 0)), CONDITIONS);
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

/** E.g. "Ad - affiliate links". */
function isAffiliateLabel({ passage, sentence, syntax, compensation }: Cue): boolean {
  const isPaidLabel = syntax === "label" && compensation === "paid";
  return isPaidLabel && hasWord(getSpanTokens(passage, sentence), AFFILIATE_WORDS);
}

/** E.g. "(PR) = sent for review" or "Gifted items are marked". */
function isLegend({ passage, sentence }: Cue): boolean {
  if (passage.source !== "description") return false;
  return (
    hasWord(getSpanTokens(passage, sentence), LEGEND_WORDS) ||
    getSpanText(passage, sentence).includes("=")
  );
}

/** Whether the cue states a fact about this video: no legend, offer, policy or question. */
export function isStatement(cue: Cue): boolean {
  const { passage, sentence, syntax } = cue;
  if (isAffiliateLabel(cue)) return false;
  if (isHashtag(cue)) return !isQuotedHashtag(cue);
  if (syntax === "label" && passage.source === "title") return true;
  if (isLegend(cue) || isOffer(cue) || isDenied(cue)) return false;
  if (syntax === "label") return true;

  const isQuestion = getSeparator(passage, sentence.end).startsWith("?");
  return !isQuestion && !isPolicy(cue) && !isPersonalGift(cue);
}
