import type { VisitDetails } from "./visits.ts";

interface Cost {
  amount: number;
  /** ISO 4217. */
  currency: string;
}

/** Returns one total for each currency, in the order of first appearance. */
export function sumVisitCosts(visits: readonly VisitDetails[]): Cost[] {
  const amountsByCurrency = new Map<string, number>();
  for (const { cost, currency } of visits) {
    if (cost !== null && currency !== null)
      amountsByCurrency.set(currency, (amountsByCurrency.get(currency) ?? 0) + cost);
  }
  return [...amountsByCurrency].map(([currency, amount]) => ({ amount, currency }));
}

/** Returns "€120" or "€89.50", in the device's locale. */
export function formatCost({ amount, currency }: Cost): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : undefined;
  return amount.toLocaleString(undefined, {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}
