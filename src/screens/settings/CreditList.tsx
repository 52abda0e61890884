import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SealMark } from '@/components/SealMark';
import { useCredits, usePendingPurchase } from '@/hooks/useAccount';
import { groupCreditsByPurchase, type CreditGroup } from '@/inspection/creditGroups';
import { getAvailableCredits } from '@/inspection/status';
import { formatDate } from '@/lang/format';

const COLLAPSED_ROW_COUNT = 4;

export function CreditList() {
  const { t } = useTranslation();
  const credits = useCredits();
  const pendingPurchase = usePendingPurchase();
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = groupCreditsByPurchase(credits);
  const shownGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <ListGroup
      title={t('seal.credits.title')}
      detail={t('seal.checks.available', { count: getAvailableCredits(credits).length })}
    >
      {pendingPurchase && (
        <ListRow icon="time-outline" title={t('settings.credits.pendingPurchase')} value={t('seal.processing')} />
      )}
      {shownGroups.map((group) => (
        <CreditRow key={group.purchaseId} {...group} />
      ))}
      {shownGroups.length < groups.length && (
        <ListRow
          icon="chevron-down"
          title={t('settings.credits.showAll')}
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ListRow icon="add" title={t('settings.credits.buy')} onPress={() => router.navigate('/credits')} />
    </ListGroup>
  );
}

function CreditRow({ product, createdAt, availableCount, isRefunded }: CreditGroup) {
  const { t } = useTranslation();
  const isAvailable = availableCount > 0;
  const color = isAvailable ? 'textPrimary' : 'textSecondary';
  return (
    <ListRow
      leading={<SealMark size={22} color={color} ridgeColor="surface" />}
      color={color}
      title={
        isAvailable && product === 'pack3'
          ? t('settings.credits.availablePack')
          : t(`settings.credits.products.${product}`, { date: formatDate(createdAt) })
      }
      value={
        isAvailable
          ? t('settings.credits.remainingCount', { count: availableCount })
          : t(isRefunded ? 'settings.credits.refunded' : 'settings.credits.used')
      }
    />
  );
}
