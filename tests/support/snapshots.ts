import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { Baseline, FileDetail, Photo } from '@/api/generated/types.gen';
import { buildItems } from '@/inspection/checklist';
import { buildBaseline } from '@/inspection/followUp';
import { formatDeviceTimestamp } from '@/inspection/time';

import { computeSha256 } from '../../dev/demo/demoApi';
import { FLAT_FILE } from '../../dev/demo/handovers';

const PHOTO_COUNT_PER_FILE = 20;

interface DraftOptions {
  photoCount: number;
  daysAgo?: number;
  baseline?: Baseline | null;
}

/** Spreads the photos evenly over a home's checklist. */
export function buildDraft({ photoCount, daysAgo = 0, baseline = null }: DraftOptions): FileDetail {
  const startTime = dayjs().subtract(daysAgo + 1, 'day');
  const items = buildItems(FLAT_FILE.items, [], randomUUID);
  const photos = Array.from({ length: photoCount }, (_, index): Photo => {
    const time = startTime.add(index, 'second');
    return {
      id: randomUUID(),
      itemId: items[index % items.length]?.id ?? '',
      sha256: computeSha256(randomUUID()),
      sizeBytes: 3_500_000,
      capturedAt: formatDeviceTimestamp(time),
      location: { lat: 48.8583701, lng: 2.2944813, accuracyM: 8 },
      serverReceivedAt: time.toISOString(),
      uploadState: 'verified',
    };
  });
  return {
    ...FLAT_FILE,
    id: randomUUID(),
    title: `Flat ${daysAgo + 1}`,
    status: 'draft',
    revision: 1,
    createdAt: formatDeviceTimestamp(startTime),
    locationEnabled: true,
    items: items.map((item, index) => ({ ...item, state: index < photoCount ? 'done' : 'todo' })),
    photos,
    photoCount,
    acknowledgements: [],
    baseline,
    seal: null,
    sealId: null,
    sealedAt: null,
    manifestHash: null,
  };
}

/** The seal has a manifest of realistic size and consistent hashes. It is unsigned: a pull checks no signature. */
function sealDraft(file: FileDetail): FileDetail {
  const manifest = JSON.stringify(file);
  const manifestHash = computeSha256(manifest);
  const serverTimestamp = dayjs(file.createdAt).add(1, 'hour').toISOString();
  const seal = {
    id: randomUUID(),
    fileId: file.id,
    manifest,
    manifestHash,
    statement: JSON.stringify({ manifestHash }),
    serverTimestamp,
    algorithm: '',
    keyId: '',
    signature: '',
  };
  return { ...file, status: 'sealed', seal, sealId: seal.id, sealedAt: serverTimestamp, manifestHash };
}

/** Returns sealed files, newest first. Every second one has the file before it as its baseline. */
export function buildSealedFiles(fileCount: number): FileDetail[] {
  return Array.from({ length: fileCount / 2 }).flatMap((_, pairIndex) => {
    const options = { photoCount: PHOTO_COUNT_PER_FILE, daysAgo: 2 * pairIndex };
    const earlierFile = sealDraft(buildDraft({ ...options, daysAgo: options.daysAgo + 1 }));
    return [sealDraft(buildDraft({ ...options, baseline: buildBaseline(earlierFile) })), earlierFile];
  });
}
