import viewerAsset from '@assets/generated/pdf-viewer.html';
import { cryptography } from '@/services/cryptography';
import type { Services } from '@/services/types';

import { previewPresentation } from '../presentation';
import { createStandInCamera } from './camera/standInCamera';
import { openBlobStore } from './preview/blobStore';
import { previewConnectivity } from './preview/connectivity';
import { previewDatabases } from './preview/databases';
import { fetchAsset } from './preview/fetchAsset';
import { createPreviewFileStorage } from './preview/fileStorage';
import { createPreviewFileTransfer } from './preview/fileTransfer';
import { previewLocationProvider } from './preview/locationProvider';
import { previewPasskeys } from './preview/passkeys';
import { createPreviewPdfView } from './preview/PdfView';
import { loadSceneSource } from './preview/sceneSource';
import { previewSessionStore } from './preview/sessionStore';
import { createPreviewSharing } from './preview/sharing';
import { createStandInBilling } from './standInBilling';
import { standInCrashReporter } from './standInCrashReporter';
import { getSwitch } from './switches';

/** Loads the assets first, because on a phone they are there without a network. */
export async function createPreviewServices(): Promise<Services> {
  const apiUrl = getSwitch('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
  const [blobStore, sceneSource, viewerHtml] = await Promise.all([
    openBlobStore(),
    loadSceneSource(),
    fetchAsset(viewerAsset).then((blob) => blob.text()),
  ]);
  return {
    apiUrl,
    // A closed tab runs nothing.
    backgroundTask: { register: () => undefined },
    billing: createStandInBilling(apiUrl),
    camera: createStandInCamera(sceneSource),
    connectivity: previewConnectivity,
    crashReporter: standInCrashReporter,
    crypto: cryptography,
    databases: previewDatabases,
    fileStorage: createPreviewFileStorage(blobStore),
    fileTransfer: createPreviewFileTransfer(blobStore),
    location: previewLocationProvider,
    passkeys: previewPasskeys,
    presentation: previewPresentation,
    sessionStore: previewSessionStore,
    sharing: createPreviewSharing(blobStore),
    PdfView: createPreviewPdfView(blobStore, viewerHtml),
  };
}
