import { failResponse, stallResponse } from "./responses";
import { openAs, openCreator, openProduct, openSearch, openSettingsRow } from "./screens";

const screens = [
  { name: "trending", apiPath: "/products?*", open: ({ page }) => page.goto("/") },
  { name: "product", apiPath: "/products/*", open: openProduct },
  {
    name: "mentions",
    apiPath: "/products/*/mentions?*",
    open: (fixtures) => openProduct(fixtures, "Jelly Lip Oil", "/mentions"),
  },
  { name: "video", apiPath: "/videos/*", open: ({ page }) => page.goto("/videos/demo-ama-01") },
  { name: "creator", apiPath: "/creators/*", open: openCreator },
  { name: "search", apiPath: "/search?*", open: (fixtures) => openSearch(fixtures, "lip") },
  { name: "saved", apiPath: "/me/saved", open: (fixtures) => openAs(fixtures, "free", "/saved") },
  {
    name: "following",
    apiPath: "/me/feed",
    open: (fixtures) => openAs(fixtures, "pro", "/following"),
  },
  { name: "settings", apiPath: "/me", open: (fixtures) => openAs(fixtures, "pro", "/settings") },
  {
    name: "passkeys",
    apiPath: "/me/passkeys",
    open: (fixtures) => openSettingsRow(fixtures, "Passkeys"),
  },
];

const states = [
  { name: "loading", expectedText: null, arrange: stallResponse },
  { name: "error", expectedText: "Something went wrong", arrange: failResponse },
  {
    name: "offline",
    expectedText: "Needs connection",
    async arrange(fixtures, apiPath) {
      await failResponse(fixtures, apiPath, 503, "service_unavailable");
      await failResponse(fixtures, "/health", 503, "service_unavailable");
    },
  },
];

/** Every screen that loads data, in each state where it has none. */
export const stateScenes = screens.flatMap((screen) =>
  states.map((state) => ({
    name: `state-${screen.name}-${state.name}`,
    expectedText: state.expectedText,
    async open(fixtures) {
      await state.arrange(fixtures, screen.apiPath);
      await screen.open(fixtures);
    },
  })),
);
