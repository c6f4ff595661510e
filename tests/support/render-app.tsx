import AsyncStorage from "@react-native-async-storage/async-storage";
import { addEventListener as addNetworkListener } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking, View } from "react-native";
import { App } from "@/app/app";
import { useConnectionStore } from "@/lib/stores/connection";
import { usePushPromptStore } from "@/lib/stores/push-prompt";
import { useRecentSearchesStore } from "@/lib/stores/recent-searches";
import { useToastStore } from "@/lib/stores/toast";
import { useTrendingFilterStore } from "@/lib/stores/trending-filter";
import { createPage, createProduct } from "./factories";
import { API_URL, installFakeApi } from "./fake-api";

const STORES = [
  useConnectionStore,
  usePushPromptStore,
  useRecentSearchesStore,
  useToastStore,
  useTrendingFilterStore,
];

beforeEach(async () => {
  jest.clearAllTimers();
  for (const store of STORES) store.setState(store.getInitialState());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

function createServices({ user, billing, push }) {
  const session = user
    ? { userId: user.id, accessToken: "access-1", refreshToken: "refresh-1" }
    : null;
  return {
    apiUrl: API_URL,
    billing: {
      getPlans: async () => [
        { id: "annual", displayPrice: "$30.00", price: 30, currency: "USD" },
        { id: "monthly", displayPrice: "$5.00", price: 5, currency: "USD" },
      ],
      getUnfinishedPurchases: async () => [],
      openManage: jest.fn(async () => undefined),
      onPurchase: jest.fn(),
      ...billing,
    },
    push: {
      getPermission: async () => "granted",
      getToken: async () => ({ token: "token-1", platform: "ios" }),
      onOpen: jest.fn(),
      ...push,
    },
    passkeys: { isSupported: () => true },
    secureStorage: {
      getItem: async () => JSON.stringify({ state: { session }, version: 0 }),
      setItem: jest.fn(async () => undefined),
    },
    shareLink: jest.fn(async () => undefined),
    HtmlView: ({ label, html }) => <View aria-label={label} html={html} />,
  };
}

/** Runs pending requests, timers and renders. Each step lets the previous one's effects start. */
export async function advanceTime(durationMs = 400) {
  const stepCount = 8;
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Launches the whole app, from the link dewly://`path` when given. */
export async function renderApp({ path, replies, ...options } = {}) {
  const services = createServices(options);
  const api = installFakeApi({
    "GET /health": { status: "ok" },
    "GET /products": createPage([createProduct()]),
    "GET /creators": createPage([]),
    "GET /me": options.user,
    "GET /me/saved": createPage([]),
    "GET /me/saved/index": createPage([]),
    "GET /me/follows": createPage([]),
    "PUT /me/push-token": {},
    ...replies,
  });
  Linking.getInitialURL.mockResolvedValue(path ? `dewly://${path}` : null);
  render(<App services={services} />);
  await advanceTime();
  return { api, services };
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setNetworkConnected(isConnected) {
  const [listener] = addNetworkListener.mock.lastCall;
  act(() => listener({ isConnected }));
  await advanceTime();
}

export async function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await advanceTime();
}
