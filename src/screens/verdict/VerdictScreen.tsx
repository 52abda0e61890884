import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useClosePublicScreen } from '@/hooks/useClosePublicScreen';

import { ArchiveHelp } from './ArchiveHelp';
import { CheckList } from './CheckList';
import { Footnote } from './Footnote';
import { SealFacts } from './SealFacts';
import { useVerdict, type VerdictInput } from './useVerdict';
import { VerdictActions } from './VerdictActions';
import { VerdictHeader } from './VerdictHeader';

export function VerdictScreen(input: VerdictInput) {
  const { t } = useTranslation();
  const { verdict, seal, checkedAtMs, retry } = useVerdict(input);
  const closeScreen = useClosePublicScreen();
  // When a link launches the app, this is the stack's first screen, which iOS never presents as a sheet.
  const [isPageSheet] = useState(() => Platform.OS === 'ios' && router.canGoBack());
  const openScanner = input.isFromScanner ? closeScreen : () => router.dismissTo('/scan');

  return (
    <Screen
      statusBarStyle={isPageSheet ? 'light' : undefined}
      header={{ navigation: 'close', onNavigate: closeScreen }}
      footer={verdict && <VerdictActions verdict={verdict} onRetry={retry} onScan={openScanner} />}
      contentStyle={(verdict === 'offline' || verdict === 'serverError') && styles.centered}
    >
      {verdict ? (
        <>
          <VerdictHeader key={verdict} verdict={verdict} />
          {seal && <SealFacts seal={seal} checkedAtMs={checkedAtMs} />}
          <CheckList verdict={verdict} />
          {(verdict === 'genuineLink' || verdict === 'validReport') && <Footnote text={t('verify.limits')} />}
          {(verdict === 'unknownReport' || verdict === 'noInput') && <ArchiveHelp />}
        </>
      ) : (
        <LoadingState message={t('verify.checking')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
