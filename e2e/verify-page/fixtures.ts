import { execFileSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import type { Seal } from '@/api/generated/types.gen';

import { PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { createStandInApi, type StandInApi, type TestAccount } from '../../dev/server/standInApi';
import { expect, test as base } from '../support/fixtures';

export const TITLE = 'Flat 3B <img src=x> move-in';
export const WALL_PHOTO_PATH = 'photos/002-living-room-walls.jpg';
const DEVICE_TIME = '2027-01-08T16:52:10.000+01:00';

export interface Evidence {
  account: TestAccount;
  seal: Seal;
  link: string;
  report: Buffer;
  archive: Buffer;
}

export function readScene(name: string): Buffer {
  return readFileSync(path.join(ROOT_DIRECTORY, 'dev/scenes', `${name}.jpg`));
}

export function buildLink(serverUrl: string, statement: string, signature: string): string {
  const parts = [Buffer.from(statement), Buffer.from(signature, 'base64')];
  return `${serverUrl}/verify#${parts.map((part) => part.toString('base64url')).join('.')}`;
}

/** Seals a file of two photos in a new account, and downloads its report and archive. */
export async function createEvidence(api: StandInApi): Promise<Evidence> {
  const account = await api.signIn();
  const { client } = account;
  const reading = { value: '4821.6', unit: 'kWh', serialNumber: null };
  const entries = [
    { scene: 'electricity-meter', zone: 'Meters', label: 'Electricity meter', reading },
    { scene: 'living-room-wall-scuff', zone: 'Living room', label: 'Walls', condition: 'damaged', note: 'Dark scuff.' },
  ].map(({ scene, ...fields }, order) => ({
    photoId: randomUUID(),
    photo: readScene(scene),
    item: { id: randomUUID(), order, state: 'todo', isExtra: false, ...fields },
  }));

  const file = { id: randomUUID(), type: 'home', context: 'move_in', title: TITLE, locationEnabled: false };
  await client.post('/files', { ...file, createdAt: DEVICE_TIME, items: entries.map(({ item }) => item) });
  for (const { photoId, photo, item } of entries) {
    const sha256 = createHash('sha256').update(photo).digest('hex');
    const headers = {
      'Content-Type': 'image/jpeg',
      'X-Sha256': sha256,
      'X-Item-Id': item.id,
      'X-Captured-At': DEVICE_TIME,
    };
    await client.put(`/files/${file.id}/photos/${photoId}`, photo, { headers });
  }
  const order = await client.post('/dev/store/purchases', { userId: account.user.id, product: 'home' });
  await client.post('/purchases', order.data);
  const photoIds = entries.map(({ photoId }) => photoId);
  const { data: seal } = await client.post<Seal>(`/files/${file.id}/seal`, { photoIds });
  await api.runMaintenance();

  const downloadBytes = async (name: string) =>
    (await client.get<Buffer>(`/files/${file.id}/${name}`, { responseType: 'arraybuffer' })).data;
  const link = buildLink(api.url, seal.statement, seal.signature);
  return { account, seal, link, report: await downloadBytes('pdf'), archive: await downloadBytes('archive') };
}

/** An archive on disk, to be edited and zipped again. */
export class UnpackedArchive {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'handseal-archive-'));
  private readonly zipPath = `${this.directory}.zip`;

  constructor(archive: Buffer) {
    writeFileSync(this.zipPath, archive);
    this.runZipfile('--extract', this.zipPath, this.directory);
  }

  readEntry(name: string): Buffer {
    return readFileSync(path.join(this.directory, name));
  }

  writeEntry(name: string, content: Buffer | string): void {
    writeFileSync(path.join(this.directory, name), content);
  }

  removeEntry(name: string): void {
    rmSync(path.join(this.directory, name));
  }

  /** Returns a compressed ZIP file, with a second entry for each of `duplicateNames`. */
  packEntries(...duplicateNames: string[]): Buffer {
    this.runZipfile('--create', this.zipPath, ...readdirSync(this.directory), ...duplicateNames);
    return readFileSync(this.zipPath);
  }

  deleteFiles(): void {
    for (const target of [this.directory, this.zipPath]) rmSync(target, { recursive: true });
  }

  private runZipfile(...parameters: string[]): void {
    execFileSync(PYTHON_PATH, ['-m', 'zipfile', ...parameters], { cwd: this.directory, stdio: 'pipe' });
  }
}

export function changeOneByte(content: Buffer, offset = Math.floor(content.length / 2)): Buffer {
  const changed = Buffer.from(content);
  changed.writeUInt8(changed.readUInt8(offset) ^ 1, offset);
  return changed;
}

class VerifyPage {
  readonly verdict: Locator;
  readonly problems: Locator;
  readonly greenCheck: Locator;

  constructor(
    private readonly page: Page,
    readonly url: string,
  ) {
    const status = page.getByRole('status');
    this.verdict = status.getByRole('heading');
    this.problems = status.getByRole('listitem');
    this.greenCheck = status.locator('.success');
  }

  async chooseFile(name: string, buffer: Buffer): Promise<void> {
    if (!this.page.url().startsWith(this.url)) await this.page.goto(this.url);
    await this.page.locator('input[type=file]').setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  /** The states of the seal, the report's pages and the originals, in that order. */
  async expectChecks(...states: string[]): Promise<void> {
    await expect(this.page.locator('.check-state')).toHaveText(states);
  }
}

export const test = base.extend<
  { verifyPage: VerifyPage; unpackedArchive: UnpackedArchive },
  { evidence: Evidence; otherEvidence: Evidence }
>({
  evidence: [async ({ server }, use) => use(await createEvidence(createStandInApi(server.url))), { scope: 'worker' }],
  otherEvidence: [
    async ({ server }, use) => use(await createEvidence(createStandInApi(server.url))),
    { scope: 'worker' },
  ],

  verifyPage: async ({ page, server }, use) => use(new VerifyPage(page, `${server.url}/verify`)),

  async unpackedArchive({ evidence }, use) {
    const archive = new UnpackedArchive(evidence.archive);
    await use(archive);
    archive.deleteFiles();
  },
});

export { expect };
