import {
  addRecentSearch,
  clearRecentSearches,
  useRecentSearchesStore,
} from "@/lib/stores/recent-searches";

beforeEach(clearRecentSearches);

it("keeps the 10 newest queries", () => {
  [..."abcdefghijkl"].forEach((query) => addRecentSearch(query));

  expect(useRecentSearchesStore.getState().queries.join("")).toBe("lkjihgfedc");
});

it("moves a repeated query to the front", () => {
  ["lip oil", "spf", "Lip Oil"].forEach((query) => addRecentSearch(query));

  expect(useRecentSearchesStore.getState().queries).toEqual(["Lip Oil", "spf"]);
});
