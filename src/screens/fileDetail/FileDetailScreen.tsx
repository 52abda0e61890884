import type { InspectionFile } from '@/inspection/types';

import { DraftDetail } from './DraftDetail';
import { SealedDetail } from './SealedDetail';
import { useFileMenu } from './useFileMenu';

export function FileDetailScreen({ file }: { file: InspectionFile }) {
  const { menu, deleteFile, exportSheet } = useFileMenu(file);
  return (
    <>
      {file.seal ? (
        <SealedDetail file={file} seal={file.seal} menu={menu} />
      ) : (
        <DraftDetail file={file} menu={menu} onDelete={deleteFile} />
      )}
      {exportSheet}
    </>
  );
}
