import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';

import { FallbackScreen } from './FallbackScreen';

export function StartFailedScreen({ onRetry }: { onRetry: () => Promise<void> }) {
  const { t } = useTranslation();
  return (
    <FallbackScreen>
      <ErrorState icon="lock-closed-outline" message={t('errors.startFailed')} onRetry={onRetry} />
    </FallbackScreen>
  );
}
