import type { LinkingOptions } from "@react-navigation/native";
import app from "@/constants/app.json";
import type { StackParamList } from "@/lib/navigation";

function parseStartSec(text: string): number {
  const startSec = Number(text);
  return Number.isSafeInteger(startSec) && startSec > 0 ? startSec : 0;
}

/** Handles links such as dewly://products/:id and <apiUrl>/share/products/:id. */
export function createLinking(apiUrl: string): LinkingOptions<StackParamList> {
  return {
    prefixes: [`${app.scheme}://`, `${apiUrl}/share/`],
    // Without an action, a link replaces the stack, so it never opens above a modal.
    getActionFromState: () => undefined,
    config: {
      initialRouteName: "Tabs",
      screens: {
        Tabs: {
          screens: {
            Trending: "",
            Search: "search",
            Saved: "saved",
            Following: "following",
            Settings: "settings",
          },
        },
        Product: "products/:id",
        Mentions: "products/:productId/mentions",
        Creator: "creators/:id",
        Video: { path: "videos/:id", parse: { startSec: parseStartSec } },
      },
    },
  };
}
