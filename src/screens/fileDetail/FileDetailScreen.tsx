import type { InspectionFile } from '@/inspection/types';

import { DraftDetail } from './DraftDetail';
import { SealedDetail } from './SealedDetail';
import { useFileMenu } from './useFileMenu';

export function FileDetailScreen({ file }: { file: InspectionFile }) {
  const { openMenu, deleteFile, sheets } = useFileMenu(file);
  return (
    <>
      {file.seal ? (
        <SealedDetail file={file} seal={file.seal} onOpenMenu={openMenu} />
      ) : (
        <DraftDetail file={file} onOpenMenu={openMenu} onDelete={deleteFile} />
      )}
      {sheets}
    </>
  );
}
