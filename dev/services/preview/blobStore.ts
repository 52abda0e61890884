export const CACHE_NAME = 'handseal-files';

/** Files by path, kept in the browser's Cache Storage and indexed in memory, so that reads are synchronous. */
export interface BlobStore {
  listPaths(): string[];
  /** Throws if `path` is missing. */
  get(path: string): Blob;
  /** A missing `path` yields a URI that fails to load, as on a phone. */
  getUri(path: string): string;
  put(path: string, blob: Blob): Promise<void>;
  delete(path: string): Promise<void>;
}

export async function openBlobStore(): Promise<BlobStore> {
  const cache = await caches.open(CACHE_NAME);
  const entries = new Map<string, { blob: Blob; uri: string }>();
  const toCacheKey = (path: string) => `/${encodeURIComponent(path)}`;
  const index = (path: string, blob: Blob) => entries.set(path, { blob, uri: URL.createObjectURL(blob) });

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) index(decodeURIComponent(new URL(request.url).pathname.slice(1)), await response.blob());
  }

  return {
    listPaths: () => [...entries.keys()],
    get(path) {
      const entry = entries.get(path);
      if (!entry) throw new Error(`The file does not exist: ${path}`);
      return entry.blob;
    },
    getUri: (path) => entries.get(path)?.uri ?? 'data:,',
    async put(path, blob) {
      await cache.put(toCacheKey(path), new Response(blob));
      index(path, blob);
    },
    async delete(path) {
      await cache.delete(toCacheKey(path));
      // The URI is not revoked: a lazy <img> on a hidden screen requests it only when that screen is shown.
      entries.delete(path);
    },
  };
}
