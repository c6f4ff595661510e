export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function createCreator(values = {}) {
  return {
    id: "creator-1",
    name: "Mina Park",
    avatarUrl: null,
    subscriberCount: 862_000,
    lastVideoAt: null,
    ...values,
  };
}

export function createProduct(values = {}) {
  return {
    id: "product-1",
    brand: "Acme",
    name: "Dew Serum",
    category: "skincare",
    imageUrls: [],
    lowestPrice: "20.00",
    currency: "USD",
    priceStatus: "current",
    priceDropPercent: 0,
    loveScore: 4,
    creatorCount: 1,
    mentionCount: 1,
    sponsoredMentionCount: 0,
    hasSponsoredMention: false,
    lastMentionAt: "2027-01-07T12:00:00Z",
    creatorAvatarUrls: [],
    referenceSize: null,
    scoreBreakdown: { terms: [], recencyFactor: 1 },
    mentions: [],
    offers: [],
    priceHistory: [],
    ...values,
  };
}

export function createOffer(values = {}) {
  return {
    id: "offer-1",
    retailer: "Glowmart",
    url: "https://glowmart.example/dew-serum",
    price: "20.00",
    currency: "USD",
    isInStock: true,
    ...values,
  };
}

export function createVideo(values = {}) {
  return {
    id: "video-1",
    title: "Morning routine",
    publishedAt: "2027-01-07T12:00:00Z",
    thumbnailUrl: null,
    isAvailable: true,
    playback: { type: "stream", url: "https://media.example/video-1.mp4" },
    watchUrl: "https://www.youtube.com/watch?v=video-1",
    creator: createCreator(),
    mentionCount: 0,
    mentions: [],
    ...values,
  };
}

export function createMention(values = {}) {
  return {
    id: "mention-1",
    productId: "product-1",
    timestampSec: 252,
    quote: "This is my third bottle.",
    sponsored: Boolean(values.sponsorship),
    sponsorship: null,
    creatorVideoCount: 1,
    creator: createCreator(),
    video: createVideo(),
    product: createProduct(),
    ...values,
  };
}

export function createUser(values = {}) {
  return {
    id: "user-1",
    email: "ada@example.com",
    tier: "free",
    proExpiresAt: null,
    saveLimit: 10,
    notifyPriceDrops: true,
    notifyCreatorPosts: true,
    ...values,
  };
}

export function createProUser() {
  return createUser({ tier: "pro", saveLimit: null, proExpiresAt: "2028-01-09T12:00:00Z" });
}

export function createPurchase() {
  return {
    storeReceipt: { store: "app_store", receipt: "receipt-1" },
    finish: jest.fn(async () => undefined),
  };
}
