import { serializeContent } from '@/inspection/content';
import type { Acknowledgement, InspectionFile } from '@/inspection/types';
import type { Cryptography } from '@/services/types';

import { computeTextSha256 } from './sealCheck';

export function computeContentHash(crypto: Cryptography, file: InspectionFile): Promise<string> {
  return computeTextSha256(crypto, serializeContent(file));
}

/** Returns the acknowledgements that were given for other content, which happens when another phone edits the file. */
export async function findOutdatedAcknowledgements(
  crypto: Cryptography,
  file: InspectionFile,
): Promise<Acknowledgement[]> {
  if (file.acknowledgements.length === 0) return [];
  const contentHash = await computeContentHash(crypto, file);
  return file.acknowledgements.filter((acknowledgement) => acknowledgement.contentHash !== contentHash);
}
