import type { BrandMatchesByPassage } from "../matching/anchors.js";
import type { BrandIndex } from "../matching/brand-index.js";
import { isVisible, type ProductMatch } from "../matching/find-products.js";
import { formatExcerpt } from "../text/excerpts.js";
import { getSpanText, type Passage } from "../text/passages.js";
import type { Span } from "../text/tokens.js";
import type { Sponsorship } from "../types.js";
import { findCues, isNegated, isWholeLine, type Cue } from "./cues.js";
import { isItemLabel, isProductGift, isUniversal, isVideoWideGift } from "./extent.js";
import { findDefinedMarker, listLineMarkers } from "./footnotes.js";
import { findNearbyBrands, locateBrands, type BrandLocations } from "./nearby-brands.js";
import { findSponsor, type Sponsor } from "./sponsors.js";
import { isStatement } from "./statements.js";

/** The mentions that a disclosure makes sponsored. */
type Scope =
  | { type: "brands"; brands: string[] }
  | { type: "marker"; marker: string }
  | { type: "section"; heading: Passage }
  /** `isExplicit` when the text says "all products", and false for a bare "#ad". */
  | { type: "video"; isExplicit: boolean }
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
  productHeadings: Set<Passage>;
  usedMarkers: Set<string>;
  isSingleBrandVideo: boolean;
}

const MAX_EVIDENCE_LENGTH = 80;
const BRAND_REASONS = { paid: "paid_by_brand", gifted: "gifted_by_brand" } as const;

/** E.g. "Sponsored:" or "PR PRODUCTS". An "AD" without a colon is about the whole video. */
function isSectionLabel(cue: Cue): boolean {
  return cue.passage.text.endsWith(":") || (isWholeLine(cue) && cue.compensation === "gifted");
}

/** Finds what a cue covers when it names no sponsor, from its position in the text. */
function findImpliedScope(cue: Cue, facts: VideoFacts): Scope | null {
  const { passage } = cue;
  const marker = facts.productLines.has(passage) ? null : findDefinedMarker(cue, facts.usedMarkers);
  if (marker !== null) return facts.usedMarkers.has(marker) ? { type: "marker", marker } : null;
  if (!isStatement(cue)) return null;

  const brands = findNearbyBrands(facts.brandLocations, cue);
  if (brands.length > 0) return { type: "brands", brands };
  if (isSectionLabel(cue) && facts.productHeadings.has(passage)) {
    return { type: "section", heading: passage };
  }
  if (cue.syntax === "label" && passage.text.endsWith(":")) return null;
  if (isItemLabel(cue)) return { type: "unspecified" };
  if (cue.compensation === "paid") return { type: "video", isExplicit: false };
  if (isVideoWideGift(cue, facts.isSingleBrandVideo)) {
    return { type: "video", isExplicit: isUniversal(cue) };
  }
  return requiresBrand(cue) ? null : { type: "unspecified" };
}

function requiresBrand({ syntax }: Cue): boolean {
  return syntax === "brandAfter" || syntax === "brandBefore";
}

function findScope(cue: Cue, sponsor: Sponsor, facts: VideoFacts): Scope | null {
  switch (sponsor.type) {
    case "brand":
      // A negation may also come before the name: "I wish Pomlo sponsored this video".
      return isNegated({ ...cue, start: sponsor.start })
        ? null
        : { type: "brands", brands: sponsor.brands };
    case "person":
      return null;
    case "unrelated":
      // An agency or a shop may give products of any brand.
      if (isProductGift(cue)) return findImpliedScope(cue, facts);
      return requiresBrand(cue) ? null : { type: "unrelated" };
    case "generic":
      // "They sent me this" discloses a gift, but "working with them" no payment.
      return requiresBrand(cue) && cue.compensation === "paid"
        ? null
        : findImpliedScope(cue, facts);
    case "unnamed":
      return requiresBrand(cue) ? null : findImpliedScope(cue, facts);
  }
}

function collectVideoFacts(
  brandMatches: BrandMatchesByPassage,
  productMatches: ProductMatch[],
): VideoFacts {
  const visibleMatches = productMatches.filter(isVisible);
  const productLines = [...new Set(visibleMatches.map((match) => match.passage))];
  return {
    brandLocations: locateBrands(brandMatches, visibleMatches),
    productLines: new Set(productLines),
    productHeadings: new Set(productLines.flatMap((line) => line.heading ?? [])),
    usedMarkers: new Set(productLines.flatMap(listLineMarkers)),
    isSingleBrandVideo: new Set(visibleMatches.map((match) => match.product.brand)).size === 1,
  };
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
      scope.type !== "video" || scope.isExplicit || !attributedCompensations.has(compensation),
  );
}

export function detectDisclosures(
  index: BrandIndex,
  brandMatches: BrandMatchesByPassage,
  productMatches: ProductMatch[],
): Disclosure[] {
  const facts = collectVideoFacts(brandMatches, productMatches);
  const passages = [...brandMatches.keys()];
  const disclosures = passages.flatMap(findCues).flatMap((cue) => {
    const sponsor = findSponsor(index, cue);
    // The "#ad" in the title of another video says nothing about this one.
    if (cue.passage.isOtherVideoTitle && sponsor.type === "unnamed") return [];
    const scope = findScope(cue, sponsor, facts);
    return scope ? [createDisclosure(cue, sponsor, scope)] : [];
  });
  return dropExplainedDisclosures(disclosures);
}
