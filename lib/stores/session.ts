import { createStore, type Mutate, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { SecureStorage } from "@/services/services";
import type { Tokens } from "../api/generated";

export interface Session extends Tokens {
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** The token of a session that ended on this device, until the server confirms the sign-out. */
  signedOutRefreshToken: string | null;
}

export type SessionStore = Mutate<StoreApi<SessionState>, [["zustand/persist", unknown]]>;

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  return createStore(
    persist((): SessionState => ({ session: null, signedOutRefreshToken: null }), {
      name: "dewly.session",
      storage: createJSONStorage(() => secureStorage),
      skipHydration: true,
    }),
  );
}
