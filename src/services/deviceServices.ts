import { getApiUrl } from './apiUrl';
import { createBackgroundTask } from './backgroundTask';
import { createBilling } from './billing';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { cryptography } from './cryptography';
import { databases } from './databases';
import { deleteTemporaryDirectories } from './files';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { locationProvider } from './locationProvider';
import { PdfView } from './pdf/PdfView';
import { devicePresentation } from './presentation';
import { sessionStore } from './sessionStore';
import { sharing } from './sharing';
import { storeBillingModule } from './storeBillingModule';
import type { Services } from './types';

/**
 * Call it once per launch: it also deletes the temporary files of the previous one.
 * The entry adds `passkeys`, because importing their library fails in Expo Go.
 */
export function createDeviceServices(
  crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
): Omit<Services, 'passkeys'> {
  try {
    deleteTemporaryDirectories();
  } catch (error) {
    crashReporter.reportError(error);
  }
  return {
    apiUrl: getApiUrl(),
    backgroundTask: createBackgroundTask(crashReporter),
    billing: createBilling(storeBillingModule),
    camera,
    connectivity,
    crashReporter,
    crypto: cryptography,
    databases,
    fileStorage,
    fileTransfer,
    location: locationProvider,
    presentation: devicePresentation,
    sessionStore,
    sharing,
    PdfView,
  };
}
