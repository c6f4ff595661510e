import { array, assert, integer, property } from "fast-check";
import { computeChartLayout, findPointAt } from "@/lib/price-chart";
import { isAtHistoricLow } from "@/lib/prices";

function createHistory(prices) {
  return prices.map((price, dayIndex) => ({
    date: new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10),
    price: String(price),
  }));
}

it("keeps every point inside the chart", () => {
  assert(
    property(array(integer({ min: 1, max: 5 }), { minLength: 2, maxLength: 90 }), (prices) => {
      const { points } = computeChartLayout(createHistory(prices), 300, 120);

      expect(points.every(({ x, y }) => x > 0 && x < 300 && y > 0 && y < 120)).toBe(true);
    }),
  );
});

it("draws a price change as a step", () => {
  expect(computeChartLayout(createHistory([20, 10]), 116, 132).linePath).toBe("M8 8 H108 V108");
});

it.each([
  [-5, "20"],
  [57, "20"],
  [59, "15"],
  [500, "10"],
])("at x = %i selects the price %s", (x, expectedPrice) => {
  const { points } = computeChartLayout(createHistory([20, 15, 10]), 116, 132);

  expect(findPointAt(points, x).price).toBe(expectedPrice);
});

it.each([
  ["fell to its low", [20, 18], "current", true],
  ["never changed", [18, 18], "current", false],
  ["has been lower", [15, 20, 18], "current", false],
  ["is sold out", [20, 18], "sold_out", false],
  ["has no history", [], "current", false],
])(
  "decides whether a price that %s is the lowest in 90 days",
  (_case, prices, priceStatus, expected) => {
    expect(
      isAtHistoricLow({ lowestPrice: "18.00", priceStatus, priceHistory: createHistory(prices) }),
    ).toBe(expected);
  },
);
