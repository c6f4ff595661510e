import { appendToGroup } from "../collections.js";
import builtInAliases from "../data/brand-aliases.json" with { type: "json" };
import brandWords from "../data/brand-words.json" with { type: "json" };
import { isFunctionWord, tokenizeText, type Token } from "../text/tokens.js";
import type { BrandAlias } from "../types.js";

/** One way to write a brand, without spaces: "urbandecay" or "ud". */
export interface BrandKey {
  text: string;
  /** Several when brands share a short name, as Fenty Beauty and Fenty Skin do. */
  brands: string[];
  /** Whether the key is also an everyday word, such as "fresh" or "benefit". */
  isCommonWord: boolean;
}

export interface BrandIndex {
  keys: Map<string, BrandKey>;
  /** The prefixes of every key and phonetic code, so that a scan can stop early. */
  prefixes: Set<string>;
  // The next two maps propose candidates for a misspelt or misheard brand.
  keysByFirstLetters: Map<string, BrandKey[]>;
  keysByPhoneticCode: Map<string, BrandKey[]>;
}

const BRAND_SUFFIXES = new Set(brandWords.suffixes);
const BRAND_PREFIXES = new Set(brandWords.prefixes);
const COMMON_WORDS = new Set(brandWords.commonWords);
const CONJUNCTIONS = new Set(["and", "n"]);
const MAX_INITIALS_LENGTH = 2;

/** Whether creators may drop the word from a brand's name, or add it: "Cosmetics", "Paris". */
export function isBrandSuffix(token: Token): boolean {
  return BRAND_SUFFIXES.has(token.folded) || BRAND_SUFFIXES.has(token.word);
}

/** Returns what a token adds to a key. "&", "and" and "n" are interchangeable, so they add nothing. */
export function getKeyPart({ folded }: Token): string {
  return CONJUNCTIONS.has(folded) ? "" : folded;
}

export function getKeyText(tokens: Token[]): string {
  return tokens.reduce((text, token) => text + getKeyPart(token), "");
}

export function getKeyPhoneticCode(tokens: Token[]): string {
  return tokens.reduce((code, token) => code + token.phoneticCode, "");
}

/** Lists a name and its short forms: "Rare Beauty by Selena Gomez", "Rare Beauty" and "Rare". */
function listNameForms(name: string): Token[][] {
  const tokens = tokenizeText(name);
  const founderIndex = tokens.findIndex((token) => token.folded === "by");
  let shortForm = founderIndex > 0 ? tokens.slice(0, founderIndex) : tokens;
  const forms = [tokens, shortForm];
  while (BRAND_SUFFIXES.has(shortForm.at(-1)?.folded ?? "")) {
    shortForm = shortForm.slice(0, -1);
    forms.push(shortForm);
  }
  if (BRAND_PREFIXES.has(tokens[0]?.folded ?? "")) {
    forms.push(...forms.map((form) => form.slice(1)));
  }
  return forms.filter((form) => {
    const isMeaningful =
      form === tokens || !form.every((token) => isFunctionWord(token) || isBrandSuffix(token));
    return isMeaningful && getKeyText(form) !== "";
  });
}

function addKey(index: BrandIndex, text: string, form: Token[], brands: string[]): void {
  const existingKey = index.keys.get(text);
  if (existingKey) {
    existingKey.brands = [...new Set([...existingKey.brands, ...brands])];
    return;
  }
  const isCommonWord = COMMON_WORDS.has(text) || text.length <= MAX_INITIALS_LENGTH;
  const key = { text, brands, isCommonWord };
  index.keys.set(text, key);
  const phoneticCode = getKeyPhoneticCode(form);
  for (let length = 1; length <= text.length; length += 1) {
    index.prefixes.add(text.slice(0, length)).add(phoneticCode.slice(0, length));
  }
  appendToGroup(index.keysByFirstLetters, getFirstLetters(text), key);
  appendToGroup(index.keysByPhoneticCode, phoneticCode, key);
}

export function getFirstLetters(keyText: string): string {
  return keyText.slice(0, 3);
}

function addForms(index: BrandIndex, forms: Token[][], brands: string[]): void {
  for (const form of forms) {
    addKey(index, getKeyText(form), form, brands);
    // A handle spells the conjunction out: "@fennandtarrow".
    addKey(index, form.map((token) => token.folded).join(""), form, brands);
  }
}

function findCatalogBrands(index: BrandIndex, names: string[]): string[] {
  const keys = names.flatMap(listNameForms).map((form) => index.keys.get(getKeyText(form)));
  return keys.find((key) => key !== undefined)?.brands ?? [];
}

export function buildBrandIndex(brands: string[], aliases: BrandAlias[]): BrandIndex {
  const index: BrandIndex = {
    keys: new Map(),
    prefixes: new Set(),
    keysByFirstLetters: new Map(),
    keysByPhoneticCode: new Map(),
  };
  // Creators mix up sister brands, such as Pomlo Beauty and Pomlo Skin.
  const families = new Map<string, string[]>();
  for (const brand of brands) {
    appendToGroup(families, getKeyText(listNameForms(brand).at(-1) ?? []), brand);
  }
  for (const family of families.values()) {
    addForms(
      index,
      family.flatMap((brand) => listNameForms(brand.replaceAll("&", " and "))),
      family,
    );
  }

  const nameGroups = [
    ...Object.entries(builtInAliases).map(([brand, brandAliases]) => [brand, ...brandAliases]),
    ...aliases.map(({ brand, alias }) => [brand, alias]),
  ];
  for (const names of nameGroups) {
    // The catalog may list the brand under any name of its group.
    const catalogBrands = findCatalogBrands(index, names);
    if (catalogBrands.length > 0) addForms(index, names.map(tokenizeText), catalogBrands);
  }
  return index;
}
