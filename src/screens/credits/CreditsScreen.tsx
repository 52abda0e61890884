import { useTranslation } from 'react-i18next';

import { CreditSummary } from '@/components/CreditSummary';
import { LargeTitle } from '@/components/LargeTitle';
import { ProductList } from '@/components/ProductList';
import { PurchaseFooter } from '@/components/PurchaseFooter';
import { Screen } from '@/components/Screen';
import { useCredits } from '@/hooks/useAccount';
import { usePurchase } from '@/hooks/usePurchase';
import { getAvailableCredits } from '@/inspection/status';
import { joinDetails } from '@/lang/format';
import { playHaptic } from '@/services/haptics';
import { toast } from '@/services/toast';

const CREDIT_KINDS = ['home', 'vehicle', null] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const purchase = usePurchase('home');
  const credits = getAvailableCredits(useCredits());
  const countsByKind = CREDIT_KINDS.map((kind) => {
    const count = credits.filter((credit) => credit.kind === kind).length;
    return count > 0 && t(`seal.credits.kinds.${kind ?? 'any'}`, { count });
  });

  async function buyCredit() {
    if (!(await purchase.buySelection())) return;
    playHaptic('success');
    toast.success(t('seal.credits.bought'));
  }

  return (
    <Screen header={{ navigation: 'back' }} footer={<PurchaseFooter purchase={purchase} onBuy={buyCredit} />}>
      <LargeTitle title={t('seal.credits.title')} subtitle={t('seal.credits.subtitle')} />
      <CreditSummary
        heading={t('seal.yourCredits')}
        title={t('common.credits', { count: credits.length })}
        subtitle={joinDetails(countsByKind) || t('seal.credits.none')}
        creditCount={credits.length}
      />
      <ProductList purchase={purchase} />
    </Screen>
  );
}
