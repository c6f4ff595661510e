import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { SignInResult } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { setServerReachable } from "@/lib/stores/connection";
import { useRuntime } from "../use-runtime";

interface EmailCode {
  email: string;
  code: string;
}

function useStartSession(): (result: SignInResult) => void {
  const { sessionStore, queryClient } = useRuntime();
  return ({ user, accessToken, refreshToken }) => {
    // After an earlier timeout, the blocked action would otherwise be refused as offline.
    setServerReachable(true);
    queryClient.setQueryData(queryKeys.user(user.id), user);
    sessionStore.setState({ session: { userId: user.id, accessToken, refreshToken } });
  };
}

export function useSendEmailCode(): UseMutationResult<unknown, Error, string> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (email) => readResponse(api.POST("/auth/email/start", { body: { email } })),
  });
}

export function useVerifyEmailCode(): UseMutationResult<SignInResult, Error, EmailCode> {
  const { api } = useRuntime();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: (body) => readResponse(api.POST("/auth/email/verify", { body })),
    onSuccess: startSession,
  });
}

/** The mutation's result is false when the user dismissed the system's dialog. */
export function usePasskeySignIn(): UseMutationResult<boolean, Error, void> {
  const { api, passkeys } = useRuntime();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async () => {
      const options = await readResponse(api.POST("/auth/passkey/sign-in/start"));
      const credential = await passkeys.getCredential(options);
      if (!credential) return false;
      const body = { credential };
      startSession(await readResponse(api.POST("/auth/passkey/sign-in/verify", { body })));
      return true;
    },
  });
}
