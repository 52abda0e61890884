import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { useServices } from '@/contexts/ServicesContext';
import { ColorSchemeProvider } from '@/contexts/ThemeContext';

import { FallbackScreen } from './FallbackScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();
  const { t } = useTranslation();

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ColorSchemeProvider>
      <FallbackScreen>
        <ErrorState title={t('common.errorTitle')} message={t('errors.crash.message')} onRetry={retry} />
      </FallbackScreen>
    </ColorSchemeProvider>
  );
}
