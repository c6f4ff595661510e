import type { DailyPrice } from "./api/generated";
import { getPriceRange } from "./prices";

/** Space around the line for its stroke and its marker. */
const INSET = 8;
/** Space for the fill below the lowest price. */
const BOTTOM_INSET = 24;

interface ChartPoint extends DailyPrice {
  x: number;
  y: number;
}

interface ChartLayout {
  points: ChartPoint[];
  gridLines: { price: number; y: number }[];
  /** The first, middle and last day. */
  axisDates: string[];
  linePath: string;
  areaPath: string;
}

function toUtcDay(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, "YYYY-MM-DD".length);
}

/** Lays out `history`, which has at least two days and is oldest first, as a step line. */
export function computeChartLayout(
  history: DailyPrice[],
  width: number,
  height: number,
): ChartLayout {
  const { low, high } = getPriceRange(history);
  const times = history.map(({ date }) => Date.parse(date));
  const startTime = Math.min(...times);
  const durationMs = Math.max(...times) - startTime;

  function getX(date: string): number {
    return INSET + ((Date.parse(date) - startTime) / durationMs) * (width - 2 * INSET);
  }

  function getY(price: number): number {
    const fraction = high === low ? 0.5 : (high - price) / (high - low);
    return INSET + fraction * (height - INSET - BOTTOM_INSET);
  }

  const points = history.map((day) => ({ ...day, x: getX(day.date), y: getY(Number(day.price)) }));
  const linePath = points
    .map(({ x, y }, index) => (index === 0 ? `M${x} ${y}` : `H${x} V${y}`))
    .join(" ");
  const axisDates = [0, 0.5, 1].map((fraction) => toUtcDay(startTime + fraction * durationMs));
  const gridPrices = new Set([high, (high + low) / 2, low]);

  return {
    points,
    gridLines: [...gridPrices].map((price) => ({ price, y: getY(price) })),
    axisDates: [...new Set(axisDates)],
    linePath,
    areaPath: `${linePath} V${height} H${INSET} Z`,
  };
}

/** Returns the day whose price applies at the horizontal position `x`. */
export function findPointAt(points: ChartPoint[], x: number): ChartPoint | undefined {
  return points.findLast((point) => point.x <= x) ?? points[0];
}
