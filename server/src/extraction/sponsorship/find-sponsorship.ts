import type { ProductMatch } from "../matching/find-products.js";
import type { Sponsorship } from "../types.js";
import type { Disclosure } from "./detect-disclosures.js";
import { listLineMarkers } from "./footnotes.js";

/** Returns the most specific disclosure that covers any of one product's `matches`. */
export function findSponsorship(
  disclosures: Disclosure[],
  matches: ProductMatch[],
): Sponsorship | null {
  const brand = matches[0]?.product.brand ?? "";
  const lines = [...new Set(matches.map((match) => match.passage))];
  const markers = new Set(lines.flatMap(listLineMarkers));
  const headings = new Set(lines.map((line) => line.heading));

  const productDisclosures = disclosures.filter(({ scope }) => {
    if (scope.type === "brands") return scope.brands.includes(brand);
    if (scope.type === "marker") return markers.has(scope.marker);
    return scope.type === "section" && headings.has(scope.heading);
  });
  const disclosure =
    productDisclosures.find(({ compensation }) => compensation === "paid") ??
    productDisclosures[0] ??
    disclosures.find(({ scope }) => scope.type === "video");
  return disclosure?.sponsorship ?? null;
}
