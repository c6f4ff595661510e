import { useSignOutSync } from "@/hooks/account/use-sign-out";
import { useUser } from "@/hooks/account/use-user";
import { usePurchaseSync } from "@/hooks/billing/use-purchase-sync";
import { useFollowedCreators } from "@/hooks/follows/use-follows";
import { usePushNavigation } from "@/hooks/push/use-push-navigation";
import { usePushRegistration } from "@/hooks/push/use-push-registration";
import { useSavedProducts } from "@/hooks/saves/use-saved-products";

/** The work that belongs to no screen. It renders nothing, so its updates re-render no screen. */
export function BackgroundSync(): null {
  // Loading these at sign-in makes them available offline, and avoids a second request per screen.
  useUser();
  useSavedProducts();
  useFollowedCreators();

  useSignOutSync();
  usePurchaseSync();
  usePushRegistration();
  usePushNavigation();
  return null;
}
