import { EditableFileLoader } from '@/components/EditableFileLoader';

import { Rooms } from './Rooms';

export function RoomsScreen({ fileId }: { fileId: string }) {
  return <EditableFileLoader fileId={fileId}>{(file) => <Rooms file={file} />}</EditableFileLoader>;
}
