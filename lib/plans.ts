import type { Plan } from "@/services/billing";

const MONTHS_PER_YEAR = 12;

export function getMonthlyPrice(plan: Plan): number {
  return plan.id === "annual" ? plan.price / MONTHS_PER_YEAR : plan.price;
}

/** Returns how much less `plan` costs per month than the most expensive of `plans`, rounded down. */
export function getSavingsPercent(plan: Plan, plans: Plan[]): number {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor(100 * (1 - getMonthlyPrice(plan) / highestMonthlyPrice));
}
