import type { QueryKey } from "@tanstack/react-query";
import type { MentionFilter } from "../api/generated";
import type { TrendingFilter } from "../stores/trending-filter";

type UserId = string | undefined;

/**
 * The first element of a key is its scope. "catalog" and "account" queries are persisted, and
 * "transient" ones are not. Account keys hold the user id, so no account reads another's data.
 */
export const queryKeys = {
  trending: (filter: TrendingFilter): QueryKey => ["catalog", "trending", filter],
  product: (id: string): QueryKey => ["catalog", "product", id],
  productMentions: (id: string, filter: MentionFilter): QueryKey => [
    "catalog",
    "mentions",
    id,
    filter,
  ],
  creators: (): QueryKey => ["catalog", "creators"],
  creator: (id: string): QueryKey => ["catalog", "creator", id],
  video: (id: string): QueryKey => ["catalog", "video", id],

  account: (userId: UserId): QueryKey => ["account", userId],
  user: (userId: UserId): QueryKey => ["account", userId, "user"],
  saves: (userId: UserId): QueryKey => ["account", userId, "saves"],
  /** Extends `saves`, so invalidating that key covers both. */
  savedProducts: (userId: UserId): QueryKey => ["account", userId, "saves", "products"],
  follows: (userId: UserId): QueryKey => ["account", userId, "follows"],
  /** Extends `follows`, so invalidating that key covers both. */
  feed: (userId: UserId): QueryKey => ["account", userId, "follows", "feed"],
  passkeys: (userId: UserId): QueryKey => ["account", userId, "passkeys"],

  productPreview: (id: string): QueryKey => ["transient", "product-preview", id],
  search: (query: string): QueryKey => ["transient", "search", query],
  plans: (): QueryKey => ["transient", "plans"],
  pushPermission: (): QueryKey => ["transient", "push-permission"],
  pushRegistration: (userId: UserId): QueryKey => ["transient", "push-registration", userId],
  purchaseSync: (userId: UserId): QueryKey => ["transient", "purchase-sync", userId],
};
