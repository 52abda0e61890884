import { groupCreditsByPurchase } from './creditGroups';
import type { Credit } from './types';

function buildCredit(fields: Partial<Credit>): Credit {
  return {
    id: 'credit-1',
    kind: 'home',
    source: 'single',
    state: 'available',
    purchaseId: 'purchase-1',
    consumedByFileId: null,
    createdAt: '2026-01-12T09:00:00.000Z',
    ...fields,
  };
}

it('counts the remaining credits of a partly used pack', () => {
  const credits = [
    buildCredit({ source: 'pack3', kind: null }),
    buildCredit({ source: 'pack3', kind: null }),
    buildCredit({ source: 'pack3', kind: 'vehicle', state: 'consumed' }),
  ];

  expect(groupCreditsByPurchase(credits)).toMatchObject([{ product: 'pack3', availableCount: 2 }]);
});

it('marks a refunded purchase', () => {
  expect(groupCreditsByPurchase([buildCredit({ state: 'refunded' })])).toMatchObject([{ isRefunded: true }]);
});

it('sorts purchases with available credits first, then by descending date', () => {
  const groups = groupCreditsByPurchase([
    buildCredit({ purchaseId: 'old-used', state: 'consumed', createdAt: '2026-02-01T00:00:00.000Z' }),
    buildCredit({ purchaseId: 'new-used', state: 'consumed', createdAt: '2026-03-01T00:00:00.000Z' }),
    buildCredit({ purchaseId: 'available', createdAt: '2026-01-01T00:00:00.000Z' }),
  ]);

  expect(groups.map((group) => group.purchaseId)).toEqual(['available', 'new-used', 'old-used']);
});
