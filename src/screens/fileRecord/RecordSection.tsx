import type { InspectionFile } from '@/inspection/types';

import { DraftRecord } from './DraftRecord';
import { SealedRecord } from './SealedRecord';

/** File detail's links to the written record and to the files before and after this one. */
export function RecordSection({ file }: { file: InspectionFile }) {
  return file.seal ? <SealedRecord file={file} /> : <DraftRecord file={file} />;
}
