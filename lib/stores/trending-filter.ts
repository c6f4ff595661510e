import { create } from "zustand";
import type { Category, ProductSort } from "../api/generated";

export interface TrendingFilter {
  category: Category | "all";
  sort: ProductSort;
}

export const DEFAULT_TRENDING_FILTER: TrendingFilter = { category: "all", sort: "most_loved" };

export const useTrendingFilterStore = create(() => DEFAULT_TRENDING_FILTER);
