import type { ExportedFile, Sharing } from '@/services/types';

import type { BlobStore } from './blobStore';

function pickFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createPreviewSharing(blobStore: BlobStore): Sharing {
  async function download({ path, fileName }: ExportedFile): Promise<void> {
    const href = URL.createObjectURL(blobStore.get(path));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  }

  return {
    share: download,
    async save(file) {
      await download(file);
      return true;
    },
    async pickPdf() {
      const file = await pickFile('application/pdf');
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
  };
}
