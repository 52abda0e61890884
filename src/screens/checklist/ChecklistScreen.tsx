import { EditableFileLoader } from '@/components/EditableFileLoader';

import { Checklist } from './Checklist';

export function ChecklistScreen({ fileId }: { fileId: string }) {
  return <EditableFileLoader fileId={fileId}>{(file) => <Checklist file={file} />}</EditableFileLoader>;
}
