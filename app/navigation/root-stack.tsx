import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useUserId } from "@/hooks/account/use-user-id";
import type { StackParamList } from "@/lib/navigation";
import { AboutScreen } from "../screens/about-screen";
import { CreatorScreen } from "../screens/creator-screen";
import { DeleteAccountSheet } from "../screens/delete-account-sheet";
import { LoveScoreSheet } from "../screens/love-score-sheet";
import { MentionsScreen } from "../screens/mentions-screen";
import { PasskeysScreen } from "../screens/passkeys-screen";
import { PaywallScreen } from "../screens/paywall-screen";
import { ProductScreen } from "../screens/product-screen";
import { PushPromptSheet } from "../screens/push-prompt-sheet";
import { RemovePasskeySheet } from "../screens/remove-passkey-sheet";
import { ReportMentionSheet } from "../screens/report-mention-sheet";
import { SignInScreen } from "../screens/sign-in-screen";
import { SortSheet } from "../screens/sort-sheet";
import { VideoScreen } from "../screens/video-screen";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackParamList>();

export function RootStack(): ReactElement {
  // A screen that needs an account closes by itself when the session ends.
  const isSignedIn = useUserId() !== undefined;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {/* Swiping back starts at the edge only, because the gallery and the chart take drags. */}
      <Stack.Screen
        name="Product"
        component={ProductScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Mentions" component={MentionsScreen} />
      <Stack.Screen
        name="Video"
        component={VideoScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Creator" component={CreatorScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {isSignedIn && <Stack.Screen name="Passkeys" component={PasskeysScreen} />}

      {/* An iOS modal starts below the status bar, so it measures its own safe area. */}
      <Stack.Group
        screenOptions={{ presentation: "modal" }}
        screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
      >
        <Stack.Screen name="SignIn" component={SignInScreen} />
        {isSignedIn && <Stack.Screen name="Paywall" component={PaywallScreen} />}
      </Stack.Group>

      <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
        <Stack.Screen name="Sort" component={SortSheet} />
        <Stack.Screen name="LoveScore" component={LoveScoreSheet} />
        <Stack.Screen name="ReportMention" component={ReportMentionSheet} />
        <Stack.Screen name="PushPrompt" component={PushPromptSheet} />
        {isSignedIn && <Stack.Screen name="RemovePasskey" component={RemovePasskeySheet} />}
        {isSignedIn && <Stack.Screen name="DeleteAccount" component={DeleteAccountSheet} />}
      </Stack.Group>
    </Stack.Navigator>
  );
}
