import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FileDetail, FileSummary } from '@/api/generated/types.gen';
import type { Product } from '@/inspection/types';
import type { StoredSession, StoreReceipt } from '@/services/types';

import { createStandInApi } from '../../dev/server/standInApi';

export { createEmail } from '../../dev/server/standInApi';

export const API_URL = process.env.API_URL ?? '';

/** Reaches the shared server directly, whatever the phone's network does. */
export const standInApi = createStandInApi(API_URL);
export const { createAccountClient, getSignInCode } = standInApi;

const PHOTO_BYTES = readFileSync(path.join(__dirname, 'photo.jpg'));

/** Returns a valid JPEG with distinct bytes. */
export function buildJpeg(trailingByteCount = 16): Uint8Array<ArrayBuffer> {
  return new Uint8Array(Buffer.concat([PHOTO_BYTES, randomBytes(trailingByteCount)]));
}

export async function createServerSession(email?: string): Promise<StoredSession> {
  const { token, user } = await standInApi.signIn(email);
  return { token, user };
}

export async function revokeServerSession(session: StoredSession): Promise<void> {
  await createAccountClient(session).delete('/auth/session');
}

export async function createStoreReceipt(userId: string, product: Product): Promise<StoreReceipt> {
  return (await standInApi.client.post<StoreReceipt>('/dev/store/purchases', { userId, product })).data;
}

export async function grantCredits(session: StoredSession, product: Product): Promise<void> {
  await createAccountClient(session).post('/purchases', await createStoreReceipt(session.user.id, product));
}

export async function listServerFiles(session: StoredSession): Promise<FileSummary[]> {
  return (await createAccountClient(session).get<{ files: FileSummary[] }>('/files')).data.files;
}

export async function getServerFile(session: StoredSession, fileId: string): Promise<FileDetail> {
  return (await createAccountClient(session).get<FileDetail>(`/files/${fileId}`)).data;
}

export async function getServerPhotoBytes(session: StoredSession, fileId: string, photoId: string): Promise<Buffer> {
  const client = createAccountClient(session);
  const { data } = await client.get<ArrayBuffer>(`/files/${fileId}/photos/${photoId}`, { responseType: 'arraybuffer' });
  return Buffer.from(data);
}
