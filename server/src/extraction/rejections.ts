import rejections from "./data/rejections.json" with { type: "json" };
import { isVisible } from "./matching/find-products.js";
import type { Remark } from "./remarks.js";
import { getSpanTokens, type Passage } from "./text/passages.js";
import { buildPhraseList, findPhrases, hasPhrase, type PhraseIndex } from "./text/phrases.js";
import { getClauseBefore, hasWord, isFunctionWord, type Span, type Token } from "./text/tokens.js";
import { createWordSet } from "./text/word-forms.js";

const REJECTED_CONFIDENCE = 0.4;
const MAX_VERDICT_TOKEN_DISTANCE = 25;
const MAX_NEGATION_TOKEN_DISTANCE = 3;

const VERDICTS = buildPhraseList(rejections.verdicts);
const INTRODUCTIONS = buildPhraseList(rejections.introductions);
const HEADINGS = buildPhraseList(rejections.headings);
const APPROVALS = buildPhraseList(rejections.approvals);
const SUBJECT_CHANGES = buildPhraseList(rejections.subjectChanges);
const LABELS = createWordSet(rejections.labels);
const NEGATIONS = createWordSet(rejections.negations);

/** Finds `phrases`, except where they are negated: "it never broke me out". */
function findAffirmedPhrases(tokens: Token[], phrases: PhraseIndex<null>): Span[] {
  return findPhrases(tokens, phrases).filter(({ start }) => {
    return !hasWord(getClauseBefore(tokens, start, MAX_NEGATION_TOKEN_DISTANCE), NEGATIONS);
  });
}

/** E.g. "I regret buying the" before the product. */
function hasRejectingIntroduction({ passage, context, start }: Remark): boolean {
  const tokens = getSpanTokens(passage, { start: context.start, end: start });
  return findAffirmedPhrases(tokens, INTRODUCTIONS).some(({ end }) => {
    return tokens.length - end <= 1 && tokens.slice(end).every(isFunctionWord);
  });
}

/** E.g. "it broke me out" after the product, but not "my old one broke me out". */
function hasRejectingVerdict({ passage, context, end }: Remark): boolean {
  const tokens = getSpanTokens(passage, {
    start: end,
    end: Math.min(context.end, end + MAX_VERDICT_TOKEN_DISTANCE),
  });
  const [subjectChange] = findPhrases(tokens, SUBJECT_CHANGES);
  return findAffirmedPhrases(tokens.slice(0, subjectChange?.start), VERDICTS).length > 0;
}

/** Classifies a title, heading or chapter. "Best and worst" and "Worst mascara?" reject nothing. */
function classifyHeading({ text, tokens }: Passage): "rejecting" | "approving" | "neutral" {
  if (hasPhrase(tokens, APPROVALS)) return "approving";
  const contentTokens = tokens.filter((token) => !isFunctionWord(token));
  const isLabel = contentTokens.length === 1 && hasWord(contentTokens, LABELS);
  const isRejecting = isLabel || findAffirmedPhrases(tokens, HEADINGS).length > 0;
  return isRejecting && !text.includes("?") ? "rejecting" : "neutral";
}

/** Returns a test of whether the nearest heading, chapter or title that gives a verdict rejects. */
function createHeadingTest(remarks: Remark[], passages: Passage[]): (remark: Remark) => boolean {
  const productLines = new Set(remarks.map((remark) => remark.passage));
  const title = passages.find(({ source }) => source === "title");
  const lines = passages.filter(({ source }) => source === "description");
  const chapters = lines.filter(({ timestampsSec }) => timestampsSec.length > 0);
  const titleType = title ? classifyHeading(title) : "neutral";

  return ({ passage, start }) => {
    const timestampSec = passage.timestampsSec[start] ?? -1;
    const chapter = chapters.findLast(
      ({ timestampsSec }) => (timestampsSec[0] ?? 0) <= timestampSec,
    );
    const sectionTypes = [passage.heading, chapter].map((heading) => {
      return heading && !productLines.has(heading) ? classifyHeading(heading) : "neutral";
    });
    return [...sectionTypes, titleType].find((type) => type !== "neutral") === "rejecting";
  };
}

/** Lowers the confidence of every remark on a product that the creator plainly rejects anywhere. */
export function applyRejections(remarks: Remark[], passages: Passage[]): Remark[] {
  const rejectionTests = [
    hasRejectingIntroduction,
    hasRejectingVerdict,
    createHeadingTest(remarks, passages),
  ];
  const rejectedProducts = new Set(
    remarks
      .filter(
        (remark) => isVisible(remark) && rejectionTests.some((isRejected) => isRejected(remark)),
      )
      .map((remark) => remark.product),
  );
  return remarks.map((remark) => {
    if (!rejectedProducts.has(remark.product)) return remark;
    return { ...remark, confidence: Math.min(remark.confidence, REJECTED_CONFIDENCE) };
  });
}
