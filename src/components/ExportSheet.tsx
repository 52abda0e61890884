import { useTranslation } from 'react-i18next';

import { useFile } from '@/hooks/useFile';
import { useFileExport } from '@/hooks/useFileExport';
import { useReportByteCount } from '@/hooks/useReportByteCount';
import { getFailureText } from '@/inspection/AppError';
import { formatByteCount } from '@/lang/format';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { ExportRow } from './ExportRow';
import { ListGroup } from './ListGroup';
import { Notice } from './Notice';

interface ExportSheetProps {
  /** The id of a sealed file. */
  fileId: string;
  title: string;
  isOpen: boolean;
  onClose(): void;
}

/** Stays open after an export, so that the user can export the other format too. */
export function ExportSheet({ fileId, title, isOpen, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const { download, failureReason, exportFile, cancelExport } = useFileExport(fileId, title);
  const photos = useFile(fileId).data?.photos ?? [];
  const reportByteCount = useReportByteCount(fileId, isOpen);
  // The archive holds the report too.
  const size = formatByteCount(photos.reduce((byteCount, photo) => byteCount + photo.sizeBytes, reportByteCount ?? 0));
  const reportDescription = [t('report.export.pdf.description'), reportByteCount && formatByteCount(reportByteCount)];
  const rowProps = { download, onExport: exportFile, onCancel: cancelExport };

  function closeSheet() {
    cancelExport();
    onClose();
  }

  return (
    <BottomSheet title={t('common.share')} subtitle={title} isOpen={isOpen} onClose={closeSheet}>
      {failureReason && (
        <Notice tone="error" title={t('report.export.failed')} message={getFailureText(failureReason)} />
      )}
      <ListGroup>
        <ExportRow format="pdf" description={reportDescription.filter(Boolean).join(' ')} {...rowProps} />
        <ExportRow format="zip" description={t('report.export.zip.description', { size })} {...rowProps} />
      </ListGroup>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('report.export.privacy')}
      </AppText>
    </BottomSheet>
  );
}
