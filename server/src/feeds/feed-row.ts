export const MAX_ROW_LENGTH = 1_000_000;
const MAX_QUOTED_VALUE_LENGTH = 80;

/** Each field's names in Google Merchant and CJ feeds, Awin feeds and plain tables, best first. */
const COLUMN_NAMES = {
  name: ["title", "productname", "producttitle", "name", "product"],
  brand: ["brand", "brandname", "manufacturer"],
  category: [
    "googleproductcategory",
    "googleproductcategoryname",
    "category",
    "maincategory",
    "productcategory",
    "producttype",
    "merchantproductcategorypath",
    "categoryname",
    "merchantcategory",
  ],
  price: ["searchprice", "price"],
  salePrice: ["saleprice"],
  salePeriod: ["salepriceeffectivedate"],
  currency: ["currency"],
  availability: ["availability", "instock", "stockstatus"],
  link: ["awdeeplink", "link", "url", "producturl", "merchantdeeplink"],
  image: ["imagelink", "merchantimageurl", "imageurl", "image", "awimageurl"],
  additionalImage: [
    "additionalimagelink",
    "alternateimage",
    "alternateimagetwo",
    "alternateimagethree",
    "alternateimagefour",
  ],
  gtin: ["gtin", "ean", "upc", "productgtin"],
  groupId: ["itemgroupid", "parentproductid"],
  size: ["size", "fashionsize", "unitpricingmeasure"],
  shade: ["color", "colour", "shade"],
};

const KNOWN_COLUMN_NAMES = new Set(Object.values(COLUMN_NAMES).flat());

/** The Merchant namespace prefix and punctuation: "g:image_link" is also "Image Link". */
const COLUMN_NAME_NOISE_PATTERN = /^\W*g:|[^a-z\d]/g;

export type Field = keyof typeof COLUMN_NAMES;

export type SkipReason =
  | "not_beauty"
  | "malformed_row"
  | "invalid_text"
  | "missing_brand"
  | "missing_name"
  | "invalid_link"
  | "invalid_price"
  | "invalid_currency"
  | "invalid_sale_dates"
  | "invalid_availability";

export interface FeedRow {
  /** The row's number in a spreadsheet, or the item's position in an XML feed. */
  rowNumber: number;
  /** Non-empty values by normalized column name. A feed may repeat a column. */
  values: Map<string, string[]>;
  /** Set when the row's cells cannot be assigned to columns. */
  error?: RowError;
}

/** Skips one row. Any other error fails the whole import. */
export class RowError extends Error {
  constructor(
    readonly reason: SkipReason,
    requirement: string,
    value?: string,
  ) {
    const quotedValue = JSON.stringify(value?.slice(0, MAX_QUOTED_VALUE_LENGTH));
    super(value === undefined ? requirement : `${requirement}, got ${quotedValue}`);
  }
}

export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(COLUMN_NAME_NOISE_PATTERN, "");
}

export function hasField(columnNames: string[], field: Field): boolean {
  return COLUMN_NAMES[field].some((name) => columnNames.includes(name));
}

export function addValue(row: FeedRow, columnName: string, text: string): void {
  const value = text.trim();
  if (value === "" || !KNOWN_COLUMN_NAMES.has(columnName)) return;
  const values = row.values.get(columnName);
  if (values) values.push(value);
  else row.values.set(columnName, [value]);
}

export function getValues(row: FeedRow, field: Field): string[] {
  return COLUMN_NAMES[field].flatMap((name) => row.values.get(name) ?? []);
}

/** Returns the first value of `field`, or "" when the row has none. */
export function getValue(row: FeedRow, field: Field): string {
  const columnName = COLUMN_NAMES[field].find((name) => row.values.has(name)) ?? "";
  return row.values.get(columnName)?.[0] ?? "";
}
