// Input that passes each route's validation, so that a variant with one bad field reaches as far
// into the handler as that field allows.

const ID = "3f0c9a52-7d1e-4b6a-9c58-2e4f6a8b0d13";
const TIME = "2027-01-09T12:00:00.000Z";
const BINARY = "AAAA";

export function encodeBase64Url(text) {
  return Buffer.from(text).toString("base64url");
}

function createCredential(response) {
  const clientDataJSON = encodeBase64Url(JSON.stringify(SAMPLE_CLIENT_DATA));
  return {
    id: BINARY,
    rawId: BINARY,
    type: "public-key",
    response: { clientDataJSON, ...response },
  };
}

export const SAMPLE_CLIENT_DATA = {
  type: "webauthn.get",
  challenge: BINARY,
  origin: "https://dewly.example",
};

export const SAMPLE_BODIES = {
  reportMention: { reason: "wrong_time" },
  startEmailSignIn: { email: "ada@example.com" },
  verifyEmailCode: { email: "ada@example.com", code: "123456" },
  refreshTokens: { refreshToken: "a.b.c" },
  signOut: { refreshToken: "a.b.c" },
  verifyPasskeyRegistration: {
    name: "Phone",
    credential: createCredential({ attestationObject: BINARY }),
  },
  verifyPasskeySignIn: {
    credential: createCredential({ authenticatorData: BINARY, signature: BINARY }),
  },
  updateUser: { notifyPriceDrops: true, notifyCreatorPosts: true },
  grantEntitlement: { store: "app_store", receipt: "receipt" },
  registerPushToken: { token: "token", platform: "ios", apnsEnvironment: "sandbox" },
};

export const SAMPLE_SORT_KEYS = {
  listProducts: { rankKey: 1, creatorCount: 1, productId: ID },
  listProductMentions: { publishedAt: TIME, mentionId: ID },
  listCreators: { subscriberCount: 1, creatorId: ID },
  getCreator: { lastMentionAt: TIME, productId: ID },
  listPasskeys: { createdAt: TIME, id: ID },
  listSavedProducts: { savedAt: TIME, productId: ID },
  listSaves: { savedAt: TIME, productId: ID },
  listFollows: { followedAt: TIME, creatorId: ID },
  listFeedVideos: { publishedAt: TIME, videoId: "video-1" },
};
