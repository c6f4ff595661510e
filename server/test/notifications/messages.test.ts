import fc from "fast-check";
import { expect, it } from "vitest";
import {
  createCreatorPostMessage,
  createPriceDropMessage,
} from "../../src/notifications/messages.js";

it("states prices in the product's currency", () => {
  const drop = {
    brand: "Acme",
    name: "Oud",
    currency: "EUR",
    price: "999.50",
    previousPrice: "1106.18",
  };

  expect(createPriceDropMessage(drop)).toMatchObject({
    title: "Price drop: now €999.50",
    body: "Acme Oud is down from €1,106.18.",
  });
});

it("keeps any names well-formed and below 1,000 bytes", () => {
  const nameArbitrary = fc.string({ unit: "grapheme", maxLength: 500, size: "max" });

  fc.assert(
    fc.property(nameArbitrary, nameArbitrary, (creatorName, videoTitle) => {
      const { title, body } = createCreatorPostMessage({
        creatorName,
        videoTitle,
        productCount: 3,
      });

      expect(Buffer.byteLength(title + body)).toBeLessThan(1000);
      expect((title + body).isWellFormed()).toBe(true);
    }),
  );
});
