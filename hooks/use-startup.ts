import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Fraunces_500Medium } from "@expo-google-fonts/fraunces/500Medium";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { startConnectionMonitor } from "@/lib/query/connection-monitor";
import type { Runtime } from "@/lib/runtime";

const FONTS = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_600SemiBold,
  DMSans_700Bold,
  Fraunces_500Medium,
  Fraunces_600SemiBold,
};

/** Loads the fonts and the stored session. Returns true once the first screen can render. */
export function useStartup({ api, sessionStore }: Runtime): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => startConnectionMonitor(api), [api]);

  useEffect(() => {
    async function restoreSession(): Promise<void> {
      await sessionStore.persist.rehydrate();
      setIsSessionRestored(true);
    }
    void restoreSession();
  }, [sessionStore]);

  return isSessionRestored && (areFontsLoaded || fontError !== null);
}
