import { mapValues } from "es-toolkit";
import { CATEGORIES, type Category } from "../categories.js";
import { foldText } from "../text.js";
import {
  AMBIGUOUS_PRODUCT_TERMS,
  DEPARTMENT_TERMS,
  EXCLUDED_TERMS,
  GENERAL_TAXONOMY_IDS,
  GENERAL_TERMS,
  SPECIFIC_PRODUCT_TERMS,
  TAXONOMY_IDS,
} from "./category-terms.js";

/** A taxonomy id, alone or before its path, e.g. "2592" or "479 - Health & Beauty > …". */
const TAXONOMY_ID_PATTERN = /^\d+(?=$|\.0$| - )/;

type Classification = Category | "general" | "excluded" | "unknown";

/** Matches any of `terms` as whole words, e.g. "Face Serums" for the terms "serum, toner". */
function compileTerms(terms: string): RegExp {
  return new RegExp(`\\b(?:${terms.split(/,\s*/).join("|")})(?:e?s)?\\b`);
}

const DEPARTMENT_PATTERNS = mapValues(DEPARTMENT_TERMS, compileTerms);
const SPECIFIC_PRODUCT_PATTERNS = mapValues(SPECIFIC_PRODUCT_TERMS, compileTerms);
const AMBIGUOUS_PRODUCT_PATTERNS = mapValues(AMBIGUOUS_PRODUCT_TERMS, compileTerms);
const GENERAL_PATTERN = compileTerms(GENERAL_TERMS);
const EXCLUDED_PATTERN = compileTerms(EXCLUDED_TERMS);

function toWords(text: string): string {
  return foldText(text).replace(/[^a-z]+/g, " ");
}

/** Returns the categories whose terms occur in `words`, in order of occurrence. */
function findCategories(words: string, patternSets: Record<Category, RegExp>[]): Category[] {
  return patternSets
    .flatMap((patterns) => {
      return CATEGORIES.map((category) => ({ category, index: words.search(patterns[category]) }));
    })
    .filter((match) => match.index >= 0)
    .sort((left, right) => left.index - right.index)
    .map((match) => match.category);
}

function classifyTaxonomyId(id: number): Classification {
  if (GENERAL_TAXONOMY_IDS.includes(id)) return "general";
  return CATEGORIES.find((category) => TAXONOMY_IDS[category].includes(id)) ?? "excluded";
}

function classifyLabel(label: string): Classification {
  const taxonomyId = TAXONOMY_ID_PATTERN.exec(label)?.[0];
  if (taxonomyId) return classifyTaxonomyId(Number(taxonomyId));

  // "Hair & Beauty" is the root of a path, not the hair category.
  const words = toWords(label).replace(/hair (and )?beauty/, "beauty");
  if (EXCLUDED_PATTERN.test(words)) return "excluded";
  const category =
    findCategories(words, [DEPARTMENT_PATTERNS])[0] ??
    findCategories(words, [SPECIFIC_PRODUCT_PATTERNS, AMBIGUOUS_PRODUCT_PATTERNS])[0];
  return category ?? (GENERAL_PATTERN.test(words) ? "general" : "unknown");
}

/** The last product type decides: a "Serum Concealer" is makeup. A "Hair Serum" is hair. */
function classifyTitle(title: string, patternSets: Record<Category, RegExp>[]): Category | null {
  const words = toWords(title);
  const category = findCategories(words, patternSets).at(-1);
  if (!category || EXCLUDED_PATTERN.test(words)) return null;
  return DEPARTMENT_PATTERNS.hair.test(words) ? "hair" : category;
}

/**
 * Returns the category from the first of a row's category `labels` that decides it, or null for
 * other goods. The `title` decides when there is no label, or only one as general as "Cosmetics".
 */
export function classifyCategory(labels: string[], title: string): Category | null {
  if (labels.length === 0) return classifyTitle(title, [SPECIFIC_PRODUCT_PATTERNS]);

  const classifications = labels.map(classifyLabel);
  const decision = classifications.find((value) => value !== "general" && value !== "unknown");
  if (decision) return decision === "excluded" ? null : decision;
  if (!classifications.includes("general")) return null;
  return classifyTitle(title, [SPECIFIC_PRODUCT_PATTERNS, AMBIGUOUS_PRODUCT_PATTERNS]);
}
