import Big from "big.js";

/** An amount with its unit, e.g. "50ml", "1,7 fl. oz." or "2 x 50 mL", but not "5 L'Eau". */
const MEASUREMENT_PATTERN =
  /(?<![\p{L}\d°])(?:(?<count>\d+) ?[x×] ?)?(?<amount>\d+(?:[.,]\d+)?|\.\d+)[ -]?(?<unit>ml|l|kg|g|gr|grams?|(?:fl\.? ?)?oz\.?)(?![\p{L}\d'’])/giu;

/** A model number that starts a name and resembles a weight, e.g. "35G" in "35G Bronze Palette". */
const MODEL_NUMBER_PATTERN = /^\d+G /;

/** The separator in an amount of milliliters or grams such as "1,000". */
const THOUSANDS_SEPARATOR_PATTERN = /(?<=^[1-9]),(?=\d{3}$)/;

/** Products for which "mini" is part of the name: a mini palette has other shades than the full one. */
const ASSORTMENT_PATTERN = /\b(?:palette|set|kit|duo|trio|quad|collection)s?\b/i;

/** Values of a size column that state no size, e.g. "One Size" or "n/a". */
const UNSTATED_SIZE_PATTERN =
  /^(?:(?:one|no|full|standard|regular)[ -]?(?:size)?|os|1 ?(?:ct|pc|item)|n\/?a|none|default(?: title)?|-|)$/i;

/** A size that is not comparable with the bottle of the same measurement, e.g. "50 ml refill". */
const SPECIAL_PACKAGING_PATTERN = /refill|pack|[x×] ?\d/i;

const NAMED_SIZES = [
  { label: "Mini", pattern: /\bmini(?:[ -]size)?\b/i },
  // "Travel" inside a name, as in "Time Travel Cream", is not a size.
  { label: "Travel size", pattern: /\btravel[ -](?:sized?|spray)\b|^travel\b|\btravel(?=\W*$)/i },
  { label: "Sample", pattern: /\b(?:deluxe sample|(?:sample|trial)[ -]size)\b/i },
  { label: "Value size", pattern: /\b(?:value|jumbo)[ -]size\b/i },
];

interface SizedName {
  /** The name without its size. */
  name: string;
  /** A label such as "50 ml" or "Mini". Null when the row states no size. */
  size: string | null;
  /** False for a size that cannot be a product's reference size. */
  isFullSize: boolean;
}

function formatAmount(amount: string, unit: string): string {
  const decimal = Big(amount.replace(",", "."));
  if (unit.includes("oz")) return `${decimal.toFixed()} ${unit.startsWith("fl") ? "fl oz" : "oz"}`;
  if (unit === "l") return `${decimal.times(1000).toFixed()} ml`;
  if (unit === "kg") return `${decimal.times(1000).toFixed()} g`;
  const metricAmount = THOUSANDS_SEPARATOR_PATTERN.test(amount) ? decimal.times(1000) : decimal;
  return `${metricAmount.toFixed()} ${unit === "ml" ? "ml" : "g"}`;
}

/** Returns the measurement in `text`, preferring a metric one: "50 ml" for "1.7 oz/50mL". */
function findMeasurement(text: string): string | undefined {
  const labels = Array.from(text.matchAll(MEASUREMENT_PATTERN), ({ groups = {} }) => {
    const { count = "1", amount = "", unit = "" } = groups;
    const label = formatAmount(amount, unit.toLowerCase());
    return count === "1" ? label : `${count} x ${label}`;
  });
  return labels.find((label) => !label.endsWith("oz")) ?? labels[0];
}

function parseSizeColumn(text: string): string | undefined {
  if (UNSTATED_SIZE_PATTERN.test(text)) return undefined;
  return SPECIAL_PACKAGING_PATTERN.test(text) ? text : (findMeasurement(text) ?? text);
}

/** Separates the size from a product's `name`. The feed's size column takes precedence. */
export function extractSize(name: string, sizeColumn: string): SizedName {
  const modelNumber = MODEL_NUMBER_PATTERN.exec(name)?.[0] ?? "";
  const description = name.slice(modelNumber.length);
  const unmeasuredName = (modelNumber + description.replace(MEASUREMENT_PATTERN, "")).trim();

  const namedSize = ASSORTMENT_PATTERN.test(unmeasuredName)
    ? undefined
    : NAMED_SIZES.find(({ pattern }) => pattern.test(unmeasuredName));
  return {
    name: namedSize ? unmeasuredName.replace(namedSize.pattern, "") : unmeasuredName,
    size: parseSizeColumn(sizeColumn) ?? findMeasurement(description) ?? namedSize?.label ?? null,
    isFullSize: !namedSize && !NAMED_SIZES.some(({ pattern }) => pattern.test(sizeColumn)),
  };
}
