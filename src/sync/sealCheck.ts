import { z } from 'zod';

import type { Photo, Seal } from '@/inspection/types';
import type { Cryptography } from '@/services/types';

type PhotoHash = Pick<Photo, 'id' | 'sha256'>;

const manifestSchema = z.object({ photos: z.array(z.object({ id: z.string(), sha256: z.string() })) });
const statementSchema = z.object({ manifestHash: z.string() });

function listHashes(photos: PhotoHash[]): string {
  return photos
    .map((photo) => `${photo.id}:${photo.sha256}`)
    .sort()
    .join();
}

export function computeTextSha256(crypto: Cryptography, text: string): Promise<string> {
  return crypto.computeSha256(new TextEncoder().encode(text));
}

/** Whether the signed statement covers the manifest, and the manifest lists exactly `expectedPhotos`. */
export async function isSealConsistent(
  crypto: Cryptography,
  seal: Seal,
  expectedPhotos: PhotoHash[],
): Promise<boolean> {
  const manifestHash = await computeTextSha256(crypto, seal.manifest);
  if (manifestHash !== seal.manifestHash) return false;
  if (manifestHash !== statementSchema.parse(JSON.parse(seal.statement)).manifestHash) return false;
  return listHashes(manifestSchema.parse(JSON.parse(seal.manifest)).photos) === listHashes(expectedPhotos);
}
