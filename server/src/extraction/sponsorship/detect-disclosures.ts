import disclosureWords from "../data/disclosure-words.json" with { type: "json" };
import type { BrandMatchesByPassage } from "../matching/anchors.js";
import type { BrandIndex } from "../matching/brand-index.js";
import { isVisible, type ProductMatch } from "../matching/find-products.js";
import { formatExcerpt } from "../text/excerpts.js";
import { getSeparator, getSpanText, getSpanTokens, type Passage } from "../text/passages.js";
import { hasWord, type Span } from "../text/tokens.js";
import { createWordSet } from "../text/word-forms.js";
import type { Sponsorship } from "../types.js";
import { findCues, type Cue } from "./cues.js";
import { findDefinedMarker, listLineMarkers } from "./footnotes.js";
import { findNearbyBrands, locateBrands, type BrandLocations } from "./nearby-brands.js";
import { findSponsor, type Sponsor } from "./sponsors.js";

/** The mentions that a disclosure makes sponsored. */
type Scope =
  | { type: "brands"; brands: string[] }
  | { type: "marker"; marker: string }
  | { type: "section"; heading: Passage }
  | { type: "video" }
  /** None: the sponsor is not in the catalog, or the text does not say which products it means. */
  | { type: "unrelated" | "unspecified" };

export interface Disclosure {
  scope: Scope;
  compensation: Cue["compensation"];
  sponsorship: Sponsorship;
}

interface VideoFacts {
  brandLocations: BrandLocations;
  productLines: Set<Passage>;
  usedMarkers: Set<string>;
}

const MAX_EVIDENCE_LENGTH = 80;
const BRAND_REASONS = { paid: "paid_by_brand", gifted: "gifted_by_brand" } as const;
const CONDITIONS = createWordSet(disclosureWords.conditions);
const ENQUIRIES = createWordSet(disclosureWords.enquiries);
const LEGEND_WORDS = createWordSet(disclosureWords.legendWords);
const PARTIAL_QUANTIFIERS = createWordSet(disclosureWords.partialQuantifiers);

/** Whether the sentence is a policy, an offer or a question, not a statement about this video. */
function isHypothetical({ passage, sentence, start, end, syntax }: Cue): boolean {
  if (passage.tokens[start]?.type === "hashtag") return false;
  const tokens = getSpanTokens(passage, sentence);
  if (syntax === "label") return passage.source !== "title" && hasWord(tokens, ENQUIRIES);
  return (
    hasWord(tokens, ENQUIRIES) ||
    hasWord(tokens, LEGEND_WORDS) ||
    hasWord(getSpanTokens(passage, { start: sentence.start, end }), CONDITIONS) ||
    passage.tokens[start - 1]?.word === "for" ||
    getSeparator(passage, sentence.end).startsWith("?")
  );
}

/** Whether the cue labels a list item that is not in the catalog: "Silk scarf (gifted)". */
function isItemLabel({ passage, compensation, start, end }: Cue): boolean {
  const isLabel =
    passage.tokens[start]?.type === "word" && passage.tokens[start]?.boundary === "clause";
  return (
    passage.source === "description" &&
    compensation === "gifted" &&
    isLabel &&
    end - start <= 2 &&
    passage.tokens[end]?.boundary !== "word"
  );
}

function findUnnamedScope(cue: Cue, facts: VideoFacts): Scope | null {
  const { passage, sentence } = cue;
  const marker = facts.productLines.has(passage) ? null : findDefinedMarker(cue, facts.usedMarkers);
  if (marker !== null) return { type: "marker", marker };
  if (isHypothetical(cue)) return null;

  const brands = findNearbyBrands(facts.brandLocations, cue);
  if (brands.length > 0) return { type: "brands", brands };
  if (cue.compensation === "paid") return { type: "video" };
  if (passage.text.endsWith(":")) return { type: "section", heading: passage };
  const isPartial =
    hasWord(getSpanTokens(passage, sentence), PARTIAL_QUANTIFIERS) || isItemLabel(cue);
  return { type: isPartial ? "unspecified" : "video" };
}

function findScope(cue: Cue, sponsor: Sponsor, facts: VideoFacts): Scope | null {
  if (sponsor.type === "brand") return { type: "brands", brands: sponsor.brands };
  if (sponsor.type === "person" || cue.syntax === "brandAfter" || cue.syntax === "brandBefore")
    return null;
  return sponsor.type === "unrelated" ? { type: "unrelated" } : findUnnamedScope(cue, facts);
}

function createDisclosure(
  { passage, compensation }: Cue,
  evidenceSpan: Span,
  scope: Scope,
): Disclosure {
  const reason = scope.type === "video" ? "video_disclosure" : BRAND_REASONS[compensation];
  const evidence = formatExcerpt(getSpanText(passage, evidenceSpan), MAX_EVIDENCE_LENGTH);
  return { scope, compensation, sponsorship: { reason, source: passage.source, evidence } };
}

/** Drops a bare "#ad" when another line says who paid, since the two describe one deal. */
function dropExplainedDisclosures(disclosures: Disclosure[]): Disclosure[] {
  const attributedCompensations = new Set(
    disclosures
      .filter(({ scope }) => scope.type === "brands" || scope.type === "unrelated")
      .map((disclosure) => disclosure.compensation),
  );
  return disclosures.filter(
    ({ scope, compensation }) =>
      scope.type !== "video" || !attributedCompensations.has(compensation),
  );
}

export function detectDisclosures(
  index: BrandIndex,
  brandMatches: BrandMatchesByPassage,
  productMatches: ProductMatch[],
): Disclosure[] {
  const visibleMatches = productMatches.filter(isVisible);
  const productLines = new Set(visibleMatches.map((match) => match.passage));
  const usedMarkers = new Set([...productLines].flatMap((line) => [...listLineMarkers(line)]));
  const facts = {
    brandLocations: locateBrands(brandMatches, visibleMatches),
    productLines,
    usedMarkers,
  };

  const disclosures = [...brandMatches.keys()].flatMap(findCues).flatMap((cue) => {
    const sponsor = findSponsor(index, cue);
    const scope = findScope(cue, sponsor, facts);
    const isUnusedLegend = scope?.type === "marker" && !usedMarkers.has(scope.marker);
    return scope && !isUnusedLegend ? [createDisclosure(cue, sponsor, scope)] : [];
  });
  return dropExplainedDisclosures(disclosures);
}
