import { useMutation } from "@tanstack/react-query";
import { hasErrorCode } from "@/lib/api/errors";
import { checkOnlineOrShowToast } from "@/lib/write-feedback";
import type { PlanId, Purchase } from "@/services/billing";
import { useRuntime } from "../use-runtime";
import { useGrantPurchase } from "./use-grant-purchase";

export type CheckoutOutcome =
  | "granted"
  | "cancelled"
  | "pending"
  | "purchase_failed"
  | "restore_failed"
  | "nothing_to_restore"
  | "refused"
  | "already_used"
  | "unconfirmed";

type CheckoutRequest = { type: "purchase"; planId: PlanId; userId: string } | { type: "restore" };

interface Checkout {
  startCheckout: (request: CheckoutRequest) => void;
  pendingType: CheckoutRequest["type"] | undefined;
  outcome: CheckoutOutcome | undefined;
}

function toFailureOutcome(grantError: unknown): CheckoutOutcome {
  if (hasErrorCode(grantError, "receipt_already_used")) return "already_used";
  if (hasErrorCode(grantError, "receipt_invalid", "subscription_inactive")) return "refused";
  return "unconfirmed";
}

export function useCheckout(): Checkout {
  const { billing } = useRuntime();
  const grantPurchase = useGrantPurchase();

  function verifyPurchase(purchase: Purchase): Promise<CheckoutOutcome> {
    return grantPurchase(purchase).then(() => "granted", toFailureOutcome);
  }

  async function purchasePlan(planId: PlanId, userId: string): Promise<CheckoutOutcome> {
    const result = await billing.purchase(planId, userId).catch(() => null);
    if (!result) return "purchase_failed";
    return result.status === "purchased" ? verifyPurchase(result.purchase) : result.status;
  }

  async function restorePurchases(): Promise<CheckoutOutcome> {
    const purchases = await billing.restore().catch(() => null);
    if (!purchases) return "restore_failed";
    const outcomes = await Promise.all(purchases.map(verifyPurchase));
    if (outcomes.includes("granted")) return "granted";
    return outcomes[0] ?? "nothing_to_restore";
  }

  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: (request: CheckoutRequest) =>
      request.type === "purchase"
        ? purchasePlan(request.planId, request.userId)
        : restorePurchases(),
  });

  return {
    startCheckout: (request) => {
      if (!isPending && checkOnlineOrShowToast("upgrade")) mutate(request);
    },
    pendingType: isPending ? variables.type : undefined,
    outcome: data,
  };
}
