export const CATEGORIES = ["skincare", "makeup", "hair", "fragrance"] as const;

export type Category = (typeof CATEGORIES)[number];
