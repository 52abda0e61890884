import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type {
  Location,
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
  Product,
  Store,
  User,
} from '@/inspection/types';
import type { AppearancePreference } from '@/theme';

export type Unsubscribe = () => void;

/** Everything that the app needs from the device. An entry point hands one implementation to `App`. */
export interface Services {
  apiUrl: string;
  backgroundTask: BackgroundTask;
  billing: Billing;
  camera: Camera;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  crypto: Cryptography;
  databases: Databases;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  location: LocationProvider;
  passkeys: Passkeys;
  presentation: Presentation;
  sessionStore: SessionStore;
  sharing: Sharing;
  PdfView: ComponentType<PdfViewProps>;
}

export interface BackgroundTask {
  /** Has the system call `runTask` from time to time while the app is closed. Call it once, at module scope. */
  register(runTask: () => Promise<void>): void;
}

export interface StoreProduct {
  product: Product;
  /** The store's localized price. */
  displayPrice: string;
  /** What each credit of a pack costs. */
  displayUnitPrice?: string;
}

export interface StoreReceipt {
  store: Store;
  receipt: string;
}

export type StorePurchaseResult =
  | { status: 'purchased'; receipt: StoreReceipt }
  /** The App Store gives no receipt for a pending purchase. */
  | { status: 'pending'; receipt: StoreReceipt | null }
  | { status: 'declined' }
  | { status: 'cancelled' };

/** Each method rejects if the store is unavailable. */
export interface Billing {
  listProducts(): Promise<StoreProduct[]>;
  buy(product: Product, accountId: string): Promise<StorePurchaseResult>;
  /** Returns the purchases that have not been finished. */
  restore(): Promise<StoreReceipt[]>;
  /** Tells the store that the server has granted the credit. */
  finish(receipt: StoreReceipt): Promise<void>;
  /** Reports purchases that complete outside `buy`, such as an approved pending one. */
  subscribe(listener: (receipt: StoreReceipt) => void): Unsubscribe;
}

export interface CameraHandle {
  /** Returns the URI of a JPEG in the cache directory. */
  takePhoto(): Promise<string>;
}

interface CameraViewProps {
  isTorchOn: boolean;
  /** From 0 (none) to 1 (the device's maximum). */
  zoom: number;
  style?: StyleProp<ViewStyle>;
  onError(): void;
}

export interface CameraPreviewProps extends CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady(): void;
}

export interface CodeScannerProps extends CameraViewProps {
  onScan(text: string): void;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  openSettings(): Promise<void>;
  Preview: ComponentType<CameraPreviewProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
}

export interface Connectivity {
  /** Reports that the network changed. The system's own online flag can be wrong, so it is not passed on. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface Cryptography {
  /** Returns 64 lowercase hex digits. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  createUuid(): string;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<SqlConnection>;
  delete(name: string): Promise<void>;
}

/**
 * App-private storage that the system never clears. Paths are relative, because the app's container moves with an
 * update. Each write creates the parent directories, and leaves either the whole file or none.
 */
export interface FileStorage {
  moveFromCache(cacheUri: string, path: string): Promise<void>;
  /** Writes an upright JPEG whose long side is `maxSide` pixels. The source is not changed. */
  createThumbnail(sourcePath: string, path: string, maxSide: number): Promise<void>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  exists(path: string): Promise<boolean>;
  /** Returns null if the file is missing. */
  getByteCount(path: string): Promise<number | null>;
  /** Returns the names of the files in `directoryPath`, or none if it is missing. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  delete(path: string): Promise<void>;
  getUri(path: string): string;
  getFreeByteCount(): Promise<number>;
}

interface TransferRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  /** The first byte of the file to send. */
  startOffset: number;
  /** `sentByteCount` counts from `startOffset`. */
  onProgress(sentByteCount: number): void;
}

export interface DownloadRequest extends TransferRequest {
  onProgress(receivedByteCount: number, totalByteCount: number | null): void;
}

export interface TransferResponse {
  status: number;
  /** Empty for a download with status 200. */
  body: string;
}

/** Each method resolves with any HTTP status, and rejects if the transfer broke off or was aborted. */
export interface FileTransfer {
  /** Sends the stored file with PUT. */
  upload(request: UploadRequest): Promise<TransferResponse>;
  /** Streams a GET to storage. `path` exists only after a complete response with status 200. */
  download(request: DownloadRequest): Promise<TransferResponse>;
}

export interface LocationProvider {
  /** Prompts if the system allows it, and returns whether location may be read. */
  requestPermission(): Promise<boolean>;
  /** Never prompts: returns null without permission. It may never settle, so the caller sets the timeout. */
  getFix(): Promise<Location | null>;
}

/** Both requests show the system's sheet. They return null if the user cancels, and reject with an `AppError`. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}

export interface PdfViewProps {
  /** A path in `FileStorage`. */
  path: string;
  backgroundColor: string;
  onLoad(pageCount: number): void;
  onError(): void;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  /** A third button. Choosing it resolves the confirmation to false. */
  alternative?: { label: string; onPress(): void };
}

