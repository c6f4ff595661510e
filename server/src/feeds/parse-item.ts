import type { Category } from "../categories.js";
import { normalizeName } from "../products/normalize-name.js";
import { classifyCategory } from "./classify-category.js";
import { removeBrand, removeShade, removeStraySeparators } from "./display-name.js";
import { getValue, getValues, RowError, type FeedRow } from "./feed-row.js";
import { parseHttpUrl } from "./http-url.js";
import { parseOffer, type OfferOptions } from "./parse-offer.js";
import { parsePrice } from "./parse-price.js";
import { extractSize } from "./parse-size.js";
import { getText } from "./row-text.js";

const MAX_URL_LENGTH = 2000;
const MAX_IMAGE_COUNT = 6;

/** The comma between two URLs, e.g. in "https://a.test/1.jpg, https://a.test/w_5,h_5/2.jpg". */
const URL_SEPARATOR_PATTERN = /, ?(?=[a-z]+:\/\/)/i;

/** 8 to 14 digits, e.g. "0012345678905", but not a placeholder such as "0000000000000". */
const GTIN_PATTERN = /^(?!(\d)\1*$)\d{8,14}$/;

/** A word that makes a row a product of its own, even in another product's item group. */
const SEPARATE_PRODUCT_PATTERN = /\b(?:mini|travel|jumbo|sample|refill|rollerball|set|kit)\b/i;

/** One row of a feed: a shade and size of a product. The offer's fields are null without a link. */
export interface FeedItem {
  rowNumber: number;
  /** Equal for the rows of one feed that are variants of one product. */
  groupKey: string;
  hasGroupId: boolean;
  gtin: string | null;
  brand: string;
  name: string;
  category: Category;
  imageUrls: string[];
  size: string | null;
  isFullSize: boolean;
  shade: string | null;
  url: string | null;
  price: string | null;
  currency: string | null;
  isInStock: boolean;
}

function normalizeUrl(text: string): string | null {
  const href = parseHttpUrl(text)?.href;
  return href && href.length <= MAX_URL_LENGTH ? href : null;
}

export function findLink(row: FeedRow): string | null {
  return normalizeUrl(getValue(row, "link"));
}

function parseCategory(row: FeedRow): Category {
  const labels = getValues(row, "category");
  const category = classifyCategory(labels, getValue(row, "name"));
  if (category) return category;
  const requirement = "category must be skincare, makeup, hair or fragrance";
  throw new RowError("not_beauty", requirement, labels[0] ?? "");
}

function parseImageUrls(row: FeedRow): string[] {
  const urls = [getValue(row, "image"), ...getValues(row, "additionalImage")]
    .flatMap((value) => value.split(URL_SEPARATOR_PATTERN))
    .flatMap((text) => normalizeUrl(text) ?? []);
  return [...new Set(urls)].slice(0, MAX_IMAGE_COUNT);
}

function parseGtin(row: FeedRow): string | null {
  const digits = getValue(row, "gtin").replace(/[ '-]/g, "");
  return GTIN_PATTERN.test(digits) ? digits.padStart(14, "0") : null;
}

function parseOfferFields(
  row: FeedRow,
  options: OfferOptions,
): Pick<FeedItem, "url" | "price" | "currency" | "isInStock"> {
  const url = findLink(row);
  if (url) return { url, ...parseOffer(row, options) };

  const link = getValue(row, "link");
  if (link !== "") {
    const requirement = `link must be an http(s) URL of at most ${MAX_URL_LENGTH} characters`;
    throw new RowError("invalid_link", requirement, link);
  }
  // The price is not stored, but an invalid one shows that the row cannot be trusted.
  if (getValue(row, "price") !== "") parsePrice(getText(row, "price"), "price");
  return { url: null, price: null, currency: null, isInStock: false };
}

function getGroupKey(brand: string, name: string, groupId: string): string {
  if (groupId === "") return `${normalizeName(brand)}/${normalizeName(name)}`;
  const qualifier = SEPARATE_PRODUCT_PATTERN.exec(name)?.[0].toLowerCase() ?? "";
  return `${normalizeName(brand)}/${qualifier}#${groupId}`;
}

/** Throws RowError for a row that is invalid, or is not a beauty product. */
export function parseItem(row: FeedRow, options: OfferOptions): FeedItem {
  if (row.error) throw row.error;
  const category = parseCategory(row);
  const brand = getText(row, "brand");
  if (normalizeName(brand) === "") throw new RowError("missing_brand", "brand is required", brand);

  const title = getText(row, "name");
  const shade = getText(row, "shade");
  const sized = extractSize(removeBrand(title, brand), getText(row, "size"));
  const name = removeShade(removeStraySeparators(sized.name), shade);
  if (normalizeName(name) === "") {
    throw new RowError("missing_name", "title must name a product", title);
  }

  const groupId = getText(row, "groupId");
  return {
    rowNumber: row.rowNumber,
    groupKey: getGroupKey(brand, name, groupId),
    hasGroupId: groupId !== "",
    gtin: parseGtin(row),
    brand,
    name,
    category,
    imageUrls: parseImageUrls(row),
    size: sized.size,
    isFullSize: sized.isFullSize,
    shade: shade || null,
    ...parseOfferFields(row, options),
  };
}
