import { getAvailableCredits } from './status';
import type { Credit, Product } from './types';

/** The credits of one purchase. */
export interface CreditGroup {
  purchaseId: string;
  product: Product;
  createdAt: string;
  availableCount: number;
  isRefunded: boolean;
}

/** Returns the purchases that have credits left, then the others, each newest first. */
export function groupCreditsByPurchase(credits: Credit[]): CreditGroup[] {
  const lastCredits = new Map(credits.map((credit) => [credit.purchaseId, credit]));
  const groups = [...lastCredits.values()].map(({ purchaseId, source, kind, createdAt }): CreditGroup => {
    const purchaseCredits = credits.filter((credit) => credit.purchaseId === purchaseId);
    return {
      purchaseId,
      product: source === 'pack3' || kind === null ? 'pack3' : kind,
      createdAt,
      availableCount: getAvailableCredits(purchaseCredits).length,
      isRefunded: purchaseCredits.some((credit) => credit.state === 'refunded'),
    };
  });
  return groups.sort(
    (first, second) =>
      Math.sign(second.availableCount) - Math.sign(first.availableCount) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
