import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isEditable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';
import { returnToFile } from '@/services/navigation';

import { EmptyState } from './EmptyState';
import { FileLoader } from './FileLoader';
import { Screen } from './Screen';

function LockedFileScreen({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const leaveScreen = () => returnToFile(file.id);
  return (
    <Screen header={{ navigation: 'close', onNavigate: leaveScreen }}>
      <EmptyState
        icon="lock-closed-outline"
        title={t(file.status === 'sealed' ? 'capture.locked.sealed' : 'capture.locked.sealing')}
        message={t('capture.locked.message')}
        action={{ label: t('capture.backToFile'), onPress: leaveScreen }}
      />
    </Screen>
  );
}

interface EditableFileLoaderProps {
  fileId: string;
  children(file: InspectionFile): ReactNode;
}

/** A `FileLoader` for a screen that only edits. It leads out once the file is sealed, on any phone. */
export function EditableFileLoader({ fileId, children }: EditableFileLoaderProps) {
  return (
    <FileLoader fileId={fileId}>
      {(file) => (isEditable(file) ? children(file) : <LockedFileScreen file={file} />)}
    </FileLoader>
  );
}
