import { configureGlobal } from "fast-check";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-video", () => ({
  VideoView: "VideoView",
  useVideoPlayer: () => require("./fake-player").fakePlayer,
}));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

// Nothing has a size in Jest, and FlashList's own Jest setup does not work in version 2.0.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

configureGlobal({ seed: 20270109 });

// A warning fails the test that logged it.
const consoleSpies = [jest.spyOn(console, "warn"), jest.spyOn(console, "error")];

afterEach(() => {
  for (const consoleSpy of consoleSpies) expect(consoleSpy).not.toHaveBeenCalled();
});
