import { normalizeName } from "../products/normalize-name.js";

/** Brackets that a removed size or shade left empty, e.g. "( / )". */
const EMPTY_BRACKETS_PATTERN = /[([][\s,/|–-]*[)\]]/g;

/** Separators at either end of a name, e.g. " - " in "Dew Serum - ". */
const OUTER_SEPARATORS_PATTERN = /^[\s,:;/|–—-]+|[\s,:;/|–—-]+$/g;

/** A separator that another one follows, e.g. the first dash in "Serum - - Rose". */
const REPEATED_SEPARATOR_PATTERN = /(?: [/|–—-]|,)(?= [,/|–—-])/g;

/** A word that introduced a removed shade, e.g. " in" of "Lip Tint in" or " (Shade". */
const SHADE_INTRODUCTION_PATTERN = / \(?(?:in|shade|colou?r|no\.?):?$/i;

/** The rest of a name that needs its brand, e.g. "x Jo Palette" or "for Men Face Wash". */
const DEPENDENT_NAME_PATTERN = /^(?:x|for|by|pour|and|&|\+) |^eau de \w+$/i;

/** The end of a brand's name that titles tend to omit, e.g. " Cosmetics" in "Acme Cosmetics". */
const BRAND_SUFFIX_PATTERN =
  / (?:cosmetics|beauty|skincare|(?:professional )?makeup|paris|london|new york)$/i;

export function removeStraySeparators(name: string): string {
  return name
    .replace(EMPTY_BRACKETS_PATTERN, "")
    .replace(/ {2,}/g, " ")
    .replace(REPEATED_SEPARATOR_PATTERN, "")
    .replace(OUTER_SEPARATORS_PATTERN, "");
}

/** Returns how many of the first `words` spell `phrase`, or 0 when they do not. */
function countPrefixWords(words: string[], phrase: string): number {
  const phraseKey = normalizeName(phrase);
  for (let count = 1; count < words.length; count++) {
    const key = normalizeName(words.slice(0, count).join(" "));
    if (key.length >= phraseKey.length) return key === phraseKey ? count : 0;
  }
  return 0;
}

/** Removes `phrase` from the end of `name`, unless nothing would remain. */
function removeSuffix(name: string, phrase: string): string {
  const phraseKey = normalizeName(phrase);
  const words = name.split(" ");
  for (let count = 1; count < words.length; count++) {
    const key = normalizeName(words.slice(-count).join(" "));
    if (key === phraseKey) return removeStraySeparators(words.slice(0, -count).join(" "));
    if (key.length > phraseKey.length) break;
  }
  return name;
}

/** "Acme Dew Serum" and "Dew Serum by Acme" become "Dew Serum". */
export function removeBrand(name: string, brand: string): string {
  const words = name.split(" ");
  const shortBrand = brand.replace(BRAND_SUFFIX_PATTERN, "");
  const brandWordCount = countPrefixWords(words, brand) || countPrefixWords(words, shortBrand);
  const remainder = removeStraySeparators(words.slice(brandWordCount).join(" "));
  return removeSuffix(DEPENDENT_NAME_PATTERN.test(remainder) ? name : remainder, `by ${brand}`);
}

/** "Velvet Lipstick - Ruby" and "Velvet Lipstick in Ruby" become "Velvet Lipstick". */
export function removeShade(name: string, shade: string): string {
  return shade === "" ? name : removeSuffix(removeSuffix(name, `in ${shade}`), shade);
}

/** Returns what the names of one product's variants have in common. */
export function findCommonName(variantNames: string[]): string {
  const names = [...new Set(variantNames)];
  const [firstName = ""] = names;
  if (new Set(names.map(normalizeName)).size === 1) return firstName;

  const wordSets = names.map((name) => new Set(name.split(" ").map(normalizeName)));
  const commonWords = firstName
    .split(" ")
    .filter((word) => wordSets.every((words) => words.has(normalizeName(word))));
  const commonName = commonWords.join(" ").replace(SHADE_INTRODUCTION_PATTERN, "");
  return normalizeName(commonName) === "" ? firstName : removeStraySeparators(commonName);
}

/** Returns what `variantName` adds to `commonName`, e.g. "Ruby" for "Velvet Lipstick - Ruby". */
export function findShade(variantName: string, commonName: string): string | null {
  if (variantName === commonName) return null;
  const commonWords = new Set(["", "in", ...commonName.split(" ").map(normalizeName)]);
  const words = variantName.split(" ").filter((word) => !commonWords.has(normalizeName(word)));
  return words.join(" ").replace(/[()]/g, "") || null;
}
