import axios from 'axios';

import type { FileTransfer } from '@/services/types';

import type { BlobStore } from './blobStore';

const client = axios.create({ adapter: 'xhr', validateStatus: null });

export function createPreviewFileTransfer(blobStore: BlobStore): FileTransfer {
  return {
    async upload({ url, path, headers, signal, startOffset, onProgress }) {
      const { status, data } = await client.put<string>(url, blobStore.get(path).slice(startOffset), {
        headers: { 'Content-Type': 'image/jpeg', ...headers },
        signal,
        responseType: 'text',
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { status, body: data };
    },
    async download({ url, path, headers, signal, onProgress }) {
      const { status, data } = await client.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total ?? null),
      });
      if (status !== 200) return { status, body: await data.text() };
      await blobStore.put(path, data);
      return { status, body: '' };
    },
  };
}
