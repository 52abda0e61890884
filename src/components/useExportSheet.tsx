import { useCallback, useState, type ReactNode } from 'react';

import type { FileFields } from '@/inspection/types';

import { ExportSheet } from './ExportSheet';

type ExportTarget = Pick<FileFields, 'id' | 'title'>;

/** One `ExportSheet` for a list of files. The caller must render `sheet`. */
export function useExportSheet(): { openExportSheet(file: ExportTarget): void; sheet: ReactNode } {
  // The file outlasts `isOpen`, so that the sheet keeps its content while it closes.
  const [file, setFile] = useState<ExportTarget | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const openExportSheet = useCallback((selectedFile: ExportTarget) => {
    setFile(selectedFile);
    setIsOpen(true);
  }, []);

  return {
    openExportSheet,
    sheet: file && (
      <ExportSheet key={file.id} fileId={file.id} title={file.title} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    ),
  };
}
