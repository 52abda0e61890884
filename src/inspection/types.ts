import type {
  Acknowledgement,
  Baseline,
  ErrorReason,
  FileDetail,
  FileStatus,
  Item,
  Photo as ServerPhoto,
  Seal,
} from '@/api/generated/types.gen';

export type {
  Acknowledgement,
  AcknowledgementOutcome,
  Baseline,
  BaselineItem,
  Condition,
  Credit,
  FileContext,
  FileStatus,
  FileType,
  Item,
  ItemState,
  Language,
  Location,
  LocationDefault,
  Party,
  PartyRole,
  Passkey,
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
  Product,
  Reading,
  Seal,
  Store,
  User,
} from '@/api/generated/types.gen';

/** The server's reasons, and the ones that arise on the phone. Each has a text in `lang/en/errors.ts`. */
export type FailureReason =
  | ErrorReason
  | 'acknowledgement_outdated'
  | 'camera_failed'
  | 'changes_unsent'
  | 'offline'
  | 'original_corrupt'
  | 'original_missing'
  | 'passkey_exists'
  | 'passkey_failed'
  | 'passkey_missing'
  | 'passkey_unavailable'
  | 'payment_declined'
  | 'storage_full'
  | 'store_unavailable'
  | 'unknown';

/** `mismatch` and `refused` are never retried without the user. */
export type UploadState = 'queued' | 'verified' | 'mismatch' | 'refused';

export interface Photo extends Pick<ServerPhoto, 'id' | 'itemId' | 'sha256' | 'sizeBytes' | 'capturedAt' | 'location'> {
  fileId: string;
  serverReceivedAt: string | null;
  uploadState: UploadState;
  refusalReason: FailureReason | null;
  /** Null once the server has verified the photo. */
  originalPath: string | null;
  hasThumbnail: boolean;
}

/** An item without its state, which follows from its photos and `skipReason`. */
export type ItemFields = Omit<Item, 'state'>;

export type ItemEdit = Pick<Item, 'id'> &
  Partial<Pick<Item, 'zone' | 'label' | 'skipReason' | 'condition' | 'note' | 'reading'>>;

export type EditableFileFields = Pick<
  FileDetail,
  'title' | 'note' | 'assetDescription' | 'parties' | 'language' | 'locationEnabled'
>;

export type FileFields = EditableFileFields & Pick<FileDetail, 'id' | 'type' | 'context' | 'createdAt'>;

/** Marks a file that holds the photos which were unsent when their own file was sealed or deleted elsewhere. */
export interface Recovery {
  cause: 'sealed' | 'deleted';
  sourceFileId: string;
  sourceTitle: string;
}

export interface InspectionFile extends FileFields {
  status: FileStatus;
  /** In checklist order. */
  items: Item[];
  /** In checklist order, then by capture time. */
  photos: Photo[];
  acknowledgements: Acknowledgement[];
  baseline: Baseline | null;
  seal: Seal | null;
  /** Whether the sealed manifest differs from the photo hashes that this phone recorded. */
  isSealMismatched: boolean;
  recovery: Recovery | null;
  /** Why the server refused one of this file's changes. */
  changeRefusalReason: FailureReason | null;
}

export interface FileListEntry extends Omit<FileFields, 'language' | 'locationEnabled'> {
  status: FileStatus;
  photoCount: number;
  baselineFileId: string | null;
}
