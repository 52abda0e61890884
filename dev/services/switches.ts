import { readJson, writeJson } from './jsonStorage';

const POLL_INTERVAL_MS = 100;

/** Settings of the stand-ins. Each is JSON in `localStorage`, and is read again at each use. */
export interface Switches {
  /** Overrides `EXPO_PUBLIC_API_URL` at the next launch of the browser preview. */
  apiUrl: string;
  /** The default is `granted`. A request grants an `undetermined` permission. */
  cameraPermission: 'granted' | 'denied' | 'undetermined';
  /** The camera view reports an error instead of becoming ready. */
  isCameraBroken: boolean;
  /** The camera view throws while it renders. */
  isCameraCrashing: boolean;
  /** The camera delivers no photo. */
  isShutterBroken: boolean;
  /** Each SQL statement of the browser preview rejects, or waits until the switch is cleared. */
  databaseFault: 'failing' | 'stalled';
  /** The system's text size, where 2 is 200%. It applies at the next launch of the browser preview. */
  fontScale: number;
  freeByteCount: number;
  /** The store lists its products only once the switch is cleared. */
  isStoreStalled: boolean;
  isStoreUnavailable: boolean;
  /** The user closes the store's payment sheet. */
  isPurchaseCancelled: boolean;
  /** The text of a QR code in front of the scanner. */
  scannedText: string;
}

export function getSwitchKey(name: keyof Switches): string {
  return `handseal.dev.${name}`;
}

export function getSwitch<Name extends keyof Switches>(name: Name): Switches[Name] | null {
  return readJson(getSwitchKey(name));
}

export function setSwitch<Name extends keyof Switches>(name: Name, value: Switches[Name]): void {
  writeJson(getSwitchKey(name), value);
}

export async function waitWhile(condition: () => boolean): Promise<void> {
  while (condition()) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
