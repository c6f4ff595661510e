import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import disclosures from "../data/disclosures.json" with { type: "json" };
import { isTypeWord } from "../matching/product-types.js";
import { getSeparator, getSpanText, getSpanTokens, type Passage } from "../text/passages.js";
import { buildPhraseIndex, findPhrases, type PhraseIndex } from "../text/phrases.js";
import {
  expandToSentence,
  getClauseBefore,
  hasWord,
  isClauseStart,
  isFunctionWord,
  isNumber,
  type Span,
  type Token,
} from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";

const COMPENSATIONS = ["paid", "gifted"] as const;

type Syntax =
  /** Any sponsor follows or precedes the phrase: "sponsored by X", "X for sponsoring". */
  | "sponsorAfter"
  | "sponsorBefore"
  /** The phrase is a disclosure only beside a catalog brand: "courtesy of X", "X sent me". */
  | "brandAfter"
  | "brandBefore"
  /** The phrase names nobody: "this video is sponsored". */
  | "unnamed"
  /** A word that is a disclosure only by itself: "#ad", "AD |", "(gifted)". */
  | "label";

interface CueType {
  compensation: (typeof COMPENSATIONS)[number];
  syntax: Syntax;
}

/** Wording that may disclose a payment or a gift. */
export interface Cue extends Span, CueType {
  passage: Passage;
  sentence: Span;
  /** The sponsor inside a hashtag: "pomlo" in "#PomloPartner". */
  taggedSponsor?: string;
}

// Automatic captions have no punctuation, so a sentence there is a few words each way.
const MAX_SENTENCE_TOKEN_COUNTS = { title: 25, description: 25, captions: 8 };
/** E.g. "pomlopartner", "sponsoredbypomlo" or "giftedbypomlo". */
const SPONSOR_HASHTAG_PATTERN =
  /^(?:(?:sponsored|gifted)by(.+)|(.+)(?:partner|ambassador|sponsored|gifted))$/;
const NEGATIONS = createWordSet(disclosureWords.negations);
const NEGATION_TERMINATORS = createWordSet(disclosureWords.negationTerminators);
const NEGATED_WORDS = createWordSet([
  ...disclosureWords.negatedWords,
  ...disclosureWords.generalSubjects,
]);
const DISJUNCTIONS = new Set(["or", "nor"]);

function indexCuePhrases(syntaxes: Syntax[]): PhraseIndex<CueType> {
  const types = COMPENSATIONS.flatMap((compensation) =>
    syntaxes.map((syntax) => ({ compensation, syntax })),
  );
  return buildPhraseIndex(types.map((type) => [type, disclosures[type.compensation][type.syntax]]));
}

const NAMING_PHRASES = indexCuePhrases([
  "sponsorAfter",
  "sponsorBefore",
  "brandAfter",
  "brandBefore",
]);
const UNNAMED_PHRASES = indexCuePhrases(["unnamed", "label"]);

export function isHashtag({ passage, start }: Cue): boolean {
  return passage.tokens[start]?.type === "hashtag";
}

export function isWholeLine({ passage, start, end }: Cue): boolean {
  return end - start === passage.tokens.length;
}

function followsSlash(passage: Passage, index: number): boolean {
  return getSeparator(passage, index).trimEnd() === "/";
}

function isDelimited(passage: Passage, index: number): boolean {
  return isClauseStart(passage.tokens, index) || followsSlash(passage, index);
}

/** Whether a negation reaches past the token, as it does in "not in any way sponsored". */
function carriesNegation(token: Token): boolean {
  return (
    !NEGATION_TERMINATORS.has(token.word) &&
    (isFunctionWord(token) || NEGATED_WORDS.has(token.word))
  );
}

/** "Not sponsored or gifted" negates both words; "not sponsored just gifted" only the first. */
export function isNegated({ passage, sentence, start }: Cue): boolean {
  const { tokens } = passage;
  if (DISJUNCTIONS.has(tokens[start - 1]?.word ?? "") || followsSlash(passage, start)) {
    return hasWord(getSpanTokens(passage, { start: sentence.start, end: start }), NEGATIONS);
  }
  const nearestToken = getClauseBefore(tokens, start, start - sentence.start).findLast((token) => {
    return NEGATIONS.has(token.word) || !carriesNegation(token);
  });
  return NEGATIONS.has(nearestToken?.word ?? "");
}

/** Whether a label is a hashtag, is set off by punctuation, or starts or ends a clause as "AD". */
function isStandalone(cue: Cue): boolean {
  const { passage, start, end } = cue;
  const { tokens, text } = passage;
  if (isHashtag(cue)) return true;

  const previous = tokens[start - 1];
  const opensClause = isDelimited(passage, start) || previous?.type !== "word";
  const closesClause = isDelimited(passage, end) || tokens[end]?.type !== "word";
  const isCapitalAd = getSpanText(passage, cue) === "AD" && text !== text.toUpperCase();
  if (opensClause) return closesClause || isCapitalAd;
  // E.g. "My routine AD" or "Jelly Lip Oil gifted", but not "79 AD".
  const followsProduct = cue.compensation === "gifted" && isTypeWord(previous);
  return closesClause && !isNumber(previous) && (isCapitalAd || followsProduct);
}

/** "Ads" and "sponsored videos" are a topic, not a disclosure. */
function isPluralTopic({ passage, end, compensation, syntax }: Cue): boolean {
  const token = passage.tokens[end - 1];
  const isPlural = token?.folded === `${token?.word}s`;
  return isPlural && compensation === "paid" && (syntax === "label" || token.word === "video");
}

function createCue(passage: Passage, span: Span, type: CueType): Cue {
  const sentence = expandToSentence(
    passage.tokens,
    span,
    MAX_SENTENCE_TOKEN_COUNTS[passage.source],
  );
  return { start: span.start, end: span.end, ...type, passage, sentence };
}

function findHashtagCues(passage: Passage): Cue[] {
  const cues: Cue[] = [];
  passage.tokens.forEach(({ type, folded }, start) => {
    const match = type === "hashtag" ? SPONSOR_HASHTAG_PATTERN.exec(folded) : null;
    if (!match) return;
    const compensation = folded.includes("gifted") ? "gifted" : "paid";
    const cue = createCue(
      passage,
      { start, end: start + 1 },
      { compensation, syntax: "brandAfter" },
    );
    cues.push({ ...cue, taggedSponsor: match[1] ?? match[2] });
  });
  return cues;
}

export function findCues(passage: Passage): Cue[] {
  const namingPhrases = findPhrases(passage.tokens, NAMING_PHRASES).filter(({ end, value }) => {
    return value.syntax !== "brandAfter" || end < passage.tokens.length;
  });
  const namingTokens = new Set(
    namingPhrases
      .filter(({ value }) => value.syntax !== "brandBefore")
      .flatMap((span) => getSpanTokens(passage, span)),
  );
  // In "this video is sponsored by X", the phrase that names the sponsor wins.
  const unnamedPhrases = findPhrases(passage.tokens, UNNAMED_PHRASES).filter((span) => {
    return !getSpanTokens(passage, span).some((token) => namingTokens.has(token));
  });
  const phraseCues = [...namingPhrases, ...unnamedPhrases]
    .map((match) => createCue(passage, match, match.value))
    .filter(
      (cue) =>
        (cue.syntax !== "label" || isStandalone(cue)) && !isPluralTopic(cue) && !isNegated(cue),
    );
  return [...phraseCues, ...findHashtagCues(passage)];
}
