import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { hasErrorCode } from "@/lib/api/errors";
import { readResponse } from "@/lib/api/read-response";
import { i18n } from "@/lib/i18n";
import { showToast } from "@/lib/stores/toast";
import { useRuntime } from "../use-runtime";

/** Returns a function that signs out on the device at once, also offline. */
export function useSignOut(): () => void {
  const { sessionStore } = useRuntime();
  return () => {
    const signedOutRefreshToken = sessionStore.getState().session?.refreshToken ?? null;
    sessionStore.setState({ session: null, signedOutRefreshToken });
    showToast({ icon: "log-out", message: i18n.t("settings.signedOut") });
  };
}

/** Reports a sign-out to the server as soon as it is reachable, which stops this device's pushes. */
export function useSignOutSync(): void {
  const { api, sessionStore } = useRuntime();
  const signedOutRefreshToken = useStore(sessionStore, (state) => state.signedOutRefreshToken);
  const { mutate } = useMutation({
    networkMode: "online",
    retry: (_failureCount, error) => !hasErrorCode(error, "unauthorized", "invalid_request"),
    mutationFn: (refreshToken: string) =>
      readResponse(api.POST("/auth/sign-out", { body: { refreshToken } })),
    onSettled: () => sessionStore.setState({ signedOutRefreshToken: null }),
  });

  useEffect(() => {
    if (signedOutRefreshToken) mutate(signedOutRefreshToken);
  }, [signedOutRefreshToken, mutate]);
}
