import { EditableFileLoader } from '@/components/EditableFileLoader';
import { DarkThemeProvider } from '@/contexts/ThemeContext';

import { FileCapture, type CaptureParams } from './FileCapture';

export function CaptureScreen({ fileId, ...params }: CaptureParams & { fileId: string }) {
  return (
    <DarkThemeProvider>
      <EditableFileLoader fileId={fileId}>{(file) => <FileCapture file={file} {...params} />}</EditableFileLoader>
    </DarkThemeProvider>
  );
}
