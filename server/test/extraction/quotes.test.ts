import { expect, it } from "vitest";
import { createCaptions, extractFrom } from "./fixtures.js";

function getQuote(video) {
  return extractFrom(video).mentions.find((mention) => mention.productId === "lip-oil").quote;
}

it("quotes the whole sentence and the opinion that follows", () => {
  const captions = createCaptions({
    2: "Welcome back. For lips, it's the Pomlo",
    5: "Jelly Lip Oil. It lives in my coat pocket!",
  });

  expect(getQuote({ captions })).toBe(
    "For lips, it's the Pomlo Jelly Lip Oil. It lives in my coat pocket!",
  );
});

it("stops before the sentence about the next product", () => {
  const captions = createCaptions({
    2: "I love the Pomlo Jelly Lip Oil. So glossy.",
    6: "Then comes the Kelvane Niacinamide 10% Serum.",
  });

  expect(getQuote({ captions })).toBe("I love the Pomlo Jelly Lip Oil. So glossy.");
});

it("stops at a long pause", () => {
  const captions = createCaptions({ 2: "I love the Pomlo Jelly Lip Oil.", 60: "See you soon." });

  expect(getQuote({ captions })).toBe("I love the Pomlo Jelly Lip Oil.");
});

it("omits sound annotations", () => {
  const captions = createCaptions({ 2: ">> The Pomlo [Music] Jelly Lip Oil is back." });

  expect(getQuote({ captions })).toBe("The Pomlo Jelly Lip Oil is back.");
});

it("cuts unpunctuated speech at clauses", () => {
  const filler = "blend blend blend ".repeat(20);
  const captions = createCaptions({
    2: `${filler}and now i'm using the pomlo jelly lip oil which is never sticky and then i ${filler}`,
  });

  expect(getQuote({ captions })).toBe(
    "and now i'm using the pomlo jelly lip oil which is never sticky…",
  );
});

it("prefers the spoken quote and keeps the chapter's earlier timestamp", () => {
  const { mentions } = extractFrom({
    description: "0:30 Pomlo Jelly Lip Oil",
    captions: createCaptions({ 34: "The Pomlo Jelly Lip Oil is never sticky." }),
  });

  expect(mentions).toMatchObject([
    { timestampSec: 30, quote: "The Pomlo Jelly Lip Oil is never sticky." },
  ]);
});

it.each([
  "• Pomlo Jelly Lip Oil: https://shop.example/a",
  "3) Pomlo Jelly Lip Oil* - bit.ly/abc",
  "🌟 [2:31] Pomlo Jelly Lip Oil (www.shop.example)",
])("omits bullets, timestamps and links from %s", (description) => {
  expect(getQuote({ description })).toBe("Pomlo Jelly Lip Oil");
});

it("joins the words around a link", () => {
  const description = "The Pomlo Jelly Lip Oil (https://shop.example/a) is never sticky.";

  expect(getQuote({ description })).toBe("The Pomlo Jelly Lip Oil is never sticky.");
});

it("cuts an overlong sentence at a word boundary", () => {
  const description = `The Pomlo Jelly Lip Oil is ${"wonderfully ".repeat(40)}glossy.`;

  expect(getQuote({ description })).toMatch(/^The Pomlo Jelly Lip Oil is( wonderfully){11}…$/);
});
