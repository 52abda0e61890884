import { useState } from 'react';

import type { InspectionFile } from '@/inspection/types';

import { AcknowledgementFlow, type Signer } from './AcknowledgementFlow';
import { AcknowledgementList } from './AcknowledgementList';

/** The flow's steps are states of one route, so that no navigation leads the other party out of it. */
export function AcknowledgeScreen({ file }: { file: InspectionFile }) {
  const [signer, setSigner] = useState<Signer | null>(null);
  if (signer) return <AcknowledgementFlow file={file} signer={signer} onExit={() => setSigner(null)} />;
  return <AcknowledgementList file={file} onStart={setSigner} />;
}
