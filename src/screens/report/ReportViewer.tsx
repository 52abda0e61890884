import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useExportSheet } from '@/components/useExportSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useFileExport } from '@/hooks/useFileExport';
import { getFailureText } from '@/inspection/AppError';
import type { InspectionFile } from '@/inspection/types';
import { toast } from '@/services/toast';
import { spacing } from '@/theme';

export function ReportViewer({ file, path }: { file: InspectionFile; path: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = useServices();
  const { exportFile, failureReason } = useFileExport(file.id, file.title);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { openExportSheet, sheet: exportSheet } = useExportSheet();
  const subtitle = pageCount === null ? t('report.export.pdf.title') : t('report.pageCount', { count: pageCount });

  useEffect(() => {
    if (failureReason) toast.error(getFailureText(failureReason));
  }, [failureReason]);

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common.save')}
        onPress={() => exportFile('pdf', 'save')}
        style={styles.action}
      />
      <Button
        icon="share-outline"
        label={t('common.share')}
        onPress={() => openExportSheet(file)}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen
      layout={hasFailed ? 'scroll' : 'fill'}
      header={{ navigation: 'close', title: file.title, subtitle }}
      footer={footer}
    >
      {hasFailed ? (
        <ErrorState
          title={t('report.unreadable.title')}
          message={t('report.unreadable.message')}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <View style={[styles.pages, { backgroundColor: colors.surfaceStrong }]}>
          <PdfView
            path={path}
            backgroundColor={colors.surfaceStrong}
            onLoad={setPageCount}
            onError={() => setHasFailed(true)}
          />
          {pageCount === null && (
            <View style={StyleSheet.absoluteFill}>
              <LoadingState />
            </View>
          )}
        </View>
      )}
      {exportSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, flexBasis: 130, paddingHorizontal: spacing.md },
});