export interface SheetProps {
  isOpen: boolean;
  /** False ignores the swipe, the backdrop and Android's back button. Defaults to true. */
  isDismissible?: boolean;
  /** Must set `isOpen` to false if the sheet is dismissible: the system has then closed it already. */
  onClose(): void;
  /** Called after the closing animation, when something else can be presented. */
  onClosed?(): void;
  /** Names the sheet for screen readers. */
  label: string;
  backgroundColor: string;
  children: ReactNode;
}

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: 'files' | 'verify' | 'settings';
}

/** The Ionicons that have an SF Symbol in `presentation/symbols.ts`. */
export type ActionIcon =
  'add' | 'camera-outline' | 'create-outline' | 'grid-outline' | 'list' | 'share-outline' | 'trash-outline';

export interface Action {
  label: string;
  icon: ActionIcon;
  isDisabled?: boolean;
  onPress(): unknown;
}

export interface MenuAction extends Action {
  /** A second line, such as the reason why the action is disabled. */
  description?: string;
  isDestructive?: boolean;
}

/** An ellipsis button and the menu that it opens. */
export interface MenuProps {
  /** Names the button for screen readers. */
  label: string;
  title: string;
  actions: MenuAction[];
}

export interface HeaderProps {
  navigation?: 'back' | 'close';
  /** Replaces the default, which returns to the previous screen. */
  onNavigate?(): unknown;
  title?: string;
  subtitle?: string;
  /** Shown only if `Presentation.hasLargeTitles`. Otherwise the screen draws the title in its content. */
  largeTitle?: string;
  /** A pill in the place of the navigation button. */
  leading?: ReactElement;
  /** A pill before `button` and `menu`. */
  trailing?: ReactElement;
  /** Shows its icon only. */
  button?: Action & { isProminent?: boolean };
  menu?: MenuProps;
  /** Lets the content start beneath the header, and names what is there now. */
  floatsOver?: 'photo' | 'content';
}

/** The platform's own tab bar, header, menu, sheet and alert. */
export interface Presentation {
  Tabs: ComponentType<{ tabs: TabDefinition[] }>;
  Header: ComponentType<HeaderProps>;
  /** Whether `Header` draws `largeTitle`. The system then insets the screen's scroll view at both ends. */
  hasLargeTitles: boolean;
  Menu: ComponentType<MenuProps>;
  Sheet: ComponentType<SheetProps>;
  confirm(options: ConfirmationOptions): Promise<boolean>;
  /** Applies the user's choice to what the system draws. */
  setAppearance(appearance: AppearancePreference): void;
}

export interface StoredSession {
  token: string;
  user: User;
}

export interface SessionStore {
  /** Returns null if nobody is signed in, and rejects if the keychain is locked. */
  read(): Promise<StoredSession | null>;
  write(session: StoredSession): Promise<void>;
  clear(): Promise<void>;
}

export interface ExportedFile {
  /** A path in `FileStorage`. */
  path: string;
  /** The name that the recipient sees, with its extension and no path separator. */
  fileName: string;
  mimeType: 'application/pdf' | 'application/zip' | 'image/jpeg';
}

export interface Sharing {
  share(file: ExportedFile): Promise<void>;
  /** Copies the file to a directory that the user picks. Returns false if they cancel. */
  save(file: ExportedFile): Promise<boolean>;
  /** Returns the bytes of a PDF that the user picks, or null if they cancel. */
  pickPdf(): Promise<Uint8Array<ArrayBuffer> | null>;
}
