import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { PressHandler } from '@/components/Touchable';
import { usePdfPicker } from '@/hooks/usePdfPicker';

import type { Verdict } from './useVerdict';

type Action = 'checkPdf' | 'checkReportPdf' | 'checkAnotherPdf' | 'scan' | 'scanAgain' | 'scanAnother' | 'retry';

const ACTIONS_BY_VERDICT: Record<Verdict, { primary?: Action; secondary?: Action }> = {
  genuineLink: { primary: 'checkReportPdf' },
  validReport: { secondary: 'scanAnother' },
  otherSeal: { primary: 'checkAnotherPdf' },
  unknownReport: { primary: 'checkAnotherPdf' },
  revokedKey: { secondary: 'scanAnother' },
  invalidSeal: { primary: 'scanAgain' },
  notACode: { primary: 'scanAgain', secondary: 'checkPdf' },
  noInput: { primary: 'checkPdf', secondary: 'scan' },
  offline: { primary: 'retry' },
  serverError: { primary: 'retry' },
};

interface VerdictActionsProps {
  verdict: Verdict;
  onRetry: PressHandler;
  onScan: PressHandler;
}

export function VerdictActions({ verdict, onRetry, onScan }: VerdictActionsProps) {
  const { t } = useTranslation();
  const { pickPdf, isPicking } = usePdfPicker((pdfId) => router.setParams({ pdfId }));
  const { primary, secondary } = ACTIONS_BY_VERDICT[verdict];

  function renderButton(action: Action, variant: 'primary' | 'secondary' | 'text') {
    switch (action) {
      case 'retry':
        return <Button variant={variant} label={t('common.retry')} onPress={onRetry} />;
      case 'scan':
      case 'scanAgain':
      case 'scanAnother':
        return <Button variant={variant} label={t(`verify.${action}`)} isDisabled={isPicking} onPress={onScan} />;
      default:
        return <Button variant={variant} label={t(`verify.${action}`)} isLoading={isPicking} onPress={pickPdf} />;
    }
  }

  return (
    <>
      {primary && renderButton(primary, 'primary')}
      {secondary && renderButton(secondary, primary ? 'text' : 'secondary')}
    </>
  );
}
