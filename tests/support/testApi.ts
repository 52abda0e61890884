import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Agent } from 'node:http';
import path from 'node:path';

import axios from 'axios';

import type { FileDetail, FileSummary } from '@/api/generated/types.gen';
import type { Product } from '@/inspection/types';
import type { StoredSession, StoreReceipt } from '@/services/types';

export const API_URL = process.env.API_URL ?? '';

/** Reaches the server directly, whatever the phone's network does. */
const server = axios.create({ baseURL: API_URL, httpAgent: new Agent({ keepAlive: false }) });

const PHOTO_BYTES = readFileSync(path.join(__dirname, 'photo.jpg'));

/** Returns a valid JPEG with distinct bytes. */
export function buildJpeg(trailingByteCount = 16): Uint8Array<ArrayBuffer> {
  return new Uint8Array(Buffer.concat([PHOTO_BYTES, randomBytes(trailingByteCount)]));
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function getSignInCode(email: string): Promise<string> {
  const { data: mails } = await server.get<{ text: string }[]>('/dev/mail', { params: { to: email } });
  const code = mails[0]?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was mailed to ${email}.`);
  return code;
}

export async function createServerSession(email = createEmail()): Promise<StoredSession> {
  await server.post('/auth/code', { email });
  return (await server.post<StoredSession>('/auth/verify', { email, code: await getSignInCode(email) })).data;
}

function authorize({ token }: StoredSession) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export async function revokeServerSession(session: StoredSession): Promise<void> {
  await server.delete('/auth/session', authorize(session));
}

export async function createStoreReceipt(userId: string, product: Product): Promise<StoreReceipt> {
  return (await server.post<StoreReceipt>('/dev/store/purchases', { userId, product })).data;
}

export async function grantCredits(session: StoredSession, product: Product): Promise<void> {
  await server.post('/purchases', await createStoreReceipt(session.user.id, product), authorize(session));
}

export async function listServerFiles(session: StoredSession): Promise<FileSummary[]> {
  return (await server.get<{ files: FileSummary[] }>('/files', authorize(session))).data.files;
}

export async function getServerFile(session: StoredSession, fileId: string): Promise<FileDetail> {
  return (await server.get<FileDetail>(`/files/${fileId}`, authorize(session))).data;
}

export async function getServerPhotoBytes(session: StoredSession, fileId: string, photoId: string): Promise<Buffer> {
  const options = { ...authorize(session), responseType: 'arraybuffer' } as const;
  return Buffer.from((await server.get<ArrayBuffer>(`/files/${fileId}/photos/${photoId}`, options)).data);
}
