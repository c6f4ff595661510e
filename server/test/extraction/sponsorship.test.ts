import { describe, expect, it } from "vitest";
import { createCaptions, extractFrom, listSponsoredIds } from "./fixtures.js";

const PRODUCT_LIST = "Pomlo Jelly Lip Oil\nKelvane Niacinamide 10% Serum";

function createVideo(note) {
  return { description: `${PRODUCT_LIST}\n\n${note}` };
}

function getSponsorship(video) {
  return extractFrom(video).mentions.find((mention) => mention.productId === "lip-oil").sponsorship;
}

describe("the platform's declaration", () => {
  it("covers every mention", () => {
    const video = { ...createVideo("Not sponsored."), hasPaidPromotion: true };

    expect(listSponsoredIds(video)).toEqual(["lip-oil", "serum"]);
  });

  it("takes precedence as the reason", () => {
    const video = { ...createVideo("Gifted by Pomlo"), hasPaidPromotion: true };

    expect(getSponsorship(video)).toEqual({
      reason: "paid_promotion",
      source: "platform",
      evidence: null,
    });
  });
});

describe("a disclosure that names a brand", () => {
  it.each([
    "This video is sponsored by Pomlo.",
    "Sponsored by: Pomlo",
    "Sponsored by my friends at Pomlo",
    "Huge thanks to the Pomlo team for sponsoring!",
    "Thank you Pomlo for partnering with me",
    "Paid partnership with @pomlobeauty",
    "This video was made in collaboration with Pomlo.",
    "Pomlo kindly sent me these to try.",
    "Pomlo sponsored a portion of this video.",
    "Products courtesy of Pomlo",
    "Not sponsored, but the lip oil was gifted by Pomlo.",
    "Sponsored by Pomlo. I bought the Kelvane myself.",
    "Sponsored by Pomlo, Kelvane was bought by me",
    "A no makeup look sponsored by Pomlo",
    "Thanks to Pomlo Australia for sponsoring",
    "Thank you @pomlo for the goodies",
    "Produced by Mirror Weekly with Pomlo",
    "Sponsored by Sitewright and Pomlo",
    "Thanks to Pomlo and Sitewright for sponsoring",
    "Not sponsored. Pomlo did send me the lip oil.",
    "This video is sponsered by Pomlo",
    "In Kooperation mit Pomlo",
    "Vidéo sponsorisée par Pomlo",
    "#PomloGifted",
    "#PomloPartner",
    "#ad #pomlo",
    "Thanks to Pomlo for sponsoring\n#ad",
  ])("covers only that brand: %s", (note) => {
    expect(listSponsoredIds(createVideo(note))).toEqual(["lip-oil"]);
  });

  it("covers each brand of a list", () => {
    expect(listSponsoredIds(createVideo("Gifted by Pomlo and Kelvane"))).toEqual([
      "lip-oil",
      "serum",
    ]);
  });

  it.each([
    [
      "The lip oil was gifted by Pomlo https://pomlo.example/a",
      "gifted_by_brand",
      "gifted by Pomlo",
    ],
    [
      "Thanks to Pomlo for sponsoring, they rock",
      "paid_by_brand",
      "Thanks to Pomlo for sponsoring",
    ],
  ])("gives a short excerpt as evidence: %s", (note, reason, evidence) => {
    expect(getSponsorship(createVideo(note))).toEqual({ reason, source: "description", evidence });
  });
});

describe("a disclosure near a brand", () => {
  it.each(["(gifted)", "- PR", "[AD]", "c/o", "was sent to me for review"])(
    "covers its line: %s",
    (label) => {
      const description = `Pomlo Jelly Lip Oil ${label}\nKelvane Niacinamide 10% Serum`;

      expect(listSponsoredIds({ description })).toEqual(["lip-oil"]);
    },
  );

  it("covers 30 seconds of captions", () => {
    const captions = createCaptions({
      10: "Here is the Pomlo Jelly Lip Oil.",
      40: "They sent me this one.",
      71: "Here is the Kelvane Niacinamide 10% Serum.",
    });

    expect(listSponsoredIds({ captions })).toEqual(["lip-oil"]);
  });

  it("covers only the nearest brand when the speech is about one item", () => {
    const captions = createCaptions({
      10: "Here is the Pomlo Jelly Lip Oil.",
      13: "This one was gifted.",
      25: "Here is the Kelvane Niacinamide 10% Serum.",
    });

    expect(listSponsoredIds({ captions })).toEqual(["lip-oil"]);
  });

  it("takes 'they' to mean the nearest brand, also within one cue", () => {
    const captions = createCaptions({
      5: "the kelvane niacinamide 10 serum and the pomlo jelly lip oil they sent me all the shades",
    });

    expect(listSponsoredIds({ captions })).toEqual(["lip-oil"]);
  });

  it.each(["Gifted:", "PR PRODUCTS"])("covers the list that it heads: %s", (heading) => {
    const description = `${heading}\nPomlo Jelly Lip Oil\n\nBought:\nKelvane Niacinamide 10% Serum`;

    expect(listSponsoredIds({ description })).toEqual(["lip-oil"]);
  });

  it("is not cancelled by a spoken 'not sponsored'", () => {
    const captions = createCaptions({ 5: "this isn't sponsored pomlo sent me the jelly lip oil" });

    expect(listSponsoredIds({ captions })).toEqual(["lip-oil"]);
  });
});

describe("an unrelated sponsor", () => {
  it.each([
    "This video is sponsored by Sitewright.",
    "Sponsored by sitewright.com",
    "Thanks to Sitewright for sponsoring! #ad",
  ])("marks the video and no mention: %s", (note) => {
    expect(extractFrom(createVideo(note))).toMatchObject({
      isSponsoredVideo: true,
      mentions: [{ sponsorship: null }, { sponsorship: null }],
    });
  });

  it("explains an 'AD' in the title", () => {
    const video = { ...createVideo("Sponsored by Sitewright"), title: "My routine | AD" };

    expect(listSponsoredIds(video)).toEqual([]);
  });

  it("does not cover a brand that is spoken soon after", () => {
    const captions = createCaptions({
      5: "today is sponsored by sitewright",
      9: "now on to the pomlo jelly lip oil",
    });

    expect(listSponsoredIds({ captions })).toEqual([]);
  });
});

describe("a disclosure that names no sponsor", () => {
  it.each([
    "#ad",
    "This video is sponsored.",
    "*Contains paid product placement*",
    "These were sent to me, but this video is not sponsored.",
    "I was gifted these products.",
    "These products were gifted by Samplebox.",
    "As always, this video is sponsored.",
    "#brandpartner",
    "#publi",
    "Dieses Video enthält Werbung",
    "Not sponsored, just gifted!",
  ])("covers every mention: %s", (note) => {
    expect(listSponsoredIds(createVideo(note))).toEqual(["lip-oil", "serum"]);
  });

  it.each(["AD | My morning routine", "My morning routine AD"])(
    "is found in the title: %s",
    (title) => {
      expect(getSponsorship({ title, description: PRODUCT_LIST })).toEqual({
        reason: "video_disclosure",
        source: "title",
        evidence: "AD",
      });
    },
  );
});

it.each([
  "Some products were sent to me.",
  "This video contains PR samples.",
  "I was gifted a scarf.",
  "Products were sent to me or bought by me.",
  "Scarf (ad) https://shop.example/a",
])("marks only the video when a disclosure identifies no product: %s", (note) => {
  expect(extractFrom(createVideo(note))).toMatchObject({
    isSponsoredVideo: true,
    mentions: [{ sponsorship: null }, { sponsorship: null }],
  });
});
