import productTypes from "../data/product-types.json" with { type: "json" };
import { appendToGroup } from "../collections.js";
import { buildPhraseIndex, findPhrases } from "../text/phrases.js";
import type { Token } from "../text/tokens.js";
import { createWordSet, getWordForms } from "../text/word-forms.js";

export interface ProductType {
  /** What the product is for, e.g. "concealer", in the order of the text. */
  kinds: string[];
  /** What it physically is, e.g. "powder" or "stick". */
  forms: string[];
}

/** "unstated": the creator gives no type. "unlisted": the creator does, but the catalog does not. */
type Agreement = "same" | "different" | "unstated" | "unlisted";

const KIND_PHRASES = buildPhraseIndex(Object.entries(productTypes.kinds));
const TYPE_WORDS = createWordSet(
  [...Object.values(productTypes.kinds), ...Object.values(productTypes.forms)]
    .flat()
    .filter((pattern) => !pattern.includes(" ")),
);
const ACCESSORY_WORDS = createWordSet(productTypes.kinds.accessory);
const VARIANT_WORDS = createWordSet(productTypes.variants);
const FORMS_BY_WORD = new Map<string, string[]>();
for (const [form, words] of Object.entries(productTypes.forms)) {
  for (const word of words) appendToGroup(FORMS_BY_WORD, getWordForms(word).word, form);
}

/** Words in one group exclude each other: a powder is loose or pressed. */
const QUALIFIER_GROUPS = new Map(
  Object.entries(productTypes.qualifiers).flatMap(([group, words]) =>
    [...createWordSet(words)].map((word) => [word, group]),
  ),
);

/** Whether the word tells the products of one line apart, as "eye", "matte" or "pressed" does. */
export function isQualifier(token: Token): boolean {
  return QUALIFIER_GROUPS.has(token.word);
}

export function areOpposites(token: Token, other: { word: string }): boolean {
  return (
    isQualifier(token) &&
    token.word !== other.word &&
    QUALIFIER_GROUPS.get(token.word) === QUALIFIER_GROUPS.get(other.word)
  );
}

export function isTypeWord(token: Token): boolean {
  return TYPE_WORDS.has(token.word);
}

/** Whether the word sets a variant apart from the plain product, as "mini" or "intense" does. */
export function isVariantWord(token: Token): boolean {
  return VARIANT_WORDS.has(token.word);
}

export function isAccessory(token: Token): boolean {
  return ACCESSORY_WORDS.has(token.word);
}

export function detectProductType(tokens: Token[]): ProductType {
  return {
    kinds: findPhrases(tokens, KIND_PHRASES).map((match) => match.value),
    forms: tokens.flatMap((token) => FORMS_BY_WORD.get(token.word) ?? []),
  };
}

/** The last kind in a phrase decides: a "serum foundation" is no serum, a "blush brush" no blush. */
export function compareKinds(stated: ProductType, actual: ProductType): Agreement {
  const statedKind = stated.kinds.at(-1);
  if ((statedKind === "accessory") !== (actual.kinds.at(-1) === "accessory")) return "different";
  if (statedKind === undefined) return "unstated";
  if (actual.kinds.length === 0) return "unlisted";
  return actual.kinds.includes(statedKind) ? "same" : "different";
}

export function compareForms(stated: ProductType, actual: ProductType): Agreement {
  if (stated.forms.length === 0) return "unstated";
  if (actual.forms.length === 0) return "unlisted";
  return stated.forms.some((form) => actual.forms.includes(form)) ? "same" : "different";
}
