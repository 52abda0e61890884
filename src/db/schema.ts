import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SealAttempt } from '@/inspection/status';
import type {
  Acknowledgement,
  Baseline,
  Condition,
  FailureReason,
  FileContext,
  FileType,
  Language,
  Location,
  Party,
  Reading,
  Recovery,
  Seal,
  UploadState,
} from '@/inspection/types';

import type { Change } from './changes';

export const files = sqliteTable('files', {
  id: text().primaryKey(),
  type: text().$type<FileType>().notNull(),
  context: text().$type<FileContext>().notNull(),
  title: text().notNull(),
  note: text(),
  assetDescription: text(),
  parties: text({ mode: 'json' }).$type<Party[]>().notNull(),
  language: text().$type<Language>().notNull(),
  locationEnabled: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
  acknowledgements: text({ mode: 'json' }).$type<Acknowledgement[]>().notNull().default([]),
  baseline: text({ mode: 'json' }).$type<Baseline>(),
  isBaselinePrefetched: integer({ mode: 'boolean' }).notNull().default(false),
  seal: text({ mode: 'json' }).$type<Seal>(),
  sealAttempt: text().$type<SealAttempt>(),
  isSealMismatched: integer({ mode: 'boolean' }).notNull().default(false),
  recovery: text({ mode: 'json' }).$type<Recovery>(),
  changeRefusalReason: text().$type<FailureReason>(),
  /** The server's revision at the last pull. */
  serverRevision: integer(),
  /** Counts local writes. The file needs a pull while it differs from `pulledChangeCount`. */
  changeCount: integer().notNull().default(0),
  pulledChangeCount: integer().notNull().default(0),
});

export const items = sqliteTable('items', {
  fileId: text().notNull(),
  id: text().notNull(),
  zone: text().notNull(),
  label: text().notNull(),
  order: integer().notNull(),
  isExtra: integer({ mode: 'boolean' }).notNull(),
  templateKey: text(),
  skipReason: text(),
  condition: text().$type<Condition>(),
  note: text(),
  reading: text({ mode: 'json' }).$type<Reading>(),
  baselineItemId: text(),
});

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  fileId: text().notNull(),
  itemId: text().notNull(),
  sha256: text().notNull(),
  sizeBytes: integer().notNull(),
  capturedAt: text().notNull(),
  location: text({ mode: 'json' }).$type<Location>(),
  serverReceivedAt: text(),
  uploadState: text().$type<UploadState>().notNull(),
  refusalReason: text().$type<FailureReason>(),
  /** Whether the server may hold some of the bytes. */
  isUploadStarted: integer({ mode: 'boolean' }).notNull().default(false),
  originalPath: text(),
  hasThumbnail: integer({ mode: 'boolean' }).notNull().default(false),
});

export const outbox = sqliteTable('outbox', {
  id: integer().primaryKey({ autoIncrement: true }),
  /** The file or account that the change applies to. A subject's changes are sent in order. */
  subjectId: text().notNull(),
  change: text({ mode: 'json' }).$type<Change>().notNull(),
});

/** Stored files to delete. A row is written in the transaction that drops the last reference to its path. */
export const obsoletePaths = sqliteTable('obsolete_paths', {
  path: text().primaryKey(),
});

export const accountValues = sqliteTable('account_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

export type FileRow = typeof files.$inferSelect;
export type PhotoRow = typeof photos.$inferSelect;
export type OutboxEntry = typeof outbox.$inferSelect;
