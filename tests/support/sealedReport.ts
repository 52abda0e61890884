import { setTimeout as sleep } from 'node:timers/promises';

import { createDemoApi, type Handover } from '../../dev/demo/demoApi';
import { CAR_FILE } from '../../dev/demo/handovers';
import type { StandInApi, TestAccount } from '../../dev/server/standInApi';

const POLL_INTERVAL_MS = 200;

const ONE_PHOTO_HANDOVER: Handover = {
  daysAgo: 0,
  getItemRecord: ({ templateKey }) =>
    templateKey === 'vehicle.wheels' ? { scenes: ['car-wheel'] } : { skipReason: 'Not inspected' },
};

async function downloadPdf({ client }: TestAccount, fileId: string): Promise<Buffer> {
  for (;;) {
    const { status, data } = await client.get<ArrayBuffer>(`/files/${fileId}/pdf`, { responseType: 'arraybuffer' });
    if (status === 200) return Buffer.from(data);
    await sleep(POLL_INTERVAL_MS);
  }
}

export type SealedReport = Awaited<ReturnType<typeof createSealedReport>>;

/** Seals a file of one photo in a new account, and returns what its recipient gets: the PDF and the link in it. */
export async function createSealedReport(api: StandInApi) {
  const owner = await api.signIn();
  const { buyProduct, recordHandover, sealFile } = createDemoApi(owner);
  await buyProduct('vehicle');
  const { id: fileId, seal } = await sealFile(await recordHandover(CAR_FILE, ONE_PHOTO_HANDOVER));
  if (!seal) throw new Error(`File ${fileId} has no seal.`);

  const parts = [Buffer.from(seal.statement), Buffer.from(seal.signature, 'base64')];
  const linkPath = `/verify#${parts.map((part) => part.toString('base64url')).join('.')}`;
  return { owner, seal, linkPath, link: `${api.url}${linkPath}`, pdf: await downloadPdf(owner, fileId) };
}

/** Appends a comment, so that the PDF still opens and still shows the genuine code. */
export function editPdf(pdf: Buffer): Buffer {
  return Buffer.concat([pdf, Buffer.from('% edited\n')]);
}
