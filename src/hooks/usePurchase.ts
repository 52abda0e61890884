import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshDatabaseQueries } from '@/contexts/queryClient';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { getErrorText, getFailureReason } from '@/inspection/AppError';
import type { Product } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { toast } from '@/services/toast';

import { usePendingPurchase } from './useAccount';
import { useIsOffline } from './useSyncStatus';

export type Purchase = ReturnType<typeof usePurchase>;

/** The store's products, the user's choice among them, and the state of buying it. */
export function usePurchase(defaultProduct: Product) {
  const { t } = useTranslation();
  const { purchases, engine } = useWorkspace();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const pendingPurchase = usePendingPurchase();
  const [chosenProduct, setChosenProduct] = useState<Product | null>(null);

  // With `isOffline` in the key, the store is asked again when the connection returns.
  const productQuery = useQuery({
    queryKey: ['storeProducts', isOffline],
    queryFn: purchases.listProducts,
    placeholderData: (previousProducts) => previousProducts,
  });
  const buying = useMutation({
    mutationFn: purchases.buy,
    onError: () => playHaptic('error'),
    onSettled: () => refreshDatabaseQueries(queryClient),
  });
  const restoring = useMutation({
    mutationFn: purchases.restore,
    onSuccess: () => void toast.success(t('seal.restored')),
    onError: (error) => void toast.error(getErrorText(error)),
  });

  // Finds out whether the server is reachable, and gets the credits that another phone bought or used.
  useEffect(() => void engine.syncNow(), [engine]);

  const products = productQuery.data ?? [];
  const preferredProduct = chosenProduct ?? pendingPurchase?.product ?? defaultProduct;
  const selection = products.find(({ product }) => product === preferredProduct) ?? products[0];

  return {
    products,
    /** Undefined while the store has listed no product. */
    selection,
    isOffline,
    isLoadingProducts: productQuery.isPending,
    isStoreUnavailable: !productQuery.isPending && products.length === 0,
    isBuying: buying.isPending,
    isRestoring: restoring.isPending,
    /** The product whose payment the store has not confirmed yet. It outlasts a restart. */
    pendingProduct: buying.isPending ? null : (pendingPurchase?.product ?? null),
    failureReason: buying.error && getFailureReason(buying.error),

    selectProduct(product: Product): void {
      setChosenProduct(product);
      buying.reset();
    },

    /** Resolves to whether the credit has been granted. */
    async buySelection(): Promise<boolean> {
      if (!selection) return false;
      return (await buying.mutateAsync(selection.product).catch(() => null)) === 'paid';
    },

    restorePurchases: () => restoring.mutate(),
    reloadProducts(): void {
      void engine.syncNow();
      void productQuery.refetch();
    },
  };
}
