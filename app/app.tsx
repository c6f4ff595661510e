import "@/global.css";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStartup } from "@/hooks/use-startup";
import { i18n } from "@/lib/i18n";
import { createRuntime, RuntimeContext } from "@/lib/runtime";
import type { Services } from "@/services/services";
import { Navigation } from "./navigation/navigation";
import { CrashScreen } from "./screens/crash-screen";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  const isReady = useStartup(runtime);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <PersistQueryClientProvider
          client={runtime.queryClient}
          persistOptions={runtime.persistOptions}
          // Restored data is refetched however recent it is, which also detects a server that is down.
          onSuccess={() => void runtime.queryClient.invalidateQueries()}
        >
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                {/* Cached data may be what caused the crash. */}
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onReset={() => runtime.queryClient.clear()}
                >
                  {isReady && <Navigation />}
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
