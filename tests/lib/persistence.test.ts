import { serializeCache } from "@/lib/query/persistence";

function createQuery(queryKey, data, dataUpdatedAt = 1) {
  return { queryKey, state: { data, dataUpdatedAt } };
}

function getStoredQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

it("drops the oldest catalog data first when the cache is full", () => {
  const data = "x".repeat(250_000);

  const storedQueries = getStoredQueries([
    createQuery(["catalog", "product", "old"], data, 2),
    createQuery(["catalog", "product", "new"], data, 3),
    createQuery(["account", "user-1", "saves"], data, 1),
  ]);

  expect(storedQueries.map((query) => query.queryKey.at(-1))).toEqual(["saves", "new"]);
});

it("stores the first 10 pages of a list", () => {
  const pages = Array.from({ length: 30 }, (_, pageIndex) => pageIndex);

  const [storedQuery] = getStoredQueries([
    createQuery(["catalog", "trending"], { pages, pageParams: pages }),
  ]);

  expect(storedQuery.state.data.pages).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

it("stores no waiting mutation, since one may hold a token", () => {
  const mutations = [{ state: { variables: "refresh-1" } }];

  expect(serializeCache({ clientState: { queries: [], mutations } })).not.toContain("refresh-1");
});
