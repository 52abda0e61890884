import type { SqlConnection } from '@/services/types';

/** Each entry is one schema version. Append to this list; a released entry never changes. */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE files (
      id TEXT PRIMARY KEY,
      type TEXT NOT NULL,
      context TEXT NOT NULL,
      title TEXT NOT NULL,
      note TEXT,
      asset_description TEXT,
      parties TEXT NOT NULL,
      language TEXT NOT NULL,
      location_enabled INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      acknowledgements TEXT NOT NULL,
      baseline TEXT,
      is_baseline_prefetched INTEGER NOT NULL,
      seal TEXT,
      seal_attempt TEXT,
      is_seal_mismatched INTEGER NOT NULL,
      recovery TEXT,
      change_refusal_reason TEXT,
      server_revision INTEGER,
      change_count INTEGER NOT NULL,
      pulled_change_count INTEGER NOT NULL
    )`,
    `CREATE TABLE items (
      file_id TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
      id TEXT NOT NULL,
      zone TEXT NOT NULL,
      label TEXT NOT NULL,
      "order" INTEGER NOT NULL,
      is_extra INTEGER NOT NULL,
      template_key TEXT,
      skip_reason TEXT,
      condition TEXT,
      note TEXT,
      reading TEXT,
      baseline_item_id TEXT,
      PRIMARY KEY (file_id, id)
    )`,
    // The foreign key does not cascade, so that no deletion can take a photo with it by accident.
    `CREATE TABLE photos (
      id TEXT PRIMARY KEY,
      file_id TEXT NOT NULL,
      item_id TEXT NOT NULL,
      sha256 TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      captured_at TEXT NOT NULL,
      location TEXT,
      server_received_at TEXT,
      upload_state TEXT NOT NULL,
      refusal_reason TEXT,
      is_upload_started INTEGER NOT NULL,
      original_path TEXT,
      has_thumbnail INTEGER NOT NULL,
      FOREIGN KEY (file_id, item_id) REFERENCES items (file_id, id) DEFERRABLE INITIALLY DEFERRED
    )`,
    'CREATE INDEX photos_by_item ON photos (file_id, item_id)',
    'CREATE INDEX photos_by_upload_state ON photos (upload_state, has_thumbnail)',
    'CREATE TABLE outbox (id INTEGER PRIMARY KEY AUTOINCREMENT, subject_id TEXT NOT NULL, change TEXT NOT NULL)',
    'CREATE INDEX outbox_by_subject ON outbox (subject_id)',
    'CREATE TABLE obsolete_paths (path TEXT PRIMARY KEY)',
    'CREATE TABLE account_values (key TEXT PRIMARY KEY, value TEXT)',
  ],
  [
    // Its entries are in rowid order, which is the order of the upload queue.
    "CREATE INDEX queued_photos ON photos (upload_state) WHERE upload_state = 'queued'",
    // The counts of the file list come from this index alone.
    'CREATE INDEX photos_by_file_and_upload_state ON photos (file_id, upload_state)',
    // These columns come after the seal, so a scan of the table would read every manifest.
    'CREATE INDEX changed_files ON files (id) WHERE change_count <> pulled_change_count',
  ],
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const rows = await connection.execute('PRAGMA user_version', []);
  const currentVersion = Number(rows[0]?.[0]);
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    for (const statement of ['BEGIN', ...statements, `PRAGMA user_version = ${index + 1}`, 'COMMIT']) {
      await connection.execute(statement, []);
    }
  }
}
