import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Creator, Passkey, ProductPreview } from "./api/generated";

/**
 * An action that needs an account or Pro. It travels as a parameter of Sign-in and Paywall, so
 * dismissing either screen discards it.
 */
export type BlockedAction =
  | { type: "save"; product: ProductPreview }
  | { type: "follow"; creator: Creator }
  | { type: "upgrade" };

export type TabParamList = {
  Trending: undefined;
  Search: undefined;
  Saved: undefined;
  Following: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Product: { id: string };
  Mentions: { productId: string };
  Video: { id: string; productId?: string; startSec?: number };
  Creator: { id: string };
  Passkeys: undefined;
  About: undefined;
  SignIn: { action?: BlockedAction; hasSessionExpired?: boolean };
  Paywall: { action: BlockedAction };
  Sort: undefined;
  LoveScore: { productId: string };
  ReportMention: { mentionId: string; productName: string };
  PushPrompt: { reason: "save" | "follow" };
  RemovePasskey: Pick<Passkey, "id" | "name">;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** Unlike a screen's `navigation`, this still works after the screen that started an action is gone. */
export const rootNavigation = createNavigationContainerRef<StackParamList>();

export function openTab(screen: keyof TabParamList): void {
  rootNavigation.navigate("Tabs", { screen }, { pop: true });
}

/** Opens a screen directly above the tabs. On iOS, a screen pushed above a modal is a modal too. */
export function openExternalTarget(screen: "Product" | "Video", id: string): void {
  rootNavigation.dispatch(StackActions.popTo("Tabs"));
  rootNavigation.dispatch(StackActions.push(screen, { id }));
}
