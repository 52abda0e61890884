import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import type { Purchase } from '@/hooks/usePurchase';
import type { FileType, Product } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import type { StoreProduct } from '@/services/types';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { LoadingState } from './LoadingState';
import { SectionHeader } from './SectionHeader';
import { StateIcon } from './StateIcon';

interface ProductListProps {
  purchase: Purchase;
  /** The type of the file to seal, if there is one. */
  fileType?: FileType;
}

/** The store's products at its prices, and "Restore purchases" at the bottom of the free space. */
export function ProductList({ purchase, fileType }: ProductListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selection, isBuying, isRestoring } = purchase;
  // The product that seals this file comes first, so that it is in view on a short screen.
  const products = [
    ...purchase.products.filter(({ product }) => product === fileType),
    ...purchase.products.filter(({ product }) => product !== fileType),
  ];

  function describeProduct({ product, displayUnitPrice }: StoreProduct): string {
    if (displayUnitPrice) return t('seal.products.pack3.unitPrice', { price: displayUnitPrice });
    if (!fileType || product === 'pack3') return t(`seal.products.${product}.description`);
    return product === fileType ? t('seal.sealsThisFile') : t(`seal.products.${product}.otherType`);
  }

  function selectProduct(product: Product) {
    playHaptic('selection');
    purchase.selectProduct(product);
  }

  return (
    <View style={styles.container}>
      {!purchase.isStoreUnavailable && <SectionHeader title={t('seal.buyCredit')} detail={t('seal.oneTime')} />}
      {purchase.isLoadingProducts && <LoadingState message={t('seal.loadingPrices')} />}
      {products.length > 0 && (
        <View role="radiogroup" aria-label={t('seal.buyCredit')} style={styles.options}>
          {products.map((storeProduct) => {
            const { product, displayPrice } = storeProduct;
            const isSelected = product === selection?.product;
            const title = t(`seal.products.${product}.title`);
            const description = describeProduct(storeProduct);
            return (
              <ListRow
                key={product}
                role="radio"
                aria-checked={isSelected}
                aria-label={t('seal.productLabel', { title, description, price: displayPrice })}
                title={title}
                subtitle={description}
                leading={<StateIcon state={isSelected ? 'selected' : 'todo'} />}
                trailing={<AppText variant="headline">{displayPrice}</AppText>}
                isDisabled={isBuying}
                onPress={() => selectProduct(product)}
                style={[styles.option, isSelected && styles.selectedOption]}
              />
            );
          })}
        </View>
      )}
      <View style={styles.restore}>
        <Button
          variant="text"
          label={t('seal.restore')}
          isLoading={isRestoring}
          isDisabled={purchase.isOffline || isBuying}
          onPress={purchase.restorePurchases}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  options: { gap: spacing.sm },
  option: {
    minHeight: 64,
    paddingHorizontal: spacing.lg - sizes.focusRing,
    borderWidth: sizes.focusRing,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.textPrimary, backgroundColor: colors.background },
  restore: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.xs },
}));
