import { createHash, randomUUID } from 'node:crypto';

import axios from 'axios';

import type { Product } from '@/inspection/types';
import type {
  Billing,
  ExportedFile,
  FileTransfer,
  PermissionState,
  Services,
  StoredSession,
  StorePurchaseResult,
} from '@/services/types';

import { unsupportedPasskeys } from '../../dev/services/unsupportedPasskeys';
import { FaultProxy } from './faultProxy';
import { MemoryDatabases, MemoryFileStorage } from './memoryStorage';
import { API_URL, buildJpeg, createStoreReceipt } from './testApi';

type HeadlessServices = Omit<Services, 'camera' | 'presentation' | 'PdfView'>;

export const LOCATION = { lat: 48.8583701, lng: 2.2944813, accuracyM: 8 };

const PRICES: Record<Product, string> = { home: '4.99 €', vehicle: '2.99 €', pack3: '9.99 €' };

/** A phone's hardware and storage, in memory. Tests arrange through its fields and assert on them. */
export class TestPhone {
  readonly network = new FaultProxy(new URL(API_URL));
  readonly fileStorage = new MemoryFileStorage();
  readonly databases = new MemoryDatabases();
  storedSession: StoredSession | null = null;
  isKeychainLocked = false;
  cameraPermission: PermissionState = 'granted';
  /** True renders the phone's own header and menu instead of the preview's. */
  hasNativeHeader = false;
  isLocationGranted = true;
  storeResult: StorePurchaseResult['status'] | 'unavailable' = 'purchased';
  passkeys = unsupportedPasskeys;
  pickedPdf: Uint8Array<ArrayBuffer> | null = null;
  runBackgroundTask: (() => Promise<void>) | null = null;
  readonly sharedFiles: ExportedFile[] = [];
  readonly savedFiles: ExportedFile[] = [];
  readonly reportedErrors: unknown[] = [];
  private readonly connectivityListeners = new Set<() => void>();

  /** Also tells the app that the network changed, as the system does. */
  setOffline(isOffline: boolean): void {
    this.network.setOffline(isOffline);
    for (const listener of this.connectivityListeners) listener();
  }

  /** Writes a JPEG to the cache, as the camera does, and returns its URI. */
  async takePhoto(bytes = buildJpeg()): Promise<string> {
    const cacheUri = `cache://${randomUUID()}.jpg`;
    this.fileStorage.cachedFiles.set(cacheUri, bytes);
    return cacheUri;
  }

  /** Returns the services of one run of the app, without those that render. */
  createServices(): HeadlessServices {
    return {
      apiUrl: this.network.url,
      backgroundTask: { register: (runTask) => (this.runBackgroundTask = runTask) },
      billing: this.createBilling(),
      connectivity: {
        subscribe: (listener) => {
          this.connectivityListeners.add(listener);
          return () => this.connectivityListeners.delete(listener);
        },
      },
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
      crypto: { computeSha256: async (bytes) => computeSha256(bytes), createUuid: randomUUID },
      databases: this.databases,
      fileStorage: this.fileStorage,
      fileTransfer: this.createFileTransfer(),
      location: {
        requestPermission: async () => this.isLocationGranted,
        getFix: async () => (this.isLocationGranted ? LOCATION : null),
      },
      passkeys: this.passkeys,
      sessionStore: {
        read: async () => {
          if (this.isKeychainLocked) throw new Error('The keychain is locked.');
          return this.storedSession;
        },
        write: async (session) => void (this.storedSession = session),
        clear: async () => void (this.storedSession = null),
      },
      sharing: {
        share: async (file) => void this.sharedFiles.push(file),
        save: async (file) => this.savedFiles.push(file) > 0,
        pickPdf: async () => this.pickedPdf,
      },
    };
  }

  private createBilling(): Billing {
    const getStoreResult = () => {
      if (this.storeResult === 'unavailable') throw new Error('The store is unavailable.');
      return this.storeResult;
    };
    return {
      async listProducts() {
        getStoreResult();
        return Object.entries(PRICES).map(([product, displayPrice]) => ({ product: product as Product, displayPrice }));
      },
      async buy(product, accountId) {
        const status = getStoreResult();
        if (status === 'purchased') return { status, receipt: await createStoreReceipt(accountId, product) };
        return status === 'pending' ? { status, receipt: null } : { status };
      },
      async restore() {
        getStoreResult();
        return [];
      },
      finish: async () => undefined,
      subscribe: () => () => undefined,
    };
  }

  private createFileTransfer(): FileTransfer {
    const http = axios.create({ responseType: 'arraybuffer', validateStatus: null, maxRedirects: 0 });
    return {
      upload: async ({ url, path, headers, signal, startOffset, onProgress }) => {
        const body = Buffer.from((await this.fileStorage.readBytes(path)).subarray(startOffset));
        onProgress(Math.floor(body.length / 2));
        const { status, data } = await http.put<ArrayBuffer>(url, body, { headers, signal });
        return { status, body: Buffer.from(data).toString() };
      },
      download: async ({ url, path, headers, signal, onProgress }) => {
        const { status, data } = await http.get<ArrayBuffer>(url, { headers, signal });
        if (status !== 200) return { status, body: Buffer.from(data).toString() };
        onProgress(data.byteLength, data.byteLength);
        this.fileStorage.files.set(path, new Uint8Array(data));
        return { status, body: '' };
      },
    };
  }
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

const cleanUps: (() => Promise<unknown>)[] = [];

/** Registers work to run when the test ends. The last registered runs first. */
export function addCleanUp(cleanUp: () => Promise<unknown>): void {
  cleanUps.push(cleanUp);
}

export async function runCleanUps(): Promise<void> {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}

afterEach(runCleanUps);

export async function createPhone(storedSession: StoredSession | null): Promise<TestPhone> {
  const phone = new TestPhone();
  phone.storedSession = storedSession;
  await phone.network.start();
  addCleanUp(() => phone.network.stop());
  return phone;
}
