import type { InspectionFile } from '@/inspection/types';

import { SealForm } from './SealForm';
import { SealSuccess } from './SealSuccess';

export function SealScreen({ file }: { file: InspectionFile }) {
  return file.seal ? <SealSuccess file={file} seal={file.seal} /> : <SealForm file={file} />;
}
