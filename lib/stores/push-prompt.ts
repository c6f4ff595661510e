import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const usePushPromptStore = create(
  persist(() => ({ hasBeenShown: false }), {
    name: "dewly.push-prompt",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
