import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { getFailureReason } from '@/inspection/AppError';
import { buildExportFileName } from '@/inspection/exportName';
import type { FailureReason } from '@/inspection/types';
import { toast } from '@/services/toast';

const MIME_TYPES = { pdf: 'application/pdf', zip: 'application/zip' } as const;

/** `pdf` is the report, and `zip` the evidence archive. */
export type ExportFormat = keyof typeof MIME_TYPES;
export type ExportAction = 'share' | 'save';

export interface ExportDownload {
  format: ExportFormat;
  receivedByteCount: number;
  /** Null until the server has answered. */
  totalByteCount: number | null;
}

/** Downloads a sealed file's report or archive, and hands it to the system's share sheet or directory picker. */
export function useFileExport(fileId: string, title: string) {
  const { t } = useTranslation();
  const { downloads, services } = useWorkspace();
  const controllerRef = useRef<AbortController>(null);
  const [download, setDownload] = useState<ExportDownload | null>(null);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function fetchExport(format: ExportFormat, signal: AbortSignal): Promise<string> {
    if (format === 'pdf') return downloads.fetchReport(fileId);
    return downloads.fetchArchive(fileId, {
      signal,
      onProgress(receivedByteCount, totalByteCount) {
        if (!signal.aborted) setDownload({ format, receivedByteCount, totalByteCount });
      },
    });
  }

  /** Stops the download, if any, and clears the last failure. */
  function cancelExport(): void {
    controllerRef.current?.abort();
    setDownload(null);
    setFailureReason(null);
  }

  async function exportFile(format: ExportFormat, action: ExportAction): Promise<void> {
    cancelExport();
    const controller = new AbortController();
    controllerRef.current = controller;
    setDownload({ format, receivedByteCount: 0, totalByteCount: null });
    try {
      const path = await fetchExport(format, controller.signal);
      if (controller.signal.aborted) return;
      setDownload(null);
      const exportedFile = { path, fileName: buildExportFileName(title, format), mimeType: MIME_TYPES[format] };
      if (action === 'share') await services.sharing.share(exportedFile);
      else if (await services.sharing.save(exportedFile)) toast.success(t('report.export.saved'));
    } catch (error) {
      if (controller.signal.aborted) return;
      setDownload(null);
      setFailureReason(getFailureReason(error));
    }
  }

  return { download, failureReason, exportFile, cancelExport };
}
